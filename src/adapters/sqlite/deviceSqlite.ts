import { openDatabaseAsync } from 'expo-sqlite';

import { DATABASE_FILE_NAME } from '@/constants';

import type { Sqlite, SqlValue } from './Sqlite';

export const deviceSqlite: Sqlite = {
  async openConnection() {
    // On Android, a connection shared with a failed start-up closes when that one is collected.
    const database = await openDatabaseAsync(DATABASE_FILE_NAME, { useNewConnection: true });
    return {
      async execute(sql, parameters) {
        const statement = await database.prepareAsync(sql);
        try {
          const result =
            await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
          return await result.getAllAsync();
        } finally {
          // sqlite3_finalize repeats the statement's failure, with a message that omits the cause.
          await statement.finalizeAsync().catch(() => undefined);
        }
      },
    };
  },
};
