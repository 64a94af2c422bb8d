import type { AxiosResponse } from 'axios';
import type { ZodType } from 'zod';

import type { ContentFilter, ContentItem, ContentTopic } from '@/domain/content';
import { type Deal, dealSchema, getDealStatus, listDealSearchFields } from '@/domain/deal';
import type { FavoriteKind } from '@/domain/favorite';
import type { FavoriteContent } from '@/domain/favoriteEntry';
import type { Language } from '@/domain/language';
import { listNewsSearchFields, type NewsItem, newsItemSchema } from '@/domain/newsItem';

import type { ApiClient } from './apiClient';
import { getDeal, getNewsItem, listDeals, listNews } from './generated';

interface ContentRequest {
  client: ApiClient;
  headers: Record<string, string>;
  query: { language: Language };
}

type PageRequest<Item extends ContentItem> = ContentRequest & {
  query: ContentFilter<Item> & { cursor?: string };
};

export type ItemRequest = ContentRequest & { path: { id: string } };

/** What differs between deals and news, which share paging, caching and alerts. */
export interface ContentSource<Item extends ContentItem> {
  topic: ContentTopic;
  favoriteKind: FavoriteKind;
  itemSchema: ZodType<Item>;
  toFavoriteContent(item: Item): FavoriteContent;
  requestPage(request: PageRequest<Item>): Promise<AxiosResponse<unknown>>;
  requestItem(request: ItemRequest): Promise<AxiosResponse<unknown>>;
  listSearchFields(item: Item): string[];
  /** Whether a cached item still belongs in the list on `today`, the date in Taiwan. */
  isListed(item: Item, today: string): boolean;
}

export const dealSource: ContentSource<Deal> = {
  topic: 'deals',
  favoriteKind: 'deal',
  itemSchema: dealSchema,
  toFavoriteContent: (content) => ({ kind: 'deal', content }),
  requestPage: (request) => listDeals(request),
  requestItem: (request) => getDeal(request),
  listSearchFields: listDealSearchFields,
  isListed: (deal, today) => getDealStatus(deal, today) !== 'expired',
};

export const newsSource: ContentSource<NewsItem> = {
  topic: 'news',
  favoriteKind: 'news',
  itemSchema: newsItemSchema,
  toFavoriteContent: (content) => ({ kind: 'news', content }),
  requestPage: (request) => listNews(request),
  requestItem: (request) => getNewsItem(request),
  listSearchFields: listNewsSearchFields,
  isListed: () => true,
};
