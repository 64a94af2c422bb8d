import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Card, EmptyState } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useToday';

import { InvoiceSkeleton } from './InvoiceSkeleton';

interface PendingDrawCardProps {
  drawDate: string;
}

/** Explains why the numbers drawn on `drawDate` are not stored. */
export function PendingDrawCard({ drawDate }: PendingDrawCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateWithWeekday, formatDateWithYear } = useFormatters();
  const { recordsStore, refreshPeriods } = useServices();
  const isLoading = useStore(recordsStore, (state) => state.periodRefreshStatus === 'pending');
  const today = useToday();
  const retryAction = { label: t('common.retry'), onPress: refreshPeriods };

  if (today <= drawDate) {
    return (
      <Card isList>
        <EmptyState
          icon="time-outline"
          tone="info"
          title={t(today < drawDate ? 'results.notDrawnTitle' : 'results.numbersMissingTitle')}
          message={t('results.notDrawnMessage', { date: formatDateWithWeekday(drawDate) })}
          action={today === drawDate ? retryAction : undefined}
        />
      </Card>
    );
  }
  if (isLoading) {
    return <InvoiceSkeleton />;
  }
  return (
    <Card isList>
      <EmptyState
        icon="cloud-download-outline"
        tone="info"
        title={t('results.numbersMissingTitle')}
        message={t('results.numbersMissingMessage', { date: formatDateWithYear(drawDate) })}
        action={retryAction}
      />
    </Card>
  );
}
