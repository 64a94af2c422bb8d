import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const favoriteSnapshots = sqliteTable('favorite_snapshots', {
  favoriteKey: text('favorite_key').primaryKey(),
  json: text('json').notNull(),
});
