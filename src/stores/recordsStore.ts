import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Carrier } from '@/domain/carrier';
import type { WinningPeriod } from '@/domain/period';

/** Invoices are not held here: screens query them per period, so launch time stays constant. */
interface RecordsState {
  /** The default carrier first. */
  carriers: Carrier[];
  /** The latest period first. */
  periods: WinningPeriod[];
  /** Outcome of the last completed `refreshPeriods` call; `pending` until one completes. */
  periodRefreshStatus: 'pending' | 'succeeded' | 'failed';
  /** Incremented whenever invoices, winning numbers or cloud-prize outcomes change. */
  resultRevision: number;
}

export type RecordsStore = StoreApi<RecordsState>;

export function createRecordsStore(): RecordsStore {
  return createStore<RecordsState>(() => ({
    carriers: [],
    periods: [],
    periodRefreshStatus: 'pending',
    resultRevision: 0,
  }));
}

/** Marks every invoice query as stale, and applies `patch` in the same update. */
export function invalidateResults(store: RecordsStore, patch: Partial<RecordsState> = {}): void {
  store.setState(({ resultRevision }) => ({ ...patch, resultRevision: resultRevision + 1 }));
}
