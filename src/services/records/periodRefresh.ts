import { isAxiosError } from 'axios';
import { z } from 'zod';

import { listPeriods } from '@/api/generated';
import { readValue, writeValue } from '@/db/keyValueRepository';
import { listStoredPeriods, replacePeriods, setPeriodsFetchedAt } from '@/db/periodRepository';
import { winningPeriodSchema, type WinningPeriod } from '@/domain/period';
import type { CoreServices } from '@/services/coreServices';
import { invalidateResults, type RecordsStore } from '@/stores/recordsStore';

const ETAG_KEY = 'periodsEtag';
const HTTP_NOT_MODIFIED = 304;

interface PeriodResponse {
  periods: WinningPeriod[];
  etag: string | null;
}

/** Returns `null` if the server answers 304 to `etag`. Rejects if the body is malformed. */
async function fetchPeriods(
  client: CoreServices['apiClient'],
  etag: string | null,
  fetchedAt: string,
): Promise<PeriodResponse | null> {
  try {
    const response = await listPeriods({ client, headers: { 'If-None-Match': etag } });
    return {
      periods: response.data.map((period) => winningPeriodSchema.parse({ ...period, fetchedAt })),
      etag: response.headers.etag ?? null,
    };
  } catch (error) {
    if (isAxiosError(error) && error.response?.status === HTTP_NOT_MODIFIED) return null;
    throw error;
  }
}

/** Creates `refreshPeriods`. Concurrent calls share one request. */
export function createPeriodRefresh(
  { database, apiClient }: Pick<CoreServices, 'database' | 'apiClient'>,
  recordsStore: RecordsStore,
): () => Promise<void> {
  let activeRefresh: Promise<void> | null = null;

  async function syncPeriods(): Promise<void> {
    const etag = await database.read((executor) => readValue(executor, ETAG_KEY, z.string()));
    const fetchedAt = new Date().toISOString();
    const response = await fetchPeriods(apiClient, etag, fetchedAt);
    const periods = await database.transaction(async (executor) => {
      if (response) {
        await replacePeriods(executor, response.periods);
        await writeValue(executor, ETAG_KEY, response.etag);
      } else {
        await setPeriodsFetchedAt(executor, fetchedAt);
      }
      return listStoredPeriods(executor);
    });
    recordsStore.setState({ periods, periodRefreshStatus: 'succeeded' });
    if (response) invalidateResults(recordsStore);
  }

  return () => {
    activeRefresh ??= syncPeriods()
      .catch(() => recordsStore.setState({ periodRefreshStatus: 'failed' }))
      .finally(() => {
        activeRefresh = null;
      });
    return activeRefresh;
  };
}
