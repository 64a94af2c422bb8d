import { desc } from 'drizzle-orm';

import { splitIntoBatches } from '@/db/batches';
import type { Executor } from '@/db/database';
import { periods } from '@/db/schema/periods';
import type { WinningPeriod } from '@/domain/period';

/** Returns the latest period first. */
export async function listStoredPeriods(executor: Executor): Promise<WinningPeriod[]> {
  return executor.select().from(periods).orderBy(desc(periods.periodId));
}

export async function replacePeriods(executor: Executor, rows: WinningPeriod[]): Promise<void> {
  await executor.delete(periods);
  for (const batch of splitIntoBatches(rows)) {
    await executor.insert(periods).values(batch);
  }
}

export async function setPeriodsFetchedAt(executor: Executor, fetchedAt: string): Promise<void> {
  await executor.update(periods).set({ fetchedAt });
}
