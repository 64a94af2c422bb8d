import { getBackupStatus, getOwnCheckpoint } from '@/domain/accountState';
import { combineSubscriptions } from '@/domain/subscriptions';

import type { AccountContext } from './accountContext';
import { backUpRecords, checkCloudCopy } from './backup';

const BACKUP_INTERVAL_MS = 10 * 60_000;

/** Lets a burst of edits, such as a scanning session, share one upload. */
const DEBOUNCE_MS = 5_000;

/** Returns `null` when nothing is pending, a restore is being decided, or a retry cannot succeed. */
function getBackupDelayMs({ accountStore, revisionStore }: AccountContext): number | null {
  const state = accountStore.getState();
  const status = getBackupStatus(state, revisionStore.getState().revision);
  if (status !== 'pending' || state.cloudCopy || state.failure?.reason === 'tooLarge') {
    return null;
  }

  const lastBackupAt = getOwnCheckpoint(state)?.lastBackupAt;
  if (!lastBackupAt || state.pauseReason === 'cloudUnchecked') {
    return 0;
  }

  // A negative `elapsedMs` means that the clock was set back, which must not stop backups.
  const elapsedMs = Date.now() - Date.parse(lastBackupAt);
  return elapsedMs < 0 ? 0 : Math.max(0, BACKUP_INTERVAL_MS - elapsedMs);
}

/** Uploads pending changes, unless the last backup is more recent than `BACKUP_INTERVAL_MS`. */
export async function backUpIfDue(context: AccountContext): Promise<void> {
  const { accountStore } = context;
  if (getBackupDelayMs(context) !== 0 || accountStore.getState().runningOperation) {
    return;
  }

  await context.runOperation('backup', async (operation) => {
    if (accountStore.getState().pauseReason === 'cloudUnchecked') {
      await checkCloudCopy(context, operation);
    }
    if (getBackupDelayMs(context) === 0) {
      await backUpRecords(context, operation);
    }
  });
}

/** Schedules `backUpIfDue` after each change. Returns the function that stops the scheduling. */
export function scheduleBackups(context: AccountContext): () => void {
  const { accountStore, revisionStore, subscribeToForeground } = context;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function resetTimer(): void {
    clearTimeout(timer);
    const backupDelayMs = getBackupDelayMs(context);
    if (backupDelayMs === null) {
      return;
    }
    const hasFailed = accountStore.getState().failure?.operation === 'backup';
    const delayMs = hasFailed ? BACKUP_INTERVAL_MS : backupDelayMs;
    timer = setTimeout(() => void backUpIfDue(context), delayMs + DEBOUNCE_MS);
  }

  const unsubscribe = combineSubscriptions([
    accountStore.subscribe(resetTimer),
    revisionStore.subscribe(resetTimer),
    subscribeToForeground(resetTimer),
  ]);
  resetTimer();
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
