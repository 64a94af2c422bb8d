import * as z from 'zod';

import { AccountError } from './accountError';
import { type Carrier, carrierSchema, MAX_CARRIER_COUNT } from './carrier';
import { favoriteSchema, getFavoriteKey } from './favorite';
import { getInvoiceKey, invoiceSchema } from './invoice';
import { type Tombstone, tombstoneSchema } from './tombstone';

const FORMAT_VERSION = 1;

export function getCarrierKey({ code }: Carrier): string {
  return code;
}

export function getTombstoneKey({ kind, naturalKey }: Tombstone): string {
  return `${kind}:${naturalKey}`;
}

function getId({ id }: { id: string }): string {
  return id;
}

function createUniqueListSchema<Item>(
  itemSchema: z.ZodType<Item>,
  keyFunctions: ((item: NoInfer<Item>) => string)[],
): z.ZodType<Item[]> {
  return z
    .array(itemSchema)
    .refine(
      (items) => keyFunctions.every((getKey) => new Set(items.map(getKey)).size === items.length),
      'Two items have the same key',
    );
}

const backupDocumentSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  carriers: createUniqueListSchema(carrierSchema, [getId, getCarrierKey]).check(
    z.maxLength(MAX_CARRIER_COUNT),
  ),
  invoices: createUniqueListSchema(invoiceSchema, [getId, getInvoiceKey]),
  favorites: createUniqueListSchema(favoriteSchema, [getId, getFavoriteKey]),
  tombstones: createUniqueListSchema(tombstoneSchema, [getTombstoneKey]),
});

const newerDocumentSchema = z.object({ formatVersion: z.number().gt(FORMAT_VERSION) });

type BackupDocument = z.infer<typeof backupDocumentSchema>;

/** Everything that a backup copies. */
export type RecordSet = Omit<BackupDocument, 'formatVersion'>;

export const EMPTY_RECORD_SET: RecordSet = {
  carriers: [],
  invoices: [],
  favorites: [],
  tombstones: [],
};

export const RECORD_LIST_NAMES = ['carriers', 'invoices', 'favorites'] as const;

export type RecordCounts = Record<(typeof RECORD_LIST_NAMES)[number], number>;

export function countRecords({ carriers, invoices, favorites }: RecordSet): RecordCounts {
  return { carriers: carriers.length, invoices: invoices.length, favorites: favorites.length };
}

export function hasRecords(counts: RecordCounts): boolean {
  return Object.values(counts).some((count) => count > 0);
}

/** Validates `records`, so that a document that cannot be restored never replaces a cloud copy. */
export function createBackupDocument(records: RecordSet): BackupDocument {
  const formatVersion = FORMAT_VERSION;
  return { formatVersion, ...parseBackupDocument({ formatVersion, ...records }) };
}

/** Throws `AccountError` for a document that is malformed or has a newer `formatVersion`. */
export function parseBackupDocument(document: unknown): RecordSet {
  if (newerDocumentSchema.safeParse(document).success) {
    throw new AccountError('newerFormat');
  }
  const result = backupDocumentSchema.safeParse(document);
  if (!result.success) {
    throw new AccountError('malformed', { cause: result.error });
  }
  const { carriers, invoices, favorites, tombstones } = result.data;
  return { carriers, invoices, favorites, tombstones };
}
