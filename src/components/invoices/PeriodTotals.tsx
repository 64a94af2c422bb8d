import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PeriodSummary } from '@/domain/periodSummary';

import { TotalsCard } from './TotalsCard';

interface PeriodTotalsProps {
  summary: PeriodSummary;
}

export function PeriodTotals({ summary }: PeriodTotalsProps): ReactElement {
  const { t } = useTranslation();

  return (
    <TotalsCard
      totals={[
        { label: t('invoiceList.invoices'), value: summary.invoiceCount },
        { label: t('invoiceList.spent'), value: summary.spentTwd },
        {
          label: t('invoiceList.won'),
          value: summary.hasWinningNumbers ? summary.wonTwd : null,
          isHighlighted: summary.unclaimedTwd > 0,
        },
      ]}
    />
  );
}
