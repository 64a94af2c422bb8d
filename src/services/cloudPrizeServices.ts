import { lookUpCloudPrizes } from '@/api/generated';
import { splitIntoBatches } from '@/db/batches';
import { listUncheckedCloudNumbers } from '@/db/cloudPrizeOutcomeRepository';
import { getCloudPrizePrefix, indexCloudPrizeAmounts } from '@/domain/cloudPrize';
import { groupByKey } from '@/domain/groupByKey';
import { createTaskQueue } from '@/domain/taskQueue';
import type { CoreServices } from '@/services/coreServices';
import type { RecordServices } from '@/services/recordServices';

/** The server's limit per lookup. */
const MAX_PREFIX_COUNT = 100;
/** A check reads whole periods, so a burst of scans shares one. */
const CHECK_DEBOUNCE_MS = 300;

export interface CloudPrizeServices {
  /**
   * Stores an outcome for each cloud invoice that lacks one for its period's current lists.
   * Never rejects: after a failure the invoices stay unchecked until the next call.
   */
  checkCloudPrizes: () => Promise<void>;
}

export function createCloudPrizeServices({
  apiClient,
  database,
  recordsStore,
  refreshPeriods,
  saveCloudPrizeOutcomes,
}: CoreServices & RecordServices): CloudPrizeServices {
  const enqueueTask = createTaskQueue();
  const refreshedVersions = new Set<string>();

  /** Each refresh triggers another check, so repeating it would loop while /periods is stale. */
  async function refreshPeriodsOnce(serverVersion: string): Promise<void> {
    if (refreshedVersions.has(serverVersion)) {
      return;
    }
    refreshedVersions.add(serverVersion);
    await refreshPeriods();
  }

  async function checkPeriod(periodId: string, version: string): Promise<void> {
    const numbers = await database.read((executor) =>
      listUncheckedCloudNumbers(executor, periodId, version),
    );
    const numbersByPrefix = groupByKey(numbers, getCloudPrizePrefix);

    for (const prefixes of splitIntoBatches([...numbersByPrefix.keys()].sort(), MAX_PREFIX_COUNT)) {
      const { data } = await lookUpCloudPrizes({ client: apiClient, body: { periodId, prefixes } });
      if (data.cloudPrizeVersion !== version) {
        return refreshPeriodsOnce(data.cloudPrizeVersion);
      }

      const amounts = indexCloudPrizeAmounts(data.prizes);
      await saveCloudPrizeOutcomes(
        prefixes
          .flatMap((prefix) => numbersByPrefix.get(prefix) ?? [])
          .map((number) => ({ periodId, number, version, amountTwd: amounts.get(number) ?? null })),
      );
    }
  }

  async function checkPeriods(): Promise<void> {
    const checks = recordsStore
      .getState()
      .periods.flatMap(({ periodId, cloudPrizeVersion }) =>
        cloudPrizeVersion === null ? [] : checkPeriod(periodId, cloudPrizeVersion),
      );
    await Promise.allSettled(checks);
  }

  return { checkCloudPrizes: () => enqueueTask(checkPeriods) };
}

/**
 * Checks after every update of `recordsStore`. That covers changed invoices, and the period refresh
 * that follows a launch, a return to the foreground or a reconnection.
 */
export function startCloudPrizeSync({
  checkCloudPrizes,
  recordsStore,
}: RecordServices & CloudPrizeServices): () => void {
  let checkTimer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = recordsStore.subscribe(() => {
    clearTimeout(checkTimer);
    checkTimer = setTimeout(checkCloudPrizes, CHECK_DEBOUNCE_MS);
  });
  return () => {
    unsubscribe();
    clearTimeout(checkTimer);
  };
}
