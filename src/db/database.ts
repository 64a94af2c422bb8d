import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import { drizzle, type SqliteRemoteResult } from 'drizzle-orm/sqlite-proxy';

import type { Sqlite } from '@/adapters/sqlite/Sqlite';
import { createTaskQueue } from '@/domain/taskQueue';

import { applyMigrations } from './applyMigrations';
import migrations from './migrations/statements.json';

export type Executor = BaseSQLiteDatabase<'async', SqliteRemoteResult>;

export type DatabaseWork<Result> = (executor: Executor) => Promise<Result>;

/**
 * All work shares one connection and is therefore queued: a read never sees uncommitted rows.
 * Calling either method from inside `work` deadlocks; pass `executor` on instead.
 */
export interface Database {
  read<Result>(work: DatabaseWork<Result>): Promise<Result>;
  transaction<Result>(work: DatabaseWork<Result>): Promise<Result>;
}

export async function openDatabase(sqlite: Sqlite): Promise<Database> {
  const connection = await sqlite.openConnection();
  await connection.execute('PRAGMA foreign_keys = ON', []);

  const executor = drizzle(async (sql, parameters, method) => {
    const rows = await connection.execute(sql, parameters);
    // For `get`, drizzle takes the row itself, and `undefined` when no row matches.
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  });
  const enqueueTask = createTaskQueue();
  const database: Database = {
    read: (work) => enqueueTask(() => work(executor)),
    transaction: (work) => enqueueTask(() => executor.transaction(work)),
  };

  await database.transaction((transaction) => applyMigrations(transaction, migrations));
  return database;
}
