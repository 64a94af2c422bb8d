import { and, eq, inArray } from 'drizzle-orm';

import { splitIntoBatches } from '@/db/batches';
import type { Executor } from '@/db/database';
import { tombstones } from '@/db/schema/tombstones';
import { getNextTimestamp } from '@/domain/timestamp';
import type { Tombstone } from '@/domain/tombstone';

export async function listTombstones(executor: Executor): Promise<Tombstone[]> {
  return executor.select().from(tombstones);
}

export async function upsertTombstone(executor: Executor, tombstone: Tombstone): Promise<void> {
  await executor
    .insert(tombstones)
    .values(tombstone)
    .onConflictDoUpdate({ target: [tombstones.kind, tombstones.naturalKey], set: tombstone });
}

/**
 * Deletes the tombstones of `naturalKeys` and returns the `updatedAt` for the records saved under
 * those keys. It is later than every deleted tombstone, which a backup may still hold.
 */
export async function supersedeTombstones(
  executor: Executor,
  kind: Tombstone['kind'],
  naturalKeys: string[],
): Promise<string> {
  const deletionTimestamps: string[] = [];
  for (const batch of splitIntoBatches(naturalKeys)) {
    const rows = await executor
      .delete(tombstones)
      .where(and(eq(tombstones.kind, kind), inArray(tombstones.naturalKey, batch)))
      .returning({ deletedAt: tombstones.deletedAt });
    deletionTimestamps.push(...rows.map((row) => row.deletedAt));
  }
  return getNextTimestamp(new Date(), deletionTimestamps);
}

export async function replaceTombstones(executor: Executor, rows: Tombstone[]): Promise<void> {
  await executor.delete(tombstones);
  for (const batch of splitIntoBatches(rows)) {
    await executor.insert(tombstones).values(batch);
  }
}
