import * as z from 'zod';

import { countDaysBetween } from './taiwanTime';
import { timestampSchema } from './timestamp';
import { translatedTextSchema } from './translatedText';

export const DEAL_CATEGORIES = ['convenienceStore', 'restaurant', 'drink', 'other'] as const;

export type DealCategory = (typeof DEAL_CATEGORIES)[number];

const offerSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('buyGet'), buyQuantity: z.int(), freeQuantity: z.int() }),
  z.object({ type: z.enum(['percentOff', 'secondItemPercentOff']), percentOff: z.int() }),
]);

/** Parses a server response and its own output. Unknown enum values get a neutral fallback. */
export const dealSchema = z.object({
  id: z.string(),
  title: translatedTextSchema,
  terms: translatedTextSchema,
  merchant: z.string(),
  merchantChineseName: z.string(),
  category: z.enum(DEAL_CATEGORIES).catch('other'),
  kind: z.enum(['bogo', 'discount', 'other']).catch('other'),
  offer: offerSchema.nullable().catch(null),
  /** ISO weekdays, 1 (Monday) to 7. Empty means every day. */
  weekdays: z.array(z.int().min(1).max(7)),
  imageUrl: z.string(),
  thumbnailUrl: z.string(),
  validFrom: z.iso.date(),
  validTo: z.iso.date(),
  publishedAt: timestampSchema,
});

export type Deal = z.infer<typeof dealSchema>;

export type DealStatus = 'upcoming' | 'active' | 'endsTomorrow' | 'endsToday' | 'expired';

/** `today` is the date in Taiwan. `validFrom` and `validTo` are both inclusive. */
export function getDealStatus({ validFrom, validTo }: Deal, today: string): DealStatus {
  if (today > validTo) {
    return 'expired';
  }
  if (today < validFrom) {
    return 'upcoming';
  }
  if (today === validTo) {
    return 'endsToday';
  }
  return countDaysBetween(today, validTo) === 1 ? 'endsTomorrow' : 'active';
}

export function listDealSearchFields(deal: Deal): string[] {
  const { title, terms, merchant, merchantChineseName } = deal;
  return [...Object.values(title), ...Object.values(terms), merchant, merchantChineseName];
}

function splitIntoConsecutiveRuns(numbers: number[]): number[][] {
  const startIndexes = numbers.flatMap((value, index) =>
    numbers[index - 1] === value - 1 ? [] : index,
  );
  return startIndexes.map((startIndex, runIndex) =>
    numbers.slice(startIndex, startIndexes[runIndex + 1]),
  );
}

/** Formats ascending `weekdays` as "Mon–Thu, Sun": three or more consecutive days are a range. */
export function formatWeekdays(
  weekdays: number[],
  formatWeekday: (isoWeekday: number) => string,
): string {
  return splitIntoConsecutiveRuns(weekdays)
    .map((run) => run.map(formatWeekday))
    .flatMap((names) => (names.length >= 3 ? `${names[0]}–${names.at(-1)}` : names))
    .join(', ');
}
