import { randomUUID } from 'expo-crypto';

import { downloadBackup, type DownloadedBackup, uploadBackup } from '@/api/backupRequests';
import { readRecordCounts, readRecordSet } from '@/db/recordSetRepository';
import { readRevision } from '@/db/revisionRepository';
import { AccountError } from '@/domain/accountError';
import { getOwnCheckpoint, reconcileWithCloud } from '@/domain/accountState';
import { createBackupDocument, hasRecords, parseBackupDocument } from '@/domain/backupDocument';

import { type AccountContext, getUserId } from './accountContext';
import type { Operation } from './operations';
import { deleteOtherAccountTombstones } from './otherAccountTombstones';

function presentCloudCopy({ accountStore }: AccountContext, backup: DownloadedBackup): void {
  const { revision, savedAt, document } = backup;
  accountStore.setState({
    cloudCopy: { revision, savedAt, records: parseBackupDocument(document) },
  });
}

/** Downloads the cloud copy, then resumes uploads or pauses them for the user's decision. */
export async function checkCloudCopy(
  context: AccountContext,
  { signal, saveState }: Operation,
): Promise<DownloadedBackup | null> {
  const { accountStore, apiClient, database } = context;
  const userId = getUserId(context);
  const cloud = await downloadBackup(apiClient, signal);
  const local = await database.read(async (executor) => ({
    revision: await readRevision(executor),
    hasRecords: hasRecords(await readRecordCounts(executor)),
  }));

  const patch = reconcileWithCloud(accountStore.getState(), { userId, cloud, local });
  if (!patch.pauseReason) {
    await database.transaction(deleteOtherAccountTombstones);
  }
  await saveState({ ...patch, unconfirmedUploadId: null });
  if (cloud && patch.pauseReason) {
    presentCloudCopy(context, cloud);
  }
  return cloud;
}

async function uploadRecords(
  context: AccountContext,
  { signal, saveState }: Operation,
): Promise<'saved' | 'stale' | 'paused'> {
  const state = context.accountStore.getState();
  const checkpoint = getOwnCheckpoint(state);
  if (!checkpoint || state.pauseReason) {
    return 'paused';
  }

  // The token has usually expired since the last upload, and a 401 would send the body twice.
  const accessToken = await context.getAccessToken();
  if (accessToken) {
    await context.renewAccessToken(accessToken);
  }

  // Never reused: a database snapshot that holds the id must not match an upload of later records.
  const uploadId = randomUUID();
  await saveState({ unconfirmedUploadId: uploadId });
  // One read, so that an edit made during the upload has a later revision and stays pending.
  const { records, localRevision } = await context.database.read(async (executor) => ({
    records: await readRecordSet(executor),
    localRevision: await readRevision(executor),
  }));
  const saved = await uploadBackup(context.apiClient, signal, {
    baseRevision: checkpoint.cloudRevision,
    uploadId,
    document: createBackupDocument(records),
  });
  if (!saved) {
    await saveState({ pauseReason: 'cloudUnchecked' });
    return 'stale';
  }

  const lastBackupAt = new Date().toISOString();
  await saveState({
    checkpoint: { ...checkpoint, cloudRevision: saved.revision, localRevision, lastBackupAt },
    unconfirmedUploadId: null,
  });
  return 'saved';
}

/** Uploads the local records, unless that would overwrite a copy that this device has not seen. */
export async function backUpRecords(context: AccountContext, operation: Operation): Promise<void> {
  const { pauseReason, pendingDeletion, unconfirmedUploadId } = context.accountStore.getState();
  if (pendingDeletion) {
    return;
  }
  if (pauseReason || unconfirmedUploadId) {
    await checkCloudCopy(context, operation);
  }

  if ((await uploadRecords(context, operation)) === 'stale') {
    // Uploads resume only when the newer revision is this device's own unconfirmed upload.
    await checkCloudCopy(context, operation);
    await uploadRecords(context, operation);
  }
}

/** Resolves to whether the records were uploaded. `prepare` runs first, in the same operation. */
export async function backUpNow(
  context: AccountContext,
  prepare?: (operation: Operation) => Promise<void>,
): Promise<boolean> {
  const isSuccessful = await context.runOperation('backup', async (operation) => {
    await prepare?.(operation);
    await backUpRecords(context, operation);
  });
  const { pauseReason, pendingDeletion } = context.accountStore.getState();
  return isSuccessful && !pauseReason && !pendingDeletion;
}

/** Downloads the cloud copy into `accountStore` for a restore. */
export function loadCloudCopy(context: AccountContext): Promise<boolean> {
  return context.runOperation('download', async (operation) => {
    const cloud = await checkCloudCopy(context, operation);
    if (!cloud) {
      throw new AccountError('noBackup');
    }
    if (!context.accountStore.getState().pauseReason) {
      presentCloudCopy(context, cloud);
    }
  });
}

/** Uploads over the presented cloud copy or, without one, to an account that has no backup. */
export function overwriteCloudCopy(context: AccountContext): Promise<boolean> {
  const { accountStore } = context;
  // Read at the time of the confirmation: a queued operation may present a later revision.
  const cloudRevision = accountStore.getState().cloudCopy?.revision ?? 0;

  return backUpNow(context, async ({ saveState }) => {
    const userId = getUserId(context);
    await context.database.transaction(deleteOtherAccountTombstones);
    await saveState({
      checkpoint: { userId, cloudRevision, localRevision: null, lastBackupAt: null },
      pauseReason: null,
    });
    accountStore.setState({ cloudCopy: null });
  });
}
