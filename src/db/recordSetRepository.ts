import { EMPTY_RECORD_SET, type RecordCounts, type RecordSet } from '@/domain/backupDocument';

import { listCarriers, replaceCarriers } from './carrierRepository';
import { deleteCloudPrizeOutcomes } from './cloudPrizeOutcomeRepository';
import type { Executor } from './database';
import { listFavorites, replaceFavorites } from './favoriteRepository';
import { listInvoices, replaceInvoices } from './invoiceRepository';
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

/** Empties every table except that of the public winning numbers. */
export async function deleteUserData(executor: Executor): Promise<void> {
  await replaceRecordSet(executor, EMPTY_RECORD_SET);
  await deleteCloudPrizeOutcomes(executor);
  await executor.delete(keyValues);
}
