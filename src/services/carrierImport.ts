import type { Executor } from '@/db/database';
import { listInvoices } from '@/db/invoiceRepository';
import { listTombstones } from '@/db/tombstoneRepository';
import { type CarrierExport, parseCarrierExport } from '@/domain/carrierExport';
import { CarrierExportError } from '@/domain/carrierExportError';
import {
  type CarrierImportPlan,
  listChangedEntries,
  planCarrierImport,
} from '@/domain/carrierImport';
import type { CoreServices } from '@/services/coreServices';
import { insertInvoices, updateInvoice } from '@/services/records/invoiceWrites';
import type { RecordServices } from '@/services/recordServices';

export const MAX_EXPORT_MEGABYTES = 10;

export interface CarrierImportPreview {
  fileName: string;
  carrierExport: CarrierExport;
  plan: CarrierImportPlan;
}

async function readImportPlan(
  executor: Executor,
  carrierExport: CarrierExport,
): Promise<CarrierImportPlan> {
  const deletedKeys = (await listTombstones(executor))
    .filter((tombstone) => tombstone.kind === 'invoice')
    .map((tombstone) => tombstone.naturalKey);
  return planCarrierImport(carrierExport, await listInvoices(executor), new Set(deletedKeys));
}

/** Lets the user pick a file, and writes nothing. Resolves to `null` if the user cancels. */
export async function previewCarrierImport({
  adapters,
  database,
}: CoreServices): Promise<CarrierImportPreview | null> {
  const file = await adapters.filePicker.pickFile(MAX_EXPORT_MEGABYTES * 1024 * 1024);
  if (!file) {
    return null;
  }
  if (!file.bytes) {
    throw new CarrierExportError('tooLarge', file.name);
  }

  const carrierExport = parseCarrierExport(new TextDecoder().decode(file.bytes));
  const plan = await database.read((executor) => readImportPlan(executor, carrierExport));
  return { fileName: file.name, carrierExport, plan };
}

/** Plans again inside the transaction, because invoices may have changed since the preview. */
export function importCarrierInvoices(
  { writeInvoices }: RecordServices,
  carrierExport: CarrierExport,
): Promise<CarrierImportPlan> {
  return writeInvoices(async (executor) => {
    const plan = await readImportPlan(executor, carrierExport);
    const drafts = plan.new.map((entry) => entry.invoice);
    await insertInvoices(executor, drafts);
    for (const { invoice, previous } of listChangedEntries(plan)) {
      await updateInvoice(executor, previous, invoice);
    }
    return plan;
  });
}
