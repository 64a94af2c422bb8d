import { primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { FavoriteKind } from '@/domain/favorite';

export const favorites = sqliteTable(
  'favorites',
  {
    id: text('id').notNull(),
    kind: text('kind').$type<FavoriteKind>().notNull(),
    refId: text('ref_id').notNull(),
    snapshotTitle: text('snapshot_title').notNull(),
    savedAt: text('saved_at').notNull(),
    updatedAt: text('updated_at').notNull(),
  },
  (table) => [primaryKey({ columns: [table.kind, table.refId] })],
);
