import * as z from 'zod';

import type { Deal } from './deal';
import { foldText } from './foldText';
import type { NewsItem } from './newsItem';

export const CONTENT_TOPICS = ['deals', 'news'] as const;

export type ContentTopic = (typeof CONTENT_TOPICS)[number];

export type ContentItem = Deal | NewsItem;

export interface ContentPage<Item extends ContentItem> {
  /** Ordered by `publishedAt`, newest first. */
  results: Item[];
  /** The cursor of the following page. */
  next: string | null;
}

export interface ContentFilter<Item extends ContentItem> {
  category?: Item['category'];
  search?: string;
}

export function createPageSchema<Item extends ContentItem>(
  itemSchema: z.ZodType<Item>,
): z.ZodType<ContentPage<Item>> {
  return z.object({ results: z.array(itemSchema), next: z.string().nullable() });
}

function foldContentText(text: string): string {
  return foldText(text).replace(/đ/g, 'd');
}

/** The server's rule, for cached items: every word occurs, ignoring case, width and accents. */
export function matchesSearch(fields: string[], search: string): boolean {
  const foldedFields = foldContentText(fields.join('\n'));
  return foldContentText(search)
    .split(/\s+/)
    .every((word) => foldedFields.includes(word));
}

/**
 * Updates `olderMatches` from `newerItems`, the first pages of the unfiltered list. Those decide
 * what exists in the time range that they cover; earlier matches are kept.
 */
export function mergeMatches<Item extends ContentItem>(
  newerItems: Item[],
  olderMatches: Item[],
  isMatch: (item: Item) => boolean,
): Item[] {
  const newerIds = new Set(newerItems.map(({ id }) => id));
  const rangeStartMs = Math.min(...newerItems.map(({ publishedAt }) => Date.parse(publishedAt)));
  const earlierMatches = olderMatches.filter(
    ({ id, publishedAt }) => !newerIds.has(id) && Date.parse(publishedAt) <= rangeStartMs,
  );
  return [...newerItems.filter(isMatch), ...earlierMatches];
}
