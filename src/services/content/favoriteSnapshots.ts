import type { AxiosResponse } from 'axios';

import { dealSource, type ItemRequest, newsSource } from '@/api/contentSources';
import { fetchIfModified } from '@/api/fetchIfModified';
import { getPlace } from '@/api/generated';
import { isNotFoundError } from '@/api/notFoundError';
import { splitIntoBatches } from '@/db/batches';
import type { Favorite, FavoriteKind } from '@/domain/favorite';
import {
  type FavoriteEntry,
  type FavoriteSnapshot,
  favoriteSnapshotSchema,
} from '@/domain/favoriteEntry';
import type { CoreServices } from '@/services/coreServices';
import type { FavoritesAccess } from '@/stores/favoritesStore';

import { getContentLanguage } from './contentLanguage';

export const FAVORITE_SNAPSHOTS_QUERY_KEY = ['favoriteSnapshots'];

const CONCURRENT_REQUEST_COUNT = 5;

const REQUEST_BY_KIND: Record<
  FavoriteKind,
  (request: ItemRequest) => Promise<AxiosResponse<unknown>>
> = {
  deal: dealSource.requestItem,
  news: newsSource.requestItem,
  place: ({ client, headers, path }) => getPlace({ client, headers, path }),
};

async function fetchSnapshot(
  services: CoreServices,
  { favorite: { kind, refId }, snapshot }: FavoriteEntry,
): Promise<FavoriteSnapshot> {
  const fetchedAt = new Date().toISOString();
  const query = { language: getContentLanguage(services) };
  try {
    const response = await fetchIfModified(snapshot?.etag ?? null, (headers) =>
      REQUEST_BY_KIND[kind]({ client: services.apiClient, headers, path: { id: refId }, query }),
    );
    const fields = response ? { kind, content: response.data, etag: response.etag } : snapshot;
    return favoriteSnapshotSchema.parse({ ...fields, fetchedAt });
  } catch (error) {
    if (isNotFoundError(error)) {
      return { kind: 'removed', etag: null, fetchedAt };
    }
    throw error;
  }
}

/**
 * Looks up each of `entries` by id and stores the result. Rejects if any lookup failed; those
 * entries keep their snapshots. A batch without one success ends the run. Once `signal` is aborted,
 * nothing more is requested or stored.
 */
export async function refreshFavoriteSnapshots(
  services: CoreServices & FavoritesAccess,
  entries: FavoriteEntry[],
  signal?: AbortSignal,
): Promise<void> {
  const errors: unknown[] = [];
  for (const batch of splitIntoBatches(entries, CONCURRENT_REQUEST_COUNT)) {
    const snapshots = new Map<Favorite, FavoriteSnapshot>();
    await Promise.all(
      batch.map((entry) =>
        fetchSnapshot(services, entry).then(
          (snapshot) => snapshots.set(entry.favorite, snapshot),
          (error) => errors.push(error),
        ),
      ),
    );
    if (snapshots.size === 0 || signal?.aborted) {
      break;
    }
    await services.saveFavoriteSnapshots(snapshots);
  }
  if (errors.length > 0) {
    throw errors[0];
  }
}

/** Makes restored favorites available offline. Never rejects: it runs again on reconnection. */
export async function fetchMissingSnapshots(
  services: CoreServices & FavoritesAccess,
): Promise<void> {
  const { entries } = services.favoritesStore.getState();
  const incompleteEntries = [...entries.values()].filter(({ snapshot }) => snapshot === null);
  await refreshFavoriteSnapshots(services, incompleteEntries).catch(() => undefined);
}
