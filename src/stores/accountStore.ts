import { createStore, type StoreApi } from 'zustand';

import { readAccountState, updateAccountState } from '@/db/accountStateRepository';
import type { Database } from '@/db/database';
import type { AccountFailureReason } from '@/domain/accountError';
import type { AccountState } from '@/domain/accountState';
import type { RecordSet } from '@/domain/backupDocument';
import type { Carrier } from '@/domain/carrier';

export type AccountOperationName = 'signIn' | 'backup' | 'download' | 'restore' | 'deletion';

export interface CloudCopy {
  revision: number;
  savedAt: string;
  records: RecordSet;
}

/** The part of the store that is not persisted. */
interface TransientState {
  runningOperation: AccountOperationName | null;
  failure: { operation: AccountOperationName; reason: AccountFailureReason } | null;
  /** The downloaded backup about which the user is deciding. */
  cloudCopy: CloudCopy | null;
  /** The carriers of a merge that exceeds `MAX_CARRIER_COUNT`, until the user has chosen. */
  carrierCandidates: Carrier[] | null;
}

export const IDLE_STATE: TransientState = {
  runningOperation: null,
  failure: null,
  cloudCopy: null,
  carrierCandidates: null,
};

export type AccountStoreState = AccountState & TransientState;

export interface AccountAccess {
  accountStore: StoreApi<AccountStoreState>;
  /** Persists `patch`, then publishes it. A failed write leaves `accountStore` unchanged. */
  saveAccountState(patch: Partial<AccountState>): Promise<void>;
}

export async function createAccountStore(database: Database): Promise<AccountAccess> {
  const initialState = await database.read(readAccountState);
  const accountStore = createStore(() => ({ ...initialState, ...IDLE_STATE }));

  return {
    accountStore,
    async saveAccountState(patch) {
      await database.transaction((executor) => updateAccountState(executor, patch));
      accountStore.setState(patch);
    },
  };
}
