import { useStore } from 'zustand';

import { useServices } from '@/context/ServicesContext';
import { findPeriod, type WinningPeriod } from '@/domain/period';

/** Returns `undefined` until the numbers of `periodId` are stored. */
export function useWinningPeriod(periodId: string | undefined): WinningPeriod | undefined {
  return useStore(useServices().recordsStore, ({ periods }) => findPeriod(periods, periodId));
}
