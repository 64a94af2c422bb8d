import { notInArray, sql } from 'drizzle-orm';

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

export async function upsertFavoriteSnapshot(
  executor: Executor,
  favoriteKey: string,
  snapshot: FavoriteSnapshot,
): Promise<void> {
  const json = JSON.stringify(snapshot);
  await executor
    .insert(favoriteSnapshots)
    .values({ favoriteKey, json })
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
