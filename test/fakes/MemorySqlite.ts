import BetterSqlite from 'better-sqlite3';

import type { Sqlite, SqlValue } from '@/adapters/sqlite/Sqlite';

/** Real SQLite in memory. Opening the same instance again simulates a restart of the app. */
export class MemorySqlite implements Sqlite {
  readonly nativeDatabase = new BetterSqlite(':memory:');
  readonly executedStatements: string[] = [];
  /** Statements that match this pattern reject, as they do on a full disk. */
  failingStatementPattern: RegExp | null = null;

  async openConnection() {
    return { execute: this.execute };
  }

  private readonly execute = async (sql: string, parameters: SqlValue[]) => {
    this.executedStatements.push(sql);
    if (this.failingStatementPattern?.test(sql)) {
      throw new Error('SQLITE_FULL: database or disk is full');
    }
    const statement = this.nativeDatabase.prepare(sql);
    if (statement.reader) {
      return statement.raw().all(parameters) as SqlValue[][];
    }
    statement.run(parameters);
    return [];
  };
}
