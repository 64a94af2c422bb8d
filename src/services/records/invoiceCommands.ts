import { listCarriers } from '@/db/carrierRepository';
import type { Executor } from '@/db/database';
import { findInvoiceById, findInvoiceByKey } from '@/db/invoiceRepository';
import { getInvoiceKey, type Invoice } from '@/domain/invoice';
import { buildTypedDraft, type InvoiceInput } from '@/domain/invoiceInput';
import { RecordRuleError } from '@/domain/recordRuleError';
import type { CoreServices } from '@/services/coreServices';
import { insertInvoice, removeInvoice, updateInvoice } from '@/services/records/invoiceWrites';
import { invalidateResults, type RecordsStore } from '@/stores/recordsStore';

export interface InvoiceCommands {
  /** Runs `work` through `writeRecords`, then marks the invoice queries as stale. */
  writeInvoices: <T>(work: (executor: Executor) => Promise<T>) => Promise<T>;
  /** Creates a typed invoice, or updates the one with `id`. Rejects with `RecordRuleError`. */
  saveInvoice: (input: InvoiceInput, id?: string) => Promise<Invoice>;
  deleteInvoice: (id: string) => Promise<void>;
  /** Reverts the deletion of `invoice`, unless its number has been saved again. */
  restoreInvoice: (invoice: Invoice) => Promise<void>;
  setInvoiceClaimed: (id: string, isClaimed: boolean) => Promise<void>;
}

async function writeTypedInvoice(
  executor: Executor,
  input: InvoiceInput,
  id: string | undefined,
): Promise<Invoice> {
  const previous = id === undefined ? undefined : (await findInvoiceById(executor, id))?.invoice;
  const draft = buildTypedDraft(input, previous);
  const duplicate = await findInvoiceByKey(executor, draft);
  if (duplicate && duplicate.invoice.id !== id) {
    const message = `Invoice ${getInvoiceKey(draft)} is already stored`;
    throw new RecordRuleError('duplicateInvoiceNumber', message);
  }
  if (!previous) {
    return insertInvoice(executor, draft);
  }
  // The claimed mark belongs to the prize of the previous number.
  const claimedAt = getInvoiceKey(draft) === getInvoiceKey(previous) ? previous.claimedAt : null;
  return updateInvoice(executor, previous, { ...draft, claimedAt });
}

export function createInvoiceCommands(
  { writeRecords }: Pick<CoreServices, 'writeRecords'>,
  recordsStore: RecordsStore,
): InvoiceCommands {
  async function writeInvoices<T>(work: (executor: Executor) => Promise<T>): Promise<T> {
    const result = await writeRecords(work);
    invalidateResults(recordsStore);
    return result;
  }

  return {
    writeInvoices,
    saveInvoice: (input, id) => writeInvoices((executor) => writeTypedInvoice(executor, input, id)),
    deleteInvoice: (id) =>
      writeInvoices(async (executor) => {
        const row = await findInvoiceById(executor, id);
        if (row) {
          await removeInvoice(executor, row.invoice);
        }
      }),
    restoreInvoice: (invoice) =>
      writeInvoices(async (executor) => {
        if (await findInvoiceByKey(executor, invoice)) {
          return;
        }
        const carrier = (await listCarriers(executor)).find(({ id }) => id === invoice.carrierId);
        await insertInvoice(executor, { ...invoice, carrierId: carrier?.id ?? null });
      }),
    setInvoiceClaimed: (id, isClaimed) =>
      writeInvoices(async (executor) => {
        const row = await findInvoiceById(executor, id);
        if (!row) {
          throw new Error(`No invoice has id ${id}`);
        }
        const claimedAt = isClaimed ? new Date().toISOString() : null;
        await updateInvoice(executor, row.invoice, { claimedAt });
      }),
  };
}
