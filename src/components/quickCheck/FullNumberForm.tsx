import { usePreventRemove } from '@react-navigation/native';
import { useForm } from '@tanstack/react-form';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, TextField } from '@/components/ui';
import { invoiceNumberSchema } from '@/domain/invoice';

interface FullNumberFormProps {
  /** The digits that the number must end with, which catches a number from another receipt. */
  suffix: string;
  onSubmit(number: string): Promise<unknown>;
  onCancel(): void;
}

export function FullNumberForm({ suffix, onSubmit, onCancel }: FullNumberFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    defaultValues: { number: '' },
    onSubmit: ({ value }) => onSubmit(invoiceNumberSchema.parse(value.number)),
  });
  // Back returns to the keypad, and keeps its counts.
  usePreventRemove(true, onCancel);

  return (
    <>
      <form.Field name="number" validators={{ onSubmit: invoiceNumberSchema.endsWith(suffix) }}>
        {(field) => (
          <TextField
            label={t('invoiceForm.number')}
            hint={t('quickCheck.numberHint')}
            error={
              field.state.meta.isValid ? undefined : t('quickCheck.numberError', { digits: suffix })
            }
            placeholder={`AB12345${suffix}`}
            isCode
            autoFocus
            returnKeyType="done"
            value={field.state.value}
            onChangeText={field.handleChange}
            onSubmitEditing={() => form.handleSubmit()}
          />
        )}
      </form.Field>
      <form.Subscribe selector={(state) => state.isSubmitting}>
        {(isSubmitting) => (
          <Button
            label={t('quickCheck.saveAndCheck')}
            isLoading={isSubmitting}
            onPress={form.handleSubmit}
          />
        )}
      </form.Subscribe>
      <Button label={t('common.cancel')} variant="text" onPress={onCancel} />
    </>
  );
}
