import * as z from 'zod';

import { timestampSchema } from '@/domain/timestamp';

export const tombstoneSchema = z.object({
  kind: z.enum(['carrier', 'invoice', 'favorite']),
  id: z.uuid(),
  /** `code` of a carrier, `periodId:number` of an invoice, `kind:refId` of a favorite. */
  naturalKey: z.string().min(1),
  deletedAt: timestampSchema,
});

export type Tombstone = z.infer<typeof tombstoneSchema>;
