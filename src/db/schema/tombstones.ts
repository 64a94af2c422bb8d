import { primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Tombstone } from '@/domain/tombstone';

export const tombstones = sqliteTable(
  'tombstones',
  {
    kind: text('kind').$type<Tombstone['kind']>().notNull(),
    id: text('id').notNull(),
    naturalKey: text('natural_key').notNull(),
    deletedAt: text('deleted_at').notNull(),
  },
  (table) => [primaryKey({ columns: [table.kind, table.naturalKey] })],
);
