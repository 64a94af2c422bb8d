import type { ContentSource } from '@/api/contentSources';
import type { VersionedBody } from '@/api/fetchIfModified';
import type { ContentItem } from '@/domain/content';
import { getFavoriteKey } from '@/domain/favorite';
import type { ContentServices } from '@/services/contentServices';

import { type ListData, listLoadedItems } from './contentQueries';

interface CachedItem<Item extends ContentItem> {
  body: VersionedBody<Item>;
  fetchedAtMs: number;
}

/**
 * Returns the newest copy of the item among the loaded lists and the favorites' snapshots, unless
 * the server has reported the item as removed.
 */
export function findCachedItem<Item extends ContentItem>(
  { favoritesStore, queryClient }: ContentServices,
  source: ContentSource<Item>,
  id: string,
): CachedItem<Item> | undefined {
  const copies = queryClient
    .getQueriesData<ListData<Item>>({ queryKey: [source.topic, 'list'] })
    .flatMap(([queryKey, list]): CachedItem<Item>[] => {
      const data = listLoadedItems(list).find((item) => item.id === id);
      const fetchedAtMs = queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
      return data ? [{ body: { data, etag: null }, fetchedAtMs }] : [];
    });

  const favoriteKey = getFavoriteKey({ kind: source.favoriteKind, refId: id });
  const snapshot = favoritesStore.getState().entries.get(favoriteKey)?.snapshot;
  if (snapshot?.kind === 'removed') {
    return undefined;
  }
  if (snapshot) {
    copies.push({
      body: { data: source.itemSchema.parse(snapshot.content), etag: snapshot.etag },
      fetchedAtMs: Date.parse(snapshot.fetchedAt),
    });
  }

  return copies.sort((first, second) => second.fetchedAtMs - first.fetchedAtMs)[0];
}
