import { randomUUID } from 'expo-crypto';

import type { Executor } from '@/db/database';
import {
  deleteInvoiceRow,
  insertInvoiceRow,
  insertInvoiceRows,
  updateInvoiceRow,
} from '@/db/invoiceRepository';
import { supersedeTombstones, upsertTombstone } from '@/db/tombstoneRepository';
import { getInvoiceKey, type Invoice, type InvoiceDraft } from '@/domain/invoice';
import { getNextTimestamp } from '@/domain/timestamp';

function addTombstone(executor: Executor, invoice: Invoice, deletedAt: string): Promise<void> {
  const naturalKey = getInvoiceKey(invoice);
  return upsertTombstone(executor, { kind: 'invoice', id: invoice.id, naturalKey, deletedAt });
}

function buildInvoice(draft: InvoiceDraft | Invoice, updatedAt: string): Invoice {
  return { id: randomUUID(), claimedAt: null, ...draft, updatedAt };
}

/** Inserts `draft`. A deleted `Invoice` passed as `draft` keeps its `id` and `claimedAt`. */
export async function insertInvoice(
  executor: Executor,
  draft: InvoiceDraft | Invoice,
): Promise<Invoice> {
  const updatedAt = await supersedeTombstones(executor, 'invoice', [getInvoiceKey(draft)]);
  const invoice = buildInvoice(draft, updatedAt);
  await insertInvoiceRow(executor, invoice);
  return invoice;
}

export async function insertInvoices(executor: Executor, drafts: InvoiceDraft[]): Promise<void> {
  const updatedAt = await supersedeTombstones(executor, 'invoice', drafts.map(getInvoiceKey));
  const invoices = drafts.map((draft) => buildInvoice(draft, updatedAt));
  await insertInvoiceRows(executor, invoices);
}

/** Applies `changes` to `previous`. A changed natural key leaves a tombstone for the old key. */
export async function updateInvoice(
  executor: Executor,
  previous: Invoice,
  changes: Partial<Omit<Invoice, 'id'>>,
): Promise<Invoice> {
  const key = getInvoiceKey({ ...previous, ...changes });
  const hasKeyChanged = key !== getInvoiceKey(previous);
  const savedAt = hasKeyChanged
    ? new Date(await supersedeTombstones(executor, 'invoice', [key]))
    : new Date();
  const updatedAt = getNextTimestamp(savedAt, [previous.updatedAt]);
  const invoice = { ...previous, ...changes, updatedAt };
  if (hasKeyChanged) {
    await addTombstone(executor, previous, updatedAt);
  }
  await updateInvoiceRow(executor, invoice);
  return invoice;
}

export async function removeInvoice(executor: Executor, invoice: Invoice): Promise<void> {
  await deleteInvoiceRow(executor, invoice.id);
  await addTombstone(executor, invoice, getNextTimestamp(new Date(), [invoice.updatedAt]));
}
