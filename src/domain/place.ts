import { z } from 'zod';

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
