import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { Button, DiscardGuard, Header, Screen, TextField } from '@/components/ui';
import { type Invoice, invoiceNumberSchema } from '@/domain/invoice';
import { useFormExit } from '@/hooks/useFormExit';
import { useInvoiceForm } from '@/hooks/useInvoiceForm';

import { DeleteInvoiceButton } from './DeleteInvoiceButton';
import { InvoiceCarrierField } from './InvoiceCarrierField';
import { InvoicePeriodField } from './InvoicePeriodField';
import { InvoicePurchaseFields } from './InvoicePurchaseFields';
import { SavedInvoiceCard } from './SavedInvoiceCard';

interface InvoiceFormProps {
  /** The invoice to edit; `undefined` adds invoices until the user leaves. */
  initialInvoice: Invoice | undefined;
  initialPeriodId: string | undefined;
}

export function InvoiceForm({ initialInvoice, initialPeriodId }: InvoiceFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isExiting, exitForm } = useFormExit();
  const numberInputRef = useRef<TextInput>(null);
  const [invoice] = useState(initialInvoice);
  const [savedIds, setSavedIds] = useState<string[]>([]);
  const form = useInvoiceForm({
    invoice,
    initialPeriodId,
    onSaved: ({ id }) => (invoice ? exitForm() : setSavedIds((ids) => [id, ...ids])),
  });
  const { number } = form.values;
  const [lastSavedId] = savedIds;
  const duplicateError = form.isDuplicate ? t('invoiceForm.duplicateError') : undefined;

  async function handleSave(): Promise<void> {
    await form.submitForm();
    // Focusing scrolls to the top, where the result and all errors but that of the total appear.
    if (!invoice && !form.isInvalid('totalTwd')) {
      numberInputRef.current?.focus();
    }
  }

  const header = (
    <Header
      title={t(invoice ? 'invoiceForm.editTitle' : 'invoiceForm.addTitle')}
      onBack={navigation.goBack}
      actions={
        lastSavedId && (
          <Button label={t('common.done')} variant="text" onPress={navigation.goBack} />
        )
      }
    />
  );

  return (
    <Screen
      header={header}
      footer={
        <Button label={t('common.save')} isLoading={form.isSubmitting} onPress={handleSave} />
      }
    >
      <TextField
        ref={numberInputRef}
        label={t('invoiceForm.number')}
        placeholder="AB12345678"
        isCode
        autoFocus={!invoice}
        submitBehavior="submit"
        value={number}
        error={form.isInvalid('number') ? t('invoiceForm.numberError') : duplicateError}
        onChangeText={(text) => form.setValues({ number: text })}
        onBlur={() =>
          form.setValues({ number: invoiceNumberSchema.safeParse(number).data ?? number })
        }
        onSubmitEditing={handleSave}
      />
      <InvoicePeriodField form={form} />
      {lastSavedId && <SavedInvoiceCard invoiceId={lastSavedId} savedCount={savedIds.length} />}
      <InvoiceCarrierField form={form} invoice={invoice} />
      <InvoicePurchaseFields form={form} />
      {invoice && <DeleteInvoiceButton invoice={invoice} onDeleted={exitForm} />}
      <DiscardGuard hasUnsavedInput={form.hasUnsavedInput && !isExiting} />
    </Screen>
  );
}
