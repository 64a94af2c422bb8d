import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { OfflineBanner } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { useIsOffline } from '@/hooks/useIsOffline';

/** Shown while the stored winning numbers may be stale. */
export function PeriodOfflineBanner(): ReactElement | null {
  const { recordsStore, refreshPeriods } = useServices();
  const isOffline = useIsOffline();
  const hasFailed = useStore(recordsStore, (state) => state.periodRefreshStatus === 'failed');
  const fetchedAt = useStore(recordsStore, (state) => state.periods[0]?.fetchedAt ?? null);

  return isOffline || hasFailed ? (
    <OfflineBanner fetchedAt={fetchedAt} onRetry={refreshPeriods} />
  ) : null;
}
