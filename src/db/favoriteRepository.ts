import { and, eq } from 'drizzle-orm';

import { type Favorite, type FavoriteReference, getFavoriteKey } from '@/domain/favorite';
import { getNextTimestamp } from '@/domain/timestamp';

import { splitIntoBatches } from './batches';
import type { Executor } from './database';
import { deleteOrphanedSnapshots } from './favoriteSnapshotRepository';
import { favorites } from './schema/favorites';
import { supersedeTombstones, upsertTombstone } from './tombstoneRepository';

export async function listFavorites(executor: Executor): Promise<Favorite[]> {
  return executor.select().from(favorites);
}

/** Returns the stored record, whose `updatedAt` is later than any deletion of the same key. */
export async function upsertFavorite(executor: Executor, favorite: Favorite): Promise<Favorite> {
  const updatedAt = await supersedeTombstones(executor, 'favorite', [getFavoriteKey(favorite)]);
  const row = { ...favorite, updatedAt };
  await executor
    .insert(favorites)
    .values(row)
    .onConflictDoUpdate({ target: [favorites.kind, favorites.refId], set: row });
  return row;
}

/** Replaces the favorite and its snapshot with a tombstone. */
export async function deleteFavorite(
  executor: Executor,
  { kind, refId }: FavoriteReference,
): Promise<void> {
  const [favorite] = await executor
    .delete(favorites)
    .where(and(eq(favorites.kind, kind), eq(favorites.refId, refId)))
    .returning();
  if (!favorite) {
    return;
  }
  await upsertTombstone(executor, {
    kind: 'favorite',
    id: favorite.id,
    naturalKey: getFavoriteKey(favorite),
    deletedAt: getNextTimestamp(new Date(), [favorite.updatedAt]),
  });
  await deleteOrphanedSnapshots(executor);
}

/** Writes no tombstones, and keeps the snapshots of the keys that remain. */
export async function replaceFavorites(executor: Executor, rows: Favorite[]): Promise<void> {
  await executor.delete(favorites);
  for (const batch of splitIntoBatches(rows)) {
    await executor.insert(favorites).values(batch);
  }
  await deleteOrphanedSnapshots(executor);
}
