import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { ContentSource } from '@/api/contentSources';
import { useServices } from '@/context/ServicesContext';
import { type ContentFilter, type ContentItem, matchesSearch } from '@/domain/content';
import { getListQueryOptions, listLoadedItems } from '@/services/content/contentQueries';

import { useIsOffline } from './useIsOffline';

export interface ContentListState<Item extends ContentItem> {
  items: Item[];
  /** Why `items` is empty, when it is. */
  emptyCause: 'loading' | 'failed' | 'noMatch';
  /** When `items` were fetched, if they cannot be refreshed now. */
  offlineFetchedAt: string | null;
  nextPageStatus: 'none' | 'available' | 'loading' | 'failed';
  refreshItems(): Promise<unknown>;
  loadNextPage(): void;
}

/**
 * Returns the server's result for `filter`. While that is missing, or failed and is outdated, the
 * cached unfiltered list is filtered on the device instead.
 */
export function useContentList<Item extends ContentItem>(
  source: ContentSource<Item>,
  { category, search }: ContentFilter<Item>,
  today: string,
): ContentListState<Item> {
  const services = useServices();
  const isOffline = useIsOffline();
  const unfiltered = useInfiniteQuery(getListQueryOptions(services, source, {}));
  const filtered = useInfiniteQuery(getListQueryOptions(services, source, { category, search }));

  const isSuperseded =
    filtered.isError &&
    !unfiltered.hasNextPage &&
    unfiltered.dataUpdatedAt > filtered.dataUpdatedAt;
  const isFilteredLocally = !filtered.data || isSuperseded;
  const { data, dataUpdatedAt } = isFilteredLocally ? unfiltered : filtered;

  const items = useMemo(() => {
    const listedItems = listLoadedItems(data).filter((item) => source.isListed(item, today));
    if (!isFilteredLocally) {
      return listedItems;
    }
    return listedItems
      .filter((item) => !category || item.category === category)
      .filter((item) => !search || matchesSearch(source.listSearchFields(item), search));
  }, [category, data, isFilteredLocally, search, source, today]);

  function getEmptyCause(): ContentListState<Item>['emptyCause'] {
    if (filtered.isPending) {
      return 'loading';
    }
    return data ? 'noMatch' : 'failed';
  }

  function getNextPageStatus(): ContentListState<Item>['nextPageStatus'] {
    if (isFilteredLocally || !filtered.hasNextPage) {
      return 'none';
    }
    if (filtered.isFetching) {
      return 'loading';
    }
    return filtered.isError ? 'failed' : 'available';
  }

  return {
    items,
    emptyCause: getEmptyCause(),
    offlineFetchedAt:
      data && (isOffline || filtered.isError) ? new Date(dataUpdatedAt).toISOString() : null,
    nextPageStatus: getNextPageStatus(),
    refreshItems: () => filtered.refetch(),
    // Cancelling a running refetch would keep its outdated pages.
    loadNextPage: () => void filtered.fetchNextPage({ cancelRefetch: false }),
  };
}
