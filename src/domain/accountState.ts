import * as z from 'zod';

import { LANGUAGES } from './language';
import { timestampSchema } from './timestamp';

/** The cloud copy that this device last uploaded or restored. It outlives a sign-out. */
const checkpointSchema = z.object({
  userId: z.string(),
  /** 0 while the account has no backup. */
  cloudRevision: z.int(),
  /** The local revision whose records that copy holds; `null` when no local revision matches. */
  localRevision: z.int().nullable(),
  lastBackupAt: timestampSchema.nullable(),
});

type Checkpoint = z.infer<typeof checkpointSchema>;

export const accountStateSchema = z.object({
  account: z
    .object({ userId: z.string(), email: z.string(), signedInAt: timestampSchema })
    .nullable(),
  checkpoint: checkpointSchema.nullable(),
  /** Why no upload may run. */
  pauseReason: z.enum(['cloudUnchecked', 'unseenCloudCopy', 'otherAccount']).nullable(),
  /** The `uploadId` of the last upload, until a response or a download shows its outcome. */
  unconfirmedUploadId: z.string().nullable(),
  pendingDeletion: z.object({ language: z.enum(LANGUAGES) }).nullable(),
  /** Why the last session ended, unless the user signed out. */
  signOutReason: z.enum(['sessionExpired', 'deleted', 'deletionRefused']).nullable(),
});

export type AccountState = z.infer<typeof accountStateSchema>;

export const GUEST_STATE: AccountState = {
  account: null,
  checkpoint: null,
  pauseReason: null,
  unconfirmedUploadId: null,
  pendingDeletion: null,
  signOutReason: null,
};

export type BackupStatus =
  'guest' | 'deletionPending' | 'paused' | 'pending' | 'empty' | 'upToDate';

export function getBackupStatus(state: AccountState, localRevision: number): BackupStatus {
  const { account, checkpoint, pauseReason, pendingDeletion } = state;
  if (pendingDeletion) {
    return 'deletionPending';
  }
  if (!account) {
    return 'guest';
  }
  if (pauseReason) {
    return pauseReason === 'cloudUnchecked' ? 'pending' : 'paused';
  }
  if (checkpoint?.localRevision !== localRevision) {
    return 'pending';
  }
  return checkpoint.cloudRevision === 0 ? 'empty' : 'upToDate';
}

/** Returns the checkpoint only when it belongs to the signed-in account. */
export function getOwnCheckpoint({ account, checkpoint }: AccountState): Checkpoint | null {
  return checkpoint?.userId === account?.userId ? checkpoint : null;
}

export function wasBackedUpToOtherAccount(state: AccountState): boolean {
  return state.checkpoint !== null && getOwnCheckpoint(state) === null;
}

interface CloudComparison {
  userId: string;
  cloud: { revision: number; uploadId: string | null } | null;
  local: { revision: number; hasRecords: boolean };
}

/** Decides from the cloud's current revision whether uploads may run or the user must be asked. */
export function reconcileWithCloud(
  state: AccountState,
  { userId, cloud, local }: CloudComparison,
): Partial<AccountState> {
  if (cloud) {
    const checkpoint = getOwnCheckpoint(state);
    const isOwnUpload = cloud.uploadId !== null && cloud.uploadId === state.unconfirmedUploadId;
    // A sign-in sets `pauseReason`. Anyone may have changed the records while signed out.
    const needsConsent = state.pauseReason !== null && checkpoint?.localRevision !== local.revision;
    const isCheckpointCurrent = checkpoint?.cloudRevision === cloud.revision;
    return checkpoint && (isOwnUpload || (isCheckpointCurrent && !needsConsent))
      ? { pauseReason: null, checkpoint: { ...checkpoint, cloudRevision: cloud.revision } }
      : { pauseReason: 'unseenCloudCopy' };
  }
  if (local.hasRecords && wasBackedUpToOtherAccount(state)) {
    return { pauseReason: 'otherAccount' };
  }
  const localRevision = local.hasRecords ? null : local.revision;
  return {
    pauseReason: null,
    checkpoint: { userId, cloudRevision: 0, localRevision, lastBackupAt: null },
  };
}
