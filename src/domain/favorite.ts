import * as z from 'zod';

import { timestampSchema } from './timestamp';

export const FAVORITE_KINDS = ['deal', 'news', 'place'] as const;

export type FavoriteKind = (typeof FAVORITE_KINDS)[number];

export const favoriteSchema = z.object({
  id: z.uuid(),
  kind: z.enum(FAVORITE_KINDS),
  refId: z.string().min(1),
  snapshotTitle: z.string(),
  savedAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type Favorite = z.infer<typeof favoriteSchema>;

/** Identifies the server content that a favorite points to. */
export type FavoriteReference = Pick<Favorite, 'kind' | 'refId'>;

/** Returns the natural key, which is equal on every device that saved the same content. */
export function getFavoriteKey({ kind, refId }: FavoriteReference): string {
  return `${kind}:${refId}`;
}
