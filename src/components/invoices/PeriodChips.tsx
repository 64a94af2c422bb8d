import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ChipGroup } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import {
  getPeriodId,
  listSelectablePeriodIds,
  PERIODS_PER_YEAR,
  shiftPeriodId,
} from '@/domain/period';
import { useFormatters } from '@/hooks/useFormatters';
import { useInvoiceQuery } from '@/hooks/useInvoiceQuery';
import { useToday } from '@/hooks/useToday';

interface PeriodChipsProps {
  periodId: string;
  onChange(periodId: string): void;
}

/** Offers the periods of the past year, and older ones that have invoices or winning numbers. */
export function PeriodChips({ periodId, onChange }: PeriodChipsProps): ReactElement {
  const { t } = useTranslation();
  const { formatPeriod, formatPeriodMonths } = useFormatters();
  const { recordsStore, listInvoicePeriodIds } = useServices();
  const today = useToday();
  const periods = useStore(recordsStore, (state) => state.periods);
  const { data: invoicePeriodIds = [] } = useInvoiceQuery(['periodIds'], listInvoicePeriodIds);

  const drawnPeriodIds = periods.map((period) => period.periodId);
  const periodIds = listSelectablePeriodIds(today, [
    periodId,
    ...invoicePeriodIds,
    ...drawnPeriodIds,
  ]);
  const yearAgoPeriodId = shiftPeriodId(getPeriodId(today), -PERIODS_PER_YEAR);
  const options = periodIds.map((value) => ({
    value,
    label: value > yearAgoPeriodId ? formatPeriodMonths(value) : formatPeriod(value),
  }));

  return (
    <ChipGroup
      label={t('invoiceList.period')}
      options={options}
      value={periodId}
      onChange={onChange}
    />
  );
}
