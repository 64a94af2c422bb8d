import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField, TextField } from '@/components/ui';
import { MAX_STORE_LENGTH } from '@/domain/invoice';
import { getPeriodId } from '@/domain/period';
import type { InvoiceFormState } from '@/hooks/useInvoiceForm';
import { useToday } from '@/hooks/useToday';

interface InvoicePurchaseFieldsProps {
  form: InvoiceFormState;
}

export function InvoicePurchaseFields({ form }: InvoicePurchaseFieldsProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { values, setValues } = form;

  return (
    <>
      <DateField
        label={t('invoiceForm.date')}
        note={t('invoiceForm.optional')}
        date={values.date}
        maximumDate={today}
        onChange={(date) => setValues(date ? { date, periodId: getPeriodId(date) } : { date })}
      />
      <TextField
        label={t('invoiceForm.store')}
        note={t('invoiceForm.optional')}
        maxLength={MAX_STORE_LENGTH}
        value={values.store}
        onChangeText={(store) => setValues({ store })}
      />
      <TextField
        label={t('invoiceForm.total')}
        note={t('invoiceForm.optional')}
        inputMode="numeric"
        value={values.totalTwd}
        error={form.isInvalid('totalTwd') ? t('invoiceForm.totalError') : undefined}
        onChangeText={(totalTwd) => setValues({ totalTwd })}
      />
    </>
  );
}
