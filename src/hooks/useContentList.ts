import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { ContentSource } from '@/api/contentSources';
import { useServices } from '@/context/ServicesContext';
import {
  type ContentFilter,
  type ContentItem,
  matchesSearch,
  mergeMatches,
} from '@/domain/content';
import { getListQueryOptions, listLoadedItems } from '@/services/content/contentQueries';

import { useIsOffline } from './useIsOffline';

type EmptyCause = 'loading' | 'failed' | 'noMatch';
type NextPageStatus = 'none' | 'available' | 'loading' | 'failed';

export interface ContentListState<Item extends ContentItem> {
  items: Item[];
  /** Why `items` is empty, when it is. */
  emptyCause: EmptyCause;
  /** When `items` were fetched, if they cannot be refreshed now. */
  offlineFetchedAt: string | null;
  nextPageStatus: NextPageStatus;
  refreshItems(): Promise<unknown>;
  loadNextPage(): void;
}

function getEmptyCause({ data, isError }: UseInfiniteQueryResult): EmptyCause {
  if (data) {
    return 'noMatch';
  }
  return isError ? 'failed' : 'loading';
}

function getNextPageStatus(query: UseInfiniteQueryResult): NextPageStatus {
  if (!query.hasNextPage) {
    return 'none';
  }
  if (query.isFetching) {
    return 'loading';
  }
  return query.isError ? 'failed' : 'available';
}

/**
 * Filters the unfiltered list on the device, which is immediate and works offline. The server is
 * asked to filter only when that list has pages that are not loaded.
 */
export function useContentList<Item extends ContentItem>(
  source: ContentSource<Item>,
  { category, search }: ContentFilter<Item>,
  today: string,
): ContentListState<Item> {
  const services = useServices();
  const isOffline = useIsOffline();
  const unfiltered = useInfiniteQuery(getListQueryOptions(services, source, {}));
  const serverFilter = unfiltered.hasNextPage ? { category, search } : {};
  const query = useInfiniteQuery(getListQueryOptions(services, source, serverFilter));
  const isServerResultNewer = query.dataUpdatedAt > unfiltered.dataUpdatedAt;

  const items = useMemo(() => {
    const isMatch = (item: Item): boolean =>
      (!category || item.category === category) &&
      (!search || matchesSearch(source.listSearchFields(item), search));
    const serverItems = listLoadedItems(query.data);
    const matches = isServerResultNewer
      ? serverItems
      : mergeMatches(listLoadedItems(unfiltered.data), serverItems, isMatch);
    return matches.filter((item) => source.isListed(item, today));
  }, [category, isServerResultNewer, query.data, search, source, today, unfiltered.data]);

  const hasResult = query.data !== undefined || items.length > 0;
  const fetchedAt = new Date(Math.max(query.dataUpdatedAt, unfiltered.dataUpdatedAt));

  return {
    items,
    emptyCause: getEmptyCause(query),
    offlineFetchedAt: hasResult && (isOffline || query.isError) ? fetchedAt.toISOString() : null,
    nextPageStatus: getNextPageStatus(query),
    refreshItems: () => query.refetch(),
    // Cancelling a running refetch would keep its outdated pages.
    loadNextPage: () => void query.fetchNextPage({ cancelRefetch: false }),
  };
}
