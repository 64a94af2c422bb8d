import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/context/ServicesContext';
import type { FavoriteKind } from '@/domain/favorite';
import { type FavoriteEntry, listFavoriteRows, sortNewestFirst } from '@/domain/favoriteEntry';
import {
  FAVORITE_SNAPSHOTS_QUERY_KEY,
  refreshFavoriteSnapshots,
} from '@/services/content/favoriteSnapshots';
import type { FavoritesState } from '@/stores/favoritesStore';

import { useIsOffline } from './useIsOffline';

interface FavoriteListState {
  rows: (FavoriteKind | FavoriteEntry)[];
  loadStatus: FavoritesState['loadStatus'];
  isOffline: boolean;
  /** When the oldest snapshot was fetched. */
  fetchedAt: string | null;
  refreshSnapshots(): Promise<unknown>;
}

/** Returns the stored favorites at once, and revalidates their content on mount. */
export function useFavoriteList(): FavoriteListState {
  const services = useServices();
  const { favoritesStore } = services;
  const isDeviceOffline = useIsOffline();
  const { entries, loadStatus } = useStore(favoritesStore);
  const rows = useMemo(() => listFavoriteRows([...entries.values()]), [entries]);
  const { isError, refetch } = useQuery({
    queryKey: FAVORITE_SNAPSHOTS_QUERY_KEY,
    queryFn: async ({ signal }) => {
      const currentEntries = [...favoritesStore.getState().entries.values()];
      await refreshFavoriteSnapshots(services, sortNewestFirst(currentEntries), signal);
      return null;
    },
    enabled: loadStatus === 'succeeded',
    staleTime: 0,
  });
  const [fetchedAt = null] = [...entries.values()]
    .flatMap(({ snapshot }) => snapshot?.fetchedAt ?? [])
    .sort();

  return {
    rows,
    loadStatus,
    isOffline: entries.size > 0 && (isDeviceOffline || isError),
    fetchedAt,
    refreshSnapshots: () => refetch(),
  };
}
