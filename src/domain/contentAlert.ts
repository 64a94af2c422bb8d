import * as z from 'zod';

import type { ContentItem, ContentPage } from './content';
import { getTaiwanHour } from './taiwanTime';
import { timestampSchema } from './timestamp';

const NIGHT_START_HOUR = 22;
const NIGHT_END_HOUR = 8;
const MAX_KNOWN_ID_COUNT = 200;

/** What existed at the previous poll of a list's first page. */
export const alertBaselineSchema = z.object({
  knownIds: z.array(z.string()),
  /** `publishedAt` of the page's last item, or `null` when no page followed. */
  pageEndPublishedAt: timestampSchema.nullable(),
});

type AlertBaseline = z.infer<typeof alertBaselineSchema>;

export function isNightInTaiwan(instant: Date): boolean {
  const hour = getTaiwanHour(instant);
  return hour >= NIGHT_START_HOUR || hour < NIGHT_END_HOUR;
}

/**
 * Compares by id, because an imported article keeps its source's earlier date. An item that moved
 * up from the second page, after others expired, has an unknown id but is not new.
 */
export function findNewItems(
  firstPage: ContentPage<ContentItem>,
  { knownIds, pageEndPublishedAt }: AlertBaseline,
): ContentItem[] {
  return firstPage.results.filter(
    ({ id, publishedAt }) =>
      !knownIds.includes(id) &&
      (pageEndPublishedAt === null || Date.parse(publishedAt) > Date.parse(pageEndPublishedAt)),
  );
}

export function createAlertBaseline(
  { results, next }: ContentPage<ContentItem>,
  previousBaseline: AlertBaseline | null,
): AlertBaseline {
  const ids = new Set([...results.map(({ id }) => id), ...(previousBaseline?.knownIds ?? [])]);
  const lastItem = results.at(-1);
  return {
    knownIds: [...ids].slice(0, MAX_KNOWN_ID_COUNT),
    pageEndPublishedAt: next && lastItem ? lastItem.publishedAt : null,
  };
}
