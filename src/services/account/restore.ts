import { updateAccountState } from '@/db/accountStateRepository';
import type { Executor } from '@/db/database';
import { readRecordSet, replaceRecordSet, updateRecordSet } from '@/db/recordSetRepository';
import { readRevision } from '@/db/revisionRepository';
import { AccountError } from '@/domain/accountError';
import { getCarrierKey, type RecordSet } from '@/domain/backupDocument';
import { hasChangesToUpload, mergeRecordSets } from '@/domain/backupMerge';
import { type Carrier, MAX_CARRIER_COUNT } from '@/domain/carrier';
import { getNextTimestamp } from '@/domain/timestamp';
import type { Tombstone } from '@/domain/tombstone';
import type { CloudCopy } from '@/stores/accountStore';

import { type AccountContext, getUserId } from './accountContext';
import { backUpNow } from './backup';
import { deleteOtherAccountTombstones } from './otherAccountTombstones';

/** Resolves to the records that it stored. */
type StoreRecords = (cloud: RecordSet, executor: Executor) => Promise<RecordSet>;

/** Rolls back a merge whose `carriers` exceed `MAX_CARRIER_COUNT`. */
class CarrierLimitError extends Error {
  constructor(readonly carriers: Carrier[]) {
    super(`The merge has ${carriers.length} carriers; the limit is ${MAX_CARRIER_COUNT}`);
  }
}

function createCarrierTombstone(carrier: Carrier): Tombstone {
  const deletedAt = getNextTimestamp(new Date(), [carrier.updatedAt]);
  return { kind: 'carrier', id: carrier.id, naturalKey: getCarrierKey(carrier), deletedAt };
}

/** Writes the records and the checkpoint in one transaction, then reloads the stores. */
async function writeRestoredRecords(
  context: AccountContext,
  cloudCopy: CloudCopy,
  storeRecords: StoreRecords,
): Promise<void> {
  const userId = getUserId(context);
  const savedPatch = await context.writeRecords(async (executor) => {
    const records = await storeRecords(cloudCopy.records, executor);

    // `writeRecords` increments the revision after this callback.
    const nextRevision = (await readRevision(executor)) + 1;
    const checkpoint = {
      userId,
      cloudRevision: cloudCopy.revision,
      localRevision: hasChangesToUpload(records, cloudCopy.records) ? null : nextRevision,
      lastBackupAt: new Date(cloudCopy.savedAt).toISOString(),
    };
    const patch = { checkpoint, pauseReason: null };
    await updateAccountState(executor, patch);
    return patch;
  });

  context.accountStore.setState({ ...savedPatch, cloudCopy: null });
  await Promise.all([context.reloadRecords(), context.reloadFavorites()]);
}

/** Resolves to whether the records were written. Their upload, if needed, is not awaited. */
async function restoreRecords(
  context: AccountContext,
  storeRecords: StoreRecords,
): Promise<boolean> {
  const { accountStore } = context;
  const { cloudCopy } = accountStore.getState();
  accountStore.setState({ carrierCandidates: null });

  const isSuccessful = await context.runOperation('restore', async () => {
    if (!cloudCopy) {
      throw new AccountError('noBackup');
    }
    try {
      await writeRestoredRecords(context, cloudCopy, storeRecords);
    } catch (error) {
      if (!(error instanceof CarrierLimitError)) {
        throw error;
      }
      accountStore.setState({ carrierCandidates: error.carriers });
    }
  });

  const { carrierCandidates, checkpoint } = accountStore.getState();
  const isRestored = isSuccessful && !carrierCandidates;
  if (isRestored && checkpoint?.localRevision === null) {
    void backUpNow(context);
  }
  return isRestored;
}

export function replaceWithCloudCopy(context: AccountContext): Promise<boolean> {
  return restoreRecords(context, async (cloud, executor) => {
    await replaceRecordSet(executor, cloud);
    return cloud;
  });
}

/** Above the carrier limit, changes nothing and publishes `carrierCandidates` instead. */
export function mergeCloudCopy(
  context: AccountContext,
  discardedCarriers: Carrier[],
): Promise<boolean> {
  return restoreRecords(context, async (cloud, executor) => {
    await deleteOtherAccountTombstones(executor);
    const local = await readRecordSet(executor);
    const tombstones = [...local.tombstones, ...discardedCarriers.map(createCarrierTombstone)];
    const merged = mergeRecordSets({ ...local, tombstones }, cloud);
    if (merged.carriers.length > MAX_CARRIER_COUNT) {
      throw new CarrierLimitError(merged.carriers);
    }
    await updateRecordSet(executor, local, merged);
    return merged;
  });
}

export function cancelRestore({ accountStore, enqueueTask }: AccountContext): void {
  const patch = { cloudCopy: null, carrierCandidates: null };
  accountStore.setState(patch);
  // A running download sets `cloudCopy` later, which would suspend automatic backups.
  void enqueueTask(async () => accountStore.setState(patch));
}
