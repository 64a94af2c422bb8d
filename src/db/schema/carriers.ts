import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const carriers = sqliteTable('carriers', {
  id: text('id').primaryKey(),
  label: text('label').notNull(),
  code: text('code').notNull().unique(),
  isDefault: integer('is_default', { mode: 'boolean' }).notNull(),
  createdAt: text('created_at').notNull(),
  updatedAt: text('updated_at').notNull(),
});
