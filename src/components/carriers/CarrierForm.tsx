import { StackActions } from '@react-navigation/native';
import { revalidateLogic, useForm, useStore } from '@tanstack/react-form';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  DeleteButton,
  DiscardGuard,
  IconButton,
  Screen,
  TextField,
  ToggleRow,
} from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { type Carrier, carrierCodeSchema, MAX_CARRIER_LABEL_LENGTH } from '@/domain/carrier';
import { useCarriers } from '@/hooks/useCarriers';
import { useCarrierValidators } from '@/hooks/useCarrierValidators';
import { useFormExit } from '@/hooks/useFormExit';
import { useGuardedWrite } from '@/hooks/useGuardedWrite';

import { CarrierPreview } from './CarrierPreview';

interface CarrierFormProps {
  header: ReactNode;
  /** The carrier to edit; `undefined` adds one. */
  carrier: Carrier | undefined;
  scannedCode: string | undefined;
  onScanCode(): void;
}

export function CarrierForm({
  header,
  carrier,
  scannedCode,
  onScanCode,
}: CarrierFormProps): ReactElement {
  const { t } = useTranslation();
  const { deleteCarrier, saveCarrier } = useServices();
  const runWrite = useGuardedWrite();
  const { isExiting, exitForm } = useFormExit();
  const { validateLabel, validateCode } = useCarrierValidators(carrier?.id);
  const isFirstCarrier = useCarriers().length === 0;
  const [defaultValues] = useState({
    label: carrier?.label ?? (isFirstCarrier ? t('carriers.form.defaultLabel') : ''),
    code: carrier?.code ?? '',
    isDefault: carrier?.isDefault ?? isFirstCarrier,
  });

  const form = useForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    async onSubmit({ value }) {
      if (await runWrite(() => saveCarrier({ ...value, id: carrier?.id }))) {
        exitForm();
      }
    },
  });
  const { values, isDefaultValue, isSubmitting } = useStore(form.store, (state) => state);

  useEffect(() => {
    if (scannedCode) {
      form.setFieldValue('code', scannedCode);
    }
  }, [form, scannedCode]);

  return (
    <Screen
      header={header}
      footer={
        <Button label={t('common.save')} isLoading={isSubmitting} onPress={form.handleSubmit} />
      }
    >
      <CarrierPreview label={values.label} typedCode={values.code} />
      <form.Field name="label" validators={{ onDynamic: validateLabel }}>
        {(field) => (
          <TextField
            label={t('carriers.form.label')}
            note={`${[...field.state.value].length}/${MAX_CARRIER_LABEL_LENGTH}`}
            value={field.state.value}
            error={field.state.meta.errors[0]}
            onChangeText={field.handleChange}
          />
        )}
      </form.Field>
      <form.Field name="code" validators={{ onDynamic: validateCode }}>
        {(field) => (
          <TextField
            label={t('carriers.form.code')}
            placeholder="/ABC1234"
            isCode
            value={field.state.value}
            error={field.state.meta.errors[0]}
            onChangeText={field.handleChange}
            onBlur={() => field.setValue((code) => carrierCodeSchema.safeParse(code).data ?? code)}
            onSubmitEditing={() => form.handleSubmit()}
            trailing={
              <IconButton
                icon="scan-outline"
                label={t('carriers.form.scanCode')}
                onPress={onScanCode}
              />
            }
          />
        )}
      </form.Field>
      {!defaultValues.isDefault && (
        <form.Field name="isDefault">
          {(field) => (
            <ToggleRow
              title={t('carriers.form.makeDefault')}
              subtitle={t('carriers.form.makeDefaultHint')}
              isOn={field.state.value}
              onToggle={field.handleChange}
            />
          )}
        </form.Field>
      )}
      {carrier && (
        <DeleteButton
          label={t('carriers.form.delete')}
          confirmTitle={t('carriers.form.deleteTitle', { label: carrier.label })}
          confirmMessage={t('carriers.form.deleteMessage')}
          deleteRecord={() => deleteCarrier(carrier.id)}
          onDeleted={() => exitForm(StackActions.popToTop())}
        />
      )}
      <DiscardGuard hasUnsavedInput={!isDefaultValue && !isExiting} />
    </Screen>
  );
}
