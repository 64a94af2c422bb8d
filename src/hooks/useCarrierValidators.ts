import { useTranslation } from 'react-i18next';

import { carrierCodeSchema, carrierLabelSchema, MAX_CARRIER_LABEL_LENGTH } from '@/domain/carrier';

import { useCarriers } from './useCarriers';

/** Returns the translated error of a field, or `undefined` when its value is valid. */
type FieldValidator = (field: { value: string }) => string | undefined;

interface CarrierValidators {
  validateLabel: FieldValidator;
  validateCode: FieldValidator;
}

export function useCarrierValidators(editedCarrierId: string | undefined): CarrierValidators {
  const { t } = useTranslation();
  const otherCarriers = useCarriers().filter(({ id }) => id !== editedCarrierId);

  return {
    validateLabel({ value }) {
      return carrierLabelSchema.safeParse(value).success
        ? undefined
        : t('carriers.form.labelError', { maxLength: MAX_CARRIER_LABEL_LENGTH });
    },
    validateCode({ value }) {
      const parsedCode = carrierCodeSchema.safeParse(value);
      if (!parsedCode.success) {
        return t('carriers.form.codeError');
      }
      const isDuplicate = otherCarriers.some(({ code }) => code === parsedCode.data);
      return isDuplicate ? t('carriers.form.duplicateError') : undefined;
    },
  };
}
