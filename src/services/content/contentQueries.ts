import type {
  InfiniteData,
  QueryKey,
  UseInfiniteQueryOptions,
  UseQueryOptions,
} from '@tanstack/react-query';
import * as z from 'zod';

import type { ContentSource } from '@/api/contentSources';
import type { VersionedBody } from '@/api/fetchIfModified';
import { revalidateBody } from '@/api/revalidateBody';
import {
  type ContentFilter,
  type ContentItem,
  type ContentPage,
  createPageSchema,
} from '@/domain/content';
import type { CoreServices } from '@/services/coreServices';

import { getContentLanguage } from './contentLanguage';

/** A refetch requests every loaded page, so this bounds the transfer after a launch. */
const MAX_RESTORED_PAGE_COUNT = 5;

type VersionedPage<Item extends ContentItem> = VersionedBody<ContentPage<Item>>;
export type ListData<Item extends ContentItem> = InfiniteData<VersionedPage<Item>>;

function createListCacheSchema(pageSchema: z.ZodType): z.ZodType {
  return z
    .object({
      pages: z.array(z.object({ data: pageSchema, etag: z.string().nullable() })).min(1),
      pageParams: z.array(z.string().nullable()),
    })
    .transform(({ pages, pageParams }) => ({
      pages: pages.slice(0, MAX_RESTORED_PAGE_COUNT),
      pageParams: pageParams.slice(0, MAX_RESTORED_PAGE_COUNT),
    }));
}

/**
 * Query keys exclude the language: a language change invalidates them instead, so that the content
 * in the previous language stays readable offline. Searches are not persisted.
 */
export function getListQueryOptions<Item extends ContentItem>(
  services: CoreServices,
  source: ContentSource<Item>,
  filter: ContentFilter<Item>,
): UseInfiniteQueryOptions<VersionedPage<Item>, Error, ListData<Item>, QueryKey, string | null> {
  const queryKey = [source.topic, 'list', filter];
  const pageSchema = createPageSchema(source.itemSchema);
  return {
    queryKey,
    queryFn: ({ client, pageParam }) => {
      const cached = client.getQueryData<ListData<Item>>(queryKey);
      const cachedPage = cached?.pages[cached.pageParams.indexOf(pageParam)];
      const language = getContentLanguage(services);
      const query = { ...filter, language, cursor: pageParam ?? undefined };
      return revalidateBody(cachedPage, pageSchema, (headers) =>
        source.requestPage({ client: services.apiClient, headers, query }),
      );
    },
    initialPageParam: null,
    getNextPageParam: (lastPage) => lastPage.data.next,
    meta: { cacheSchema: filter.search ? undefined : createListCacheSchema(pageSchema) },
  };
}

export function getItemQueryOptions<Item extends ContentItem>(
  services: CoreServices,
  source: ContentSource<Item>,
  id: string,
): UseQueryOptions<VersionedBody<Item>> {
  const queryKey = [source.topic, 'item', id];
  return {
    queryKey,
    queryFn: ({ client }) => {
      const query = { language: getContentLanguage(services) };
      return revalidateBody(client.getQueryData(queryKey), source.itemSchema, (headers) =>
        source.requestItem({ client: services.apiClient, headers, path: { id }, query }),
      );
    },
    // The next visit starts from the list or the favorite again, which may be newer by then.
    gcTime: 0,
  };
}

/** An edit of `publishedAt` between two page requests can put an item on both pages. */
export function listLoadedItems<Item extends ContentItem>(list?: ListData<Item>): Item[] {
  const items = list?.pages.flatMap((page) => page.data.results) ?? [];
  return [...new Map(items.map((item) => [item.id, item])).values()];
}
