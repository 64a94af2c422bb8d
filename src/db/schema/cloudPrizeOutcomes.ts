import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const cloudPrizeOutcomes = sqliteTable(
  'cloud_prize_outcomes',
  {
    periodId: text('period_id').notNull(),
    number: text('number').notNull(),
    version: text('version').notNull(),
    amountTwd: integer('amount_twd'),
  },
  (table) => [primaryKey({ columns: [table.periodId, table.number] })],
);
