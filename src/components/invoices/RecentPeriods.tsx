import type { ReactElement } from 'react';

import { Card } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { useInvoiceQuery } from '@/hooks/useInvoiceQuery';

import { InvoiceQueryFallback } from './InvoiceQueryFallback';
import { PeriodSummaryRow } from './PeriodSummaryRow';

/** At most this many periods are undrawn or claimable at one time. */
const MAX_ROW_COUNT = 4;

export function RecentPeriods(): ReactElement | null {
  const { listInvoicePeriodIds, getPeriodSummary } = useServices();
  const query = useInvoiceQuery(['recentPeriods'], async () => {
    const periodIds = await listInvoicePeriodIds();
    return Promise.all(periodIds.slice(0, MAX_ROW_COUNT).map(getPeriodSummary));
  });

  if (!query.data) {
    return <InvoiceQueryFallback query={query} />;
  }
  if (query.data.length === 0) {
    return null;
  }
  return (
    <Card isList>
      {query.data.map((summary) => (
        <PeriodSummaryRow key={summary.periodId} summary={summary} />
      ))}
    </Card>
  );
}
