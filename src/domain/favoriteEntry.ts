import * as z from 'zod';

import { dealSchema } from './deal';
import { type Favorite, FAVORITE_KINDS, type FavoriteKind } from './favorite';
import type { Language } from './language';
import { newsItemSchema } from './newsItem';
import { getPlaceNames, placeSchema } from './place';
import { timestampSchema } from './timestamp';
import { selectTranslation, type Translation } from './translatedText';

const favoriteContentSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('deal'), content: dealSchema }),
  z.object({ kind: z.literal('news'), content: newsItemSchema }),
  z.object({ kind: z.literal('place'), content: placeSchema }),
]);

export type FavoriteContent = z.infer<typeof favoriteContentSchema>;

/** The last known server state of a favorite's content. `removed` records the server's 404. */
export const favoriteSnapshotSchema = favoriteContentSchema
  .or(z.object({ kind: z.literal('removed') }))
  .and(z.object({ etag: z.string().nullable(), fetchedAt: timestampSchema }));

export type FavoriteSnapshot = z.infer<typeof favoriteSnapshotSchema>;

export interface FavoriteEntry {
  favorite: Favorite;
  /** Backups exclude snapshots, so this is `null` from a restore until the content is fetched. */
  snapshot: FavoriteSnapshot | null;
}

export function sortNewestFirst(entries: FavoriteEntry[]): FavoriteEntry[] {
  return [...entries].sort(
    (first, second) => Date.parse(second.favorite.savedAt) - Date.parse(first.favorite.savedAt),
  );
}

/** Returns each non-empty section's kind followed by its entries, the most recently saved first. */
export function listFavoriteRows(entries: FavoriteEntry[]): (FavoriteKind | FavoriteEntry)[] {
  return FAVORITE_KINDS.flatMap((kind) => {
    const sectionEntries = sortNewestFirst(
      entries.filter(({ favorite }) => favorite.kind === kind),
    );
    return sectionEntries.length > 0 ? [kind, ...sectionEntries] : [];
  });
}

export function getContentTitle(
  { kind, content }: FavoriteContent,
  language: Language,
): Translation {
  return kind === 'place'
    ? { text: getPlaceNames(content, language).primaryName, language: undefined }
    : selectTranslation(content.title, language);
}

/** Returns the content's current title, or `snapshotTitle` when the content is not available. */
export function getFavoriteTitle(
  { favorite, snapshot }: FavoriteEntry,
  language: Language,
): Translation {
  return snapshot && snapshot.kind !== 'removed'
    ? getContentTitle(snapshot, language)
    : { text: favorite.snapshotTitle, language: undefined };
}
