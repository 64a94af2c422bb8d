import { inArray } from 'drizzle-orm';

import { EMPTY_RECORD_SET, type RecordCounts, type RecordSet } from '@/domain/backupDocument';
import type { Invoice } from '@/domain/invoice';

import { splitIntoBatches } from './batches';
import { listCarriers, replaceCarriers } from './carrierRepository';
import { deleteCloudPrizeOutcomes } from './cloudPrizeOutcomeRepository';
import type { Executor } from './database';
import { listFavorites, replaceFavorites } from './favoriteRepository';
import { insertInvoiceRows, listInvoices, replaceInvoices } from './invoiceRepository';
import { carriers } from './schema/carriers';
import { favorites } from './schema/favorites';
import { invoices } from './schema/invoices';
import { keyValues } from './schema/keyValues';
import { listTombstones, replaceTombstones } from './tombstoneRepository';

export async function readRecordSet(executor: Executor): Promise<RecordSet> {
  return {
    carriers: await listCarriers(executor),
    invoices: await listInvoices(executor),
    favorites: await listFavorites(executor),
    tombstones: await listTombstones(executor),
  };
}

export async function readRecordCounts(executor: Executor): Promise<RecordCounts> {
  return {
    carriers: await executor.$count(carriers),
    invoices: await executor.$count(invoices),
    favorites: await executor.$count(favorites),
  };
}

export async function replaceRecordSet(executor: Executor, records: RecordSet): Promise<void> {
  await replaceCarriers(executor, records.carriers);
  await replaceInvoices(executor, records.invoices);
  await replaceFavorites(executor, records.favorites);
  await replaceTombstones(executor, records.tombstones);
}

/** Writes only the difference. An unchanged invoice must be the same object in both lists. */
async function updateInvoices(
  executor: Executor,
  previous: Invoice[],
  next: Invoice[],
): Promise<void> {
  const previousSet = new Set(previous);
  const nextSet = new Set(next);
  const deletedIds = previous.filter((invoice) => !nextSet.has(invoice)).map(({ id }) => id);
  for (const batch of splitIntoBatches(deletedIds)) {
    await executor.delete(invoices).where(inArray(invoices.id, batch));
  }
  const insertedInvoices = next.filter((invoice) => !previousSet.has(invoice));
  await insertInvoiceRows(executor, insertedInvoices);
}

/** Stores `next` in place of `previous`, which `readRecordSet` returned in this transaction. */
export async function updateRecordSet(
  executor: Executor,
  previous: RecordSet,
  next: RecordSet,
): Promise<void> {
  await replaceCarriers(executor, next.carriers);
  await updateInvoices(executor, previous.invoices, next.invoices);
  await replaceFavorites(executor, next.favorites);
  await replaceTombstones(executor, next.tombstones);
}

/** Empties every table except that of the public winning numbers. */
export async function deleteUserData(executor: Executor): Promise<void> {
  await replaceRecordSet(executor, EMPTY_RECORD_SET);
  await deleteCloudPrizeOutcomes(executor);
  await executor.delete(keyValues);
}
