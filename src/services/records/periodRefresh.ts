import * as z from 'zod';

import { fetchIfModified } from '@/api/fetchIfModified';
import { listPeriods } from '@/api/generated';
import { readValue, writeValue } from '@/db/keyValueRepository';
import { listStoredPeriods, replacePeriods, setPeriodsFetchedAt } from '@/db/periodRepository';
import { winningPeriodSchema } from '@/domain/period';
import { createTaskQueue } from '@/domain/taskQueue';
import type { CoreServices } from '@/services/coreServices';
import { invalidateResults, type RecordsStore } from '@/stores/recordsStore';

const ETAG_KEY = 'periodsEtag';

/**
 * Creates `refreshPeriods`. The calls made during a request share one further request, because
 * the response in flight may predate the change that caused them.
 */
export function createPeriodRefresh(
  { database, apiClient }: Pick<CoreServices, 'database' | 'apiClient'>,
  recordsStore: RecordsStore,
): () => Promise<void> {
  const enqueueTask = createTaskQueue();
  let queuedRefresh: Promise<void> | null = null;

  async function syncPeriods(): Promise<void> {
    const etag = await database.read((executor) => readValue(executor, ETAG_KEY, z.string()));
    const response = await fetchIfModified(etag, (headers) =>
      listPeriods({ client: apiClient, headers }),
    );
    const fetchedAt = new Date().toISOString();
    const periods = await database.transaction(async (executor) => {
      if (response) {
        const rows = response.data.map((row) => winningPeriodSchema.parse({ ...row, fetchedAt }));
        await replacePeriods(executor, rows);
        await writeValue(executor, ETAG_KEY, response.etag);
      } else {
        await setPeriodsFetchedAt(executor, fetchedAt);
      }
      return listStoredPeriods(executor);
    });
    recordsStore.setState({ periods, periodRefreshStatus: 'succeeded' });
    if (response) {
      invalidateResults(recordsStore);
    }
  }

  return () => {
    queuedRefresh ??= enqueueTask(() => {
      queuedRefresh = null;
      return syncPeriods().catch(() => recordsStore.setState({ periodRefreshStatus: 'failed' }));
    });
    return queuedRefresh;
  };
}
