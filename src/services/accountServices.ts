import { type IdentityProvider, listIdentityProviders } from '@/api/generated';
import { installSessionInterceptors } from '@/api/sessionInterceptors';
import { readRecordCounts } from '@/db/recordSetRepository';
import { getBackupStatus } from '@/domain/accountState';
import type { RecordCounts } from '@/domain/backupDocument';
import type { Carrier } from '@/domain/carrier';
import { combineSubscriptions } from '@/domain/subscriptions';
import { type AccountAccess, createAccountStore } from '@/stores/accountStore';

import { createAccessTokenSource } from './account/accessTokenSource';
import type { AccountDependencies } from './account/accountContext';
import { reconcileTokens, signIn, signOut } from './account/authentication';
import { backUpIfDue, scheduleBackups } from './account/automaticBackup';
import { backUpNow, loadCloudCopy, overwriteCloudCopy } from './account/backup';
import { clearDevice } from './account/clearDevice';
import { deleteCloudData, sendPendingDeletion } from './account/deletion';
import { createOperationRunner } from './account/operations';
import { cancelRestore, mergeCloudCopy, replaceWithCloudCopy } from './account/restore';
import { createTokenStorage } from './account/tokenStorage';
import type { CoreServices } from './coreServices';

/** A method that resolves to a boolean never rejects: `accountStore` holds its failure. */
export interface AccountServices extends Pick<AccountAccess, 'accountStore'> {
  listIdentityProviders(): Promise<IdentityProvider[]>;
  signIn(providerId: string): Promise<void>;
  signOut(): Promise<void>;
  backUpNow(): Promise<boolean>;
  countLocalRecords(): Promise<RecordCounts>;
  loadCloudCopy(): Promise<boolean>;
  mergeCloudCopy(discardedCarriers?: Carrier[]): Promise<boolean>;
  replaceWithCloudCopy(): Promise<boolean>;
  overwriteCloudCopy(): Promise<boolean>;
  cancelRestore(): void;
  cancelCarrierChoice(): void;
  /** Keeps the failure of a deletion, and that of a backup while changes are pending. */
  dismissFailure(): void;
  deleteCloudData(): Promise<void>;
  clearDevice(): Promise<void>;
  /** Sends the pending deletion, the pending token revocation and the backup that is due. */
  sendPendingRequests(): Promise<void>;
  scheduleBackups(): () => void;
}

export async function createAccountServices(
  dependencies: AccountDependencies,
): Promise<AccountServices> {
  const { adapters, apiClient, database, revisionStore } = dependencies;
  const access = await createAccountStore(database);
  const { accountStore } = access;
  const sessionContext = {
    ...dependencies,
    ...access,
    ...createOperationRunner(access),
    ...createTokenStorage(adapters.sessionStorage),
  };
  const context = { ...sessionContext, ...createAccessTokenSource(sessionContext) };
  installSessionInterceptors(apiClient.instance, context);

  return {
    accountStore,
    listIdentityProviders: async () => (await listIdentityProviders({ client: apiClient })).data,
    async signIn(providerId) {
      await signIn(context, providerId);
      await backUpIfDue(context);
    },
    signOut: () => signOut(context),
    backUpNow: () => backUpNow(context),
    countLocalRecords: () => database.read(readRecordCounts),
    loadCloudCopy: () => loadCloudCopy(context),
    mergeCloudCopy: (discardedCarriers = []) => mergeCloudCopy(context, discardedCarriers),
    replaceWithCloudCopy: () => replaceWithCloudCopy(context),
    overwriteCloudCopy: () => overwriteCloudCopy(context),
    cancelRestore: () => cancelRestore(context),
    cancelCarrierChoice: () => accountStore.setState({ carrierCandidates: null }),
    dismissFailure() {
      const state = accountStore.getState();
      const operation = state.failure?.operation;
      const isBackupPending =
        getBackupStatus(state, revisionStore.getState().revision) === 'pending';
      if (operation !== 'deletion' && !(operation === 'backup' && isBackupPending)) {
        accountStore.setState({ failure: null });
      }
    },
    deleteCloudData: () => deleteCloudData(context),
    clearDevice: () => clearDevice(context),
    async sendPendingRequests() {
      await sendPendingDeletion(context);
      await reconcileTokens(context);
      await backUpIfDue(context);
    },
    scheduleBackups: () => scheduleBackups(context),
  };
}

/** Sends pending requests now, in the foreground and on reconnection, and schedules backups. */
export function startAccountSync(services: CoreServices & AccountServices): () => void {
  function startPendingRequests(): void {
    services.sendPendingRequests().catch(console.warn);
  }

  const unsubscribe = combineSubscriptions([
    services.subscribeToForeground(startPendingRequests),
    services.subscribeToReconnect(startPendingRequests),
    services.scheduleBackups(),
  ]);
  startPendingRequests();
  return unsubscribe;
}
