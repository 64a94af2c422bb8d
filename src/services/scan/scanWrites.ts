import type { Executor } from '@/db/database';
import { findInvoiceById, findInvoiceByKey, listInvoicesByIds } from '@/db/invoiceRepository';
import { fillMissingFields, type InvoiceDraft } from '@/domain/invoice';
import type { SavedScan } from '@/domain/scanResult';
import type { CoreServices } from '@/services/coreServices';
import { insertInvoice, removeInvoice, updateInvoice } from '@/services/records/invoiceWrites';
import type { RecordServices } from '@/services/recordServices';

export type ScanWriteDependencies = Pick<
  CoreServices & RecordServices,
  'database' | 'writeInvoices'
>;

async function upsertDraft(executor: Executor, draft: InvoiceDraft): Promise<SavedScan> {
  const stored = await findInvoiceByKey(executor, draft);
  if (!stored) {
    const invoice = await insertInvoice(executor, draft);
    return { invoice, cloudOutcome: null, change: { kind: 'inserted' } };
  }
  const previous = stored.invoice;
  const invoice = await updateInvoice(executor, previous, fillMissingFields(previous, draft));
  return { ...stored, invoice, change: { kind: 'updated', previous } };
}

/** Inserts `draft`, or fills the missing fields of the stored invoice that has its key. */
export async function saveScan(
  { database, writeInvoices }: ScanWriteDependencies,
  draft: InvoiceDraft,
): Promise<SavedScan> {
  // Every write marks the backup as pending, so a scan that adds nothing must not start one.
  const stored = await database.read((executor) => findInvoiceByKey(executor, draft));
  if (stored && fillMissingFields(stored.invoice, draft) === stored.invoice) {
    return { ...stored, change: { kind: 'unchanged' } };
  }
  return writeInvoices((executor) => upsertDraft(executor, draft));
}

/** Returns `scans` with their invoices as now stored, without those that were deleted. */
export async function reloadScans(
  { database }: ScanWriteDependencies,
  scans: SavedScan[],
): Promise<SavedScan[]> {
  const ids = scans.map(({ invoice }) => invoice.id);
  const rows = await database.read((executor) => listInvoicesByIds(executor, ids));
  const rowsById = new Map(rows.map((row) => [row.invoice.id, row]));
  return scans.flatMap(({ invoice, change }) => {
    const row = rowsById.get(invoice.id);
    return row ? [{ ...row, change }] : [];
  });
}

/** Deletes an inserted invoice, or resets the fields that the scan of an updated one could fill. */
export function revertScan(
  { writeInvoices }: ScanWriteDependencies,
  { invoice, change }: SavedScan,
): Promise<void> {
  return writeInvoices(async (executor) => {
    const stored = await findInvoiceById(executor, invoice.id);
    if (stored && change.kind === 'inserted') {
      await removeInvoice(executor, stored.invoice);
    } else if (stored && change.kind === 'updated') {
      const { date, totalTwd, isPrizeEligible, ineligibleReason } = change.previous;
      const fields = { date, totalTwd, isPrizeEligible, ineligibleReason };
      await updateInvoice(executor, stored.invoice, fields);
    }
  });
}
