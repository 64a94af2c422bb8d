import { integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import type { IneligibleReason } from '@/domain/invoice';

export const invoices = sqliteTable(
  'invoices',
  {
    id: text('id').primaryKey(),
    carrierId: text('carrier_id'),
    number: text('number').notNull(),
    periodId: text('period_id').notNull(),
    date: text('date'),
    store: text('store'),
    totalTwd: integer('total_twd'),
    isPrizeEligible: integer('is_prize_eligible', { mode: 'boolean' }).notNull(),
    ineligibleReason: text('ineligible_reason').$type<IneligibleReason>(),
    isCloudInvoice: integer('is_cloud_invoice', { mode: 'boolean' }).notNull(),
    claimedAt: text('claimed_at'),
    updatedAt: text('updated_at').notNull(),
  },
  (table) => [uniqueIndex('invoices_period_id_number_unique').on(table.periodId, table.number)],
);
