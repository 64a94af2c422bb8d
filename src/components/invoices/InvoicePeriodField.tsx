import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatReceiptPeriod, listSelectablePeriodIds } from '@/domain/period';
import { useFormatters } from '@/hooks/useFormatters';
import type { InvoiceFormState } from '@/hooks/useInvoiceForm';
import { useToday } from '@/hooks/useToday';

import { ChipField } from './ChipField';

interface InvoicePeriodFieldProps {
  form: InvoiceFormState;
}

/** Choosing another period clears the date, so that the two cannot disagree. */
export function InvoicePeriodField({ form }: InvoicePeriodFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatPeriod } = useFormatters();
  const { periodId } = form.values;
  const periodIds = listSelectablePeriodIds(useToday(), periodId ? [periodId] : []);

  function selectPeriod(selectedId: string): void {
    if (selectedId !== periodId) {
      form.setValues({ periodId: selectedId, date: null });
    }
  }

  return (
    <ChipField
      label={t('invoiceList.period')}
      hint={periodId ? formatPeriod(periodId) : t('invoiceForm.periodHint')}
      isInvalid={form.isInvalid('periodId')}
      options={periodIds.map((value) => ({ value, label: formatReceiptPeriod(value) }))}
      value={periodId}
      onChange={selectPeriod}
    />
  );
}
