import { and, eq, notInArray, sql } from 'drizzle-orm';

import { type FavoriteReference, getFavoriteKey } from '@/domain/favorite';
import { type FavoriteSnapshot, favoriteSnapshotSchema } from '@/domain/favoriteEntry';

import type { Executor } from './database';
import { favorites } from './schema/favorites';
import { favoriteSnapshots } from './schema/favoriteSnapshots';
import { parseStoredJson } from './storedJson';

/** Returns the snapshots by favorite key. A corrupt snapshot is `null`. */
export async function readFavoriteSnapshots(
  executor: Executor,
): Promise<Map<string, FavoriteSnapshot | null>> {
  const rows = await executor.select().from(favoriteSnapshots);
  return new Map(
    rows.map((row) => [row.favoriteKey, parseStoredJson(row.json, favoriteSnapshotSchema)]),
  );
}

/** Does nothing when the favorite was removed while its content was being fetched. */
export async function upsertFavoriteSnapshot(
  executor: Executor,
  reference: FavoriteReference,
  snapshot: FavoriteSnapshot,
): Promise<void> {
  const [favorite] = await executor
    .select({ id: favorites.id })
    .from(favorites)
    .where(and(eq(favorites.kind, reference.kind), eq(favorites.refId, reference.refId)));
  if (!favorite) {
    return;
  }
  const json = JSON.stringify(snapshot);
  await executor
    .insert(favoriteSnapshots)
    .values({ favoriteKey: getFavoriteKey(reference), json })
    .onConflictDoUpdate({ target: favoriteSnapshots.favoriteKey, set: { json } });
}

export async function deleteOrphanedSnapshots(executor: Executor): Promise<void> {
  const favoriteKeys = executor
    .select({ key: sql`${favorites.kind} || ':' || ${favorites.refId}` })
    .from(favorites);
  await executor
    .delete(favoriteSnapshots)
    .where(notInArray(favoriteSnapshots.favoriteKey, favoriteKeys));
}
