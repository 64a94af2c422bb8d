import { createStore, type StoreApi } from 'zustand';

import type { Database, Executor } from '@/db/database';
import { deleteFavorite, listFavorites, upsertFavorite } from '@/db/favoriteRepository';
import { readFavoriteSnapshots, upsertFavoriteSnapshot } from '@/db/favoriteSnapshotRepository';
import { type FavoriteReference, getFavoriteKey } from '@/domain/favorite';
import type { FavoriteEntry, FavoriteSnapshot } from '@/domain/favoriteEntry';

import type { RevisionAccess } from './revisionStore';

export interface FavoritesState {
  /** By favorite key. */
  entries: ReadonlyMap<string, FavoriteEntry>;
  loadStatus: 'pending' | 'succeeded' | 'failed';
}

/** Each write commits before it is published, so a failed one leaves `favoritesStore` unchanged. */
export interface FavoritesAccess {
  favoritesStore: StoreApi<FavoritesState>;
  loadFavorites(): Promise<void>;
  saveFavorite(entry: FavoriteEntry): Promise<void>;
  removeFavorite(reference: FavoriteReference): Promise<void>;
  /** Ignores favorites that were removed while their content was being fetched. */
  saveFavoriteSnapshots(snapshots: ReadonlyMap<FavoriteReference, FavoriteSnapshot>): Promise<void>;
}

async function readEntries(executor: Executor): Promise<Map<string, FavoriteEntry>> {
  const favorites = await listFavorites(executor);
  const snapshotsByKey = await readFavoriteSnapshots(executor);
  return new Map(
    favorites.map((favorite) => {
      const key = getFavoriteKey(favorite);
      return [key, { favorite, snapshot: snapshotsByKey.get(key) ?? null }];
    }),
  );
}

/** The store is empty until `loadFavorites` resolves, which the first render does not wait for. */
export function createFavoritesStore(
  database: Database,
  writeRecords: RevisionAccess['writeRecords'],
): FavoritesAccess {
  const favoritesStore = createStore<FavoritesState>(() => ({
    entries: new Map(),
    loadStatus: 'pending',
  }));

  function updateEntries(mutateCopy: (entries: Map<string, FavoriteEntry>) => void): void {
    const entries = new Map(favoritesStore.getState().entries);
    mutateCopy(entries);
    favoritesStore.setState({ entries });
  }

  return {
    favoritesStore,
    async loadFavorites() {
      try {
        const entries = await database.read(readEntries);
        favoritesStore.setState({ entries, loadStatus: 'succeeded' });
      } catch (error) {
        favoritesStore.setState({ loadStatus: 'failed' });
        throw error;
      }
    },
    async saveFavorite({ favorite, snapshot }) {
      const key = getFavoriteKey(favorite);
      const storedFavorite = await writeRecords(async (executor) => {
        const row = await upsertFavorite(executor, favorite);
        if (snapshot) {
          await upsertFavoriteSnapshot(executor, favorite, snapshot);
        }
        return row;
      });
      updateEntries((entries) => entries.set(key, { favorite: storedFavorite, snapshot }));
    },
    async removeFavorite(reference) {
      await writeRecords((executor) => deleteFavorite(executor, reference));
      updateEntries((entries) => entries.delete(getFavoriteKey(reference)));
    },
    async saveFavoriteSnapshots(snapshots) {
      await database.transaction(async (executor) => {
        for (const [reference, snapshot] of snapshots) {
          await upsertFavoriteSnapshot(executor, reference, snapshot);
        }
      });
      updateEntries((entries) => {
        for (const [reference, snapshot] of snapshots) {
          const key = getFavoriteKey(reference);
          const entry = entries.get(key);
          if (entry) {
            entries.set(key, { ...entry, snapshot });
          }
        }
      });
    },
  };
}
