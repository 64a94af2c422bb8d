import { useQuery } from '@tanstack/react-query';

import type { ContentSource } from '@/api/contentSources';
import { isNotFoundError } from '@/api/notFoundError';
import { useServices } from '@/context/ServicesContext';
import type { ContentItem } from '@/domain/content';
import { findCachedItem } from '@/services/content/cachedItem';
import { getItemQueryOptions } from '@/services/content/contentQueries';

import { useIsOffline } from './useIsOffline';

interface ContentItemState<Item extends ContentItem> {
  item: Item | undefined;
  /** Why `item` is undefined, when it is. */
  missingCause: 'loading' | 'failed' | 'removed';
  /** When `item` was fetched, if it cannot be refreshed now. */
  offlineFetchedAt: string | null;
  refreshItem(): Promise<unknown>;
}

/** Starts from the copy in a list or a favorite, so an item opens at once, and offline. */
export function useContentItem<Item extends ContentItem>(
  source: ContentSource<Item>,
  id: string,
): ContentItemState<Item> {
  const services = useServices();
  const isOffline = useIsOffline();
  const { data, dataUpdatedAt, error, refetch } = useQuery({
    ...getItemQueryOptions(services, source, id),
    initialData: () => findCachedItem(services, source, id)?.body,
    initialDataUpdatedAt: () => findCachedItem(services, source, id)?.fetchedAtMs,
  });
  const refreshItem = (): Promise<unknown> => refetch();

  if (isNotFoundError(error)) {
    return { item: undefined, missingCause: 'removed', offlineFetchedAt: null, refreshItem };
  }
  return {
    item: data?.data,
    missingCause: error ? 'failed' : 'loading',
    offlineFetchedAt: data && (isOffline || error) ? new Date(dataUpdatedAt).toISOString() : null,
    refreshItem,
  };
}
