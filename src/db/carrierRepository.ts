import { asc, desc, eq } from 'drizzle-orm';

import type { Executor } from '@/db/database';
import { carriers } from '@/db/schema/carriers';
import type { Carrier } from '@/domain/carrier';

/** Returns the default carrier first, then the others by `createdAt`. */
export async function listCarriers(executor: Executor): Promise<Carrier[]> {
  return executor
    .select()
    .from(carriers)
    .orderBy(desc(carriers.isDefault), asc(carriers.createdAt));
}

export async function upsertCarrier(executor: Executor, carrier: Carrier): Promise<void> {
  await executor
    .insert(carriers)
    .values(carrier)
    .onConflictDoUpdate({ target: carriers.id, set: carrier });
}

export async function deleteCarrierRow(executor: Executor, id: string): Promise<void> {
  await executor.delete(carriers).where(eq(carriers.id, id));
}

export async function replaceCarriers(executor: Executor, rows: Carrier[]): Promise<void> {
  await executor.delete(carriers);
  if (rows.length > 0) {
    await executor.insert(carriers).values(rows);
  }
}
