import * as z from 'zod';

import { isChinese, type Language } from './language';

export const PLACE_CATEGORIES = ['restaurant', 'store', 'mosque', 'halalFood', 'other'] as const;

export type PlaceCategory = (typeof PLACE_CATEGORIES)[number];

/** Parses a server response and its own output. Unknown enum values get a neutral fallback. */
export const placeSchema = z.object({
  id: z.string(),
  name: z.string(),
  chineseName: z.string(),
  category: z.enum(PLACE_CATEGORIES).catch('other'),
  lat: z.number(),
  lng: z.number(),
  address: z.string(),
  chineseAddress: z.string(),
  halalCertification: z.enum(['none', 'muslimRestaurant', 'muslimFriendly']).catch('none'),
  source: z.string(),
});

export type Place = z.infer<typeof placeSchema>;

/** The Chinese name leads for readers of Chinese. `secondaryName` may be empty. */
export function getPlaceNames(
  { name, chineseName }: Place,
  language: Language,
): { primaryName: string; secondaryName: string } {
  return chineseName && isChinese(language)
    ? { primaryName: chineseName, secondaryName: name }
    : { primaryName: name, secondaryName: chineseName };
}

/** Whether the app must state the kind of certification, or that none is known. */
export function hasHalalClaim({ category, halalCertification }: Place): boolean {
  return category === 'halalFood' || halalCertification !== 'none';
}

/** Returns the URL that shows `place` in the phone's own maps app. */
export function buildMapsAppUrl({ name, lat, lng }: Place, platform: string): string {
  // In a geo URI, parentheses delimit the label.
  const label = encodeURIComponent(name.replace(/[()]/g, ''));
  return platform === 'ios'
    ? `https://maps.apple.com/?ll=${lat},${lng}&q=${label}`
    : `geo:${lat},${lng}?q=${lat},${lng}(${label})`;
}
