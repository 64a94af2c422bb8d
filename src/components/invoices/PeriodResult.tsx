import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, EmptyState } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { useInvoiceQuery } from '@/hooks/useInvoiceQuery';

import { AddInvoiceButtons } from './AddInvoiceButtons';
import { CloudUncheckedBanner } from './CloudUncheckedBanner';
import { InvoiceQueryFallback } from './InvoiceQueryFallback';
import { PendingDrawCard } from './PendingDrawCard';
import { PeriodSummaryRow } from './PeriodSummaryRow';
import { PeriodWins } from './PeriodWins';

interface PeriodResultProps {
  periodId: string;
}

/** The outcome of matching all invoices of a period. */
export function PeriodResult({ periodId }: PeriodResultProps): ReactElement {
  const { t } = useTranslation();
  const { getPeriodSummary } = useServices();
  const query = useInvoiceQuery(['summary', periodId], () => getPeriodSummary(periodId));
  const summary = query.data;

  if (!summary) {
    return <InvoiceQueryFallback query={query} />;
  }
  if (!summary.hasWinningNumbers) {
    return (
      <>
        <PendingDrawCard drawDate={summary.schedule.drawDate} />
        {summary.invoiceCount > 0 && (
          <Card isList>
            <PeriodSummaryRow summary={summary} />
          </Card>
        )}
      </>
    );
  }
  if (summary.wins.length > 0) {
    return <PeriodWins summary={summary} />;
  }
  if (summary.invoiceCount === 0) {
    return (
      <Card>
        <EmptyState
          icon="receipt-outline"
          title={t('invoiceList.emptyTitle')}
          message={t('invoiceList.emptyMessage')}
        />
        <AddInvoiceButtons periodId={periodId} />
      </Card>
    );
  }
  const isCloudUnchecked = summary.cloudUncheckedCount > 0;
  return (
    <>
      <Card isList>
        <EmptyState
          icon="receipt-outline"
          tone="neutral"
          title={t(isCloudUnchecked ? 'result.noRegularPrize' : 'results.noWinTitle')}
          message={t('results.checkedCount', { count: summary.invoiceCount })}
        />
      </Card>
      {isCloudUnchecked && <CloudUncheckedBanner />}
    </>
  );
}
