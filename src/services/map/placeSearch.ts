import * as z from 'zod';

import { getPlace, listPlaces } from '@/api/generated';
import type { Database } from '@/db/database';
import { readValue, writeValue } from '@/db/keyValueRepository';
import { getDistanceMeters } from '@/domain/distance';
import { getFavoriteKey } from '@/domain/favorite';
import { type Place, type PlaceCategory, placeSchema } from '@/domain/place';
import { formatBoundingBox, MAX_PLACE_COUNT, type SearchArea } from '@/domain/searchArea';
import type { CoreServices } from '@/services/coreServices';
import type { FavoritesAccess } from '@/stores/favoritesStore';

const storedResultsSchema = z.object({ places: z.array(placeSchema), fetchedAt: z.iso.datetime() });

type StoredResults = z.infer<typeof storedResultsSchema>;

export interface PlaceResults extends StoredResults {
  /** The request failed, and these are the results of an earlier search, in any area. */
  isFromCache: boolean;
}

function getStorageKey(category: PlaceCategory | null): string {
  return `lastPlaces.${category ?? 'all'}`;
}

/** Returns the newest stored search that has places of `category`. */
async function readLastResults(
  database: Database,
  category: PlaceCategory | null,
): Promise<StoredResults | undefined> {
  const entries = await Promise.all(
    [...new Set([category, null])].map((entryCategory) =>
      database.read((executor) =>
        readValue(executor, getStorageKey(entryCategory), storedResultsSchema),
      ),
    ),
  );
  return entries
    .filter((entry) => entry !== null)
    .map(({ places, fetchedAt }) => ({
      places: places.filter((place) => !category || place.category === category),
      fetchedAt,
    }))
    .sort((first, second) => second.fetchedAt.localeCompare(first.fetchedAt))
    .find(({ places }) => places.length > 0);
}

/** Stores the places in id order, because the server's order would reveal the search center. */
function writeLastResults(
  database: Database,
  category: PlaceCategory | null,
  results: StoredResults,
): Promise<void> {
  const places = [...results.places].sort((first, second) => (first.id < second.id ? -1 : 1));
  return database.transaction((executor) =>
    writeValue(executor, getStorageKey(category), { ...results, places }),
  );
}

/** Returns the places in `area`. If the request fails, returns the last results or rejects. */
export async function searchPlaces(
  { apiClient, database }: CoreServices,
  area: SearchArea,
  category: PlaceCategory | null,
): Promise<PlaceResults> {
  try {
    const { data } = await listPlaces({
      client: apiClient,
      query: {
        bbox: formatBoundingBox(area),
        limit: MAX_PLACE_COUNT,
        category: category ?? undefined,
      },
    });
    const places = data
      .map((place) => placeSchema.parse(place))
      .filter((place) => getDistanceMeters(area.center, place) <= area.radiusMeters);
    const results = { places, fetchedAt: new Date().toISOString() };
    if (places.length > 0) {
      writeLastResults(database, category, results).catch(console.warn);
    }
    return { ...results, isFromCache: false };
  } catch (error) {
    const lastResults = await readLastResults(database, category);
    if (!lastResults) {
      throw error;
    }
    return { ...lastResults, isFromCache: true };
  }
}

/** Returns a favorite place from its snapshot, or from the server when it has none. */
export async function loadSavedPlace(
  { apiClient, favoritesStore }: CoreServices & FavoritesAccess,
  placeId: string,
): Promise<Place> {
  const key = getFavoriteKey({ kind: 'place', refId: placeId });
  const snapshot = favoritesStore.getState().entries.get(key)?.snapshot;
  if (snapshot?.kind === 'place') {
    return snapshot.content;
  }
  const { data } = await getPlace({ client: apiClient, path: { id: placeId } });
  return placeSchema.parse(data);
}
