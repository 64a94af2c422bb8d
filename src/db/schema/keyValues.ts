import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const keyValues = sqliteTable('key_values', {
  key: text('key').primaryKey(),
  json: text('json').notNull(),
});
