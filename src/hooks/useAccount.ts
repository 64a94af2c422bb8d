import { useStore } from 'zustand';

import { useServices } from '@/context/ServicesContext';
import { type BackupStatus, getBackupStatus } from '@/domain/accountState';
import type { AccountStoreState } from '@/stores/accountStore';

export function useAccount(): AccountStoreState & { backupStatus: BackupStatus } {
  const { accountStore, revisionStore } = useServices();
  const state = useStore(accountStore);
  const backupStatus = useStore(revisionStore, ({ revision }) => getBackupStatus(state, revision));
  return { ...state, backupStatus };
}
