import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Invoice } from '@/domain/invoice';
import { isCloudInvoiceWithoutCarrier } from '@/domain/invoiceInput';
import { useCarriers } from '@/hooks/useCarriers';
import type { InvoiceFormState } from '@/hooks/useInvoiceForm';

import { ChipField } from './ChipField';

interface InvoiceCarrierFieldProps {
  form: InvoiceFormState;
  invoice: Invoice | undefined;
}

export function InvoiceCarrierField({
  form,
  invoice,
}: InvoiceCarrierFieldProps): ReactElement | null {
  const { t } = useTranslation();
  const carriers = useCarriers();
  const noCarrierKey = isCloudInvoiceWithoutCarrier(invoice) ? 'otherCarrier' : 'paper';

  if (carriers.length === 0) {
    return null;
  }
  return (
    <ChipField
      label={t('invoiceForm.source')}
      hint={form.values.carrierId ? t('invoiceForm.cloudHint') : undefined}
      options={[
        { value: null, label: t(`invoiceForm.${noCarrierKey}`) },
        ...carriers.map(({ id, label }) => ({ value: id, label })),
      ]}
      value={form.values.carrierId}
      onChange={(carrierId) => form.setValues({ carrierId })}
    />
  );
}
