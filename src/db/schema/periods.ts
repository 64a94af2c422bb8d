import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const periods = sqliteTable('periods', {
  periodId: text('period_id').primaryKey(),
  drawDate: text('draw_date').notNull(),
  claimStart: text('claim_start').notNull(),
  claimEnd: text('claim_end').notNull(),
  special: text('special').notNull(),
  grand: text('grand').notNull(),
  first: text('first', { mode: 'json' }).$type<string[]>().notNull(),
  extraSixth: text('extra_sixth', { mode: 'json' }).$type<string[]>().notNull(),
  cloudPrizeVersion: text('cloud_prize_version'),
  fetchedAt: text('fetched_at').notNull(),
});
