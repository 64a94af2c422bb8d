import {
  type CarrierExport,
  type ExportedInvoice,
  NUMBER_MASK,
  type SkippedRow,
} from '@/domain/carrierExport';
import { groupByKey } from '@/domain/groupByKey';
import {
  fillMissingFields,
  getInvoiceKey,
  type Invoice,
  type InvoiceDraft,
} from '@/domain/invoice';
import { isCloudInvoiceWithoutCarrier } from '@/domain/invoiceInput';
import { getPeriodId } from '@/domain/period';

interface NewEntry {
  invoice: InvoiceDraft;
}

interface SavedEntry {
  /** The invoice after the import: `previous` itself if nothing changes. */
  invoice: Invoice;
  previous: Invoice;
}

type SkippedEntry = SkippedRow | { reason: 'deleted'; invoice: ExportedInvoice };

export interface CarrierImportPlan {
  new: NewEntry[];
  saved: SavedEntry[];
  skipped: SkippedEntry[];
}

export const IMPORT_GROUPS = ['new', 'saved', 'skipped'] as const;

export type ImportGroup = (typeof IMPORT_GROUPS)[number];
export type CarrierImportEntry = CarrierImportPlan[ImportGroup][number];

function buildDraft(invoice: ExportedInvoice): InvoiceDraft {
  const reason = invoice.totalTwd === 0 ? 'zeroTotal' : 'buyerTaxId';
  return {
    ...invoice,
    periodId: getPeriodId(invoice.date),
    ineligibleReason: invoice.isPrizeEligible ? null : reason,
    isCloudInvoice: true,
    carrierId: null,
  };
}

/** An imported invoice already had the file's store and total, so an empty one is an edit. */
function mergeDraft(previous: Invoice, draft: InvoiceDraft): Invoice {
  if (isCloudInvoiceWithoutCarrier(previous)) {
    return fillMissingFields(previous, { ...draft, date: null, store: null, totalTwd: null });
  }
  const invoice = fillMissingFields(previous, draft);
  return invoice.isCloudInvoice ? invoice : { ...invoice, isCloudInvoice: true };
}

function getMaskedKey({ number, date }: Pick<Invoice, 'number' | 'date'>): string {
  return `${date}:${number.slice(0, -NUMBER_MASK.length)}`;
}

/**
 * Finds the voided and donated invoices among `unlistedInvoices`, which the file does not list as
 * valid. A masked number matches the cloud invoices with its visible digits, date and total.
 */
function planExclusions(
  skippedRows: SkippedRow[],
  unlistedInvoices: ReadonlyMap<string, Invoice>,
): Omit<CarrierImportPlan, 'new'> {
  const cloudInvoices = [...unlistedInvoices.values()].filter((invoice) => invoice.isCloudInvoice);
  const invoicesByMaskedKey = groupByKey(cloudInvoices, getMaskedKey);

  function findMatches(excluded: ExportedInvoice): Invoice[] {
    const exactMatch = unlistedInvoices.get(getInvoiceKey(buildDraft(excluded)));
    if (!excluded.number.endsWith(NUMBER_MASK)) {
      return exactMatch ? [exactMatch] : [];
    }
    const candidates = invoicesByMaskedKey.get(getMaskedKey(excluded)) ?? [];
    const totalTwd = candidates.reduce((sum, invoice) => sum + (invoice.totalTwd ?? NaN), 0);
    return totalTwd === excluded.totalTwd ? candidates : [];
  }

  const saved: SavedEntry[] = [];
  const skipped: SkippedRow[] = [];
  for (const row of skippedRows) {
    const matches = row.invoice ? findMatches(row.invoice) : [];
    const ineligibleReason = row.reason === 'donated' ? 'donated' : 'voided';
    if (matches.length === 0) {
      skipped.push(row);
    }
    for (const previous of matches) {
      const draft = { ...previous, isPrizeEligible: false, ineligibleReason } as const;
      saved.push({ invoice: fillMissingFields(previous, draft), previous });
    }
  }
  return { saved, skipped };
}

/** Decides what importing `carrierExport` adds and changes. `deletedKeys` are not added again. */
export function planCarrierImport(
  carrierExport: CarrierExport,
  storedInvoices: Invoice[],
  deletedKeys: ReadonlySet<string>,
): CarrierImportPlan {
  const unlistedInvoices = new Map(
    storedInvoices.map((invoice) => [getInvoiceKey(invoice), invoice]),
  );
  const plan: CarrierImportPlan = { new: [], saved: [], skipped: [] };

  for (const invoice of carrierExport.invoices) {
    const draft = buildDraft(invoice);
    const key = getInvoiceKey(draft);
    const previous = unlistedInvoices.get(key);
    unlistedInvoices.delete(key);
    if (previous) {
      plan.saved.push({ invoice: mergeDraft(previous, draft), previous });
    } else if (deletedKeys.has(key)) {
      plan.skipped.push({ reason: 'deleted', invoice });
    } else {
      plan.new.push({ invoice: draft });
    }
  }

  const exclusions = planExclusions(carrierExport.skippedRows, unlistedInvoices);
  return {
    new: plan.new,
    saved: [...exclusions.saved, ...plan.saved],
    skipped: [...exclusions.skipped, ...plan.skipped],
  };
}

export function listChangedEntries(plan: CarrierImportPlan): SavedEntry[] {
  return plan.saved.filter(({ invoice, previous }) => invoice !== previous);
}

export function hasChanges(plan: CarrierImportPlan): boolean {
  return plan.new.length > 0 || listChangedEntries(plan).length > 0;
}
