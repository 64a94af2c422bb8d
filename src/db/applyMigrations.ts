import { sql } from 'drizzle-orm';

import type { Executor } from './database';

/**
 * Applies the entries of `migrations` that the database lacks. Each entry is a list of statements,
 * and `user_version` holds the count of applied entries. `executor` must be a transaction, so that
 * a failed statement leaves the schema and the records unchanged.
 */
export async function applyMigrations(executor: Executor, migrations: string[][]): Promise<void> {
  const [appliedCount] = await executor.get<[number]>(sql`PRAGMA user_version`);
  if (appliedCount > migrations.length) {
    throw new Error(
      `Database user_version ${appliedCount} exceeds the supported version ${migrations.length}.`,
    );
  }
  if (appliedCount === migrations.length) {
    return;
  }
  for (const statement of migrations.slice(appliedCount).flat()) {
    await executor.run(sql.raw(statement));
  }
  await executor.run(sql.raw(`PRAGMA user_version = ${migrations.length}`));
}
