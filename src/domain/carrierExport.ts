import { CarrierExportError } from '@/domain/carrierExportError';
import { type CarrierExportRow, readCarrierExportRows } from '@/domain/carrierExportRows';
import { groupByKey } from '@/domain/groupByKey';
import { MAX_STORE_LENGTH, normalizeInvoiceNumber } from '@/domain/invoice';
import { getPeriodId } from '@/domain/period';
import {
  DATE_ORDERS,
  parseSpreadsheetAmount,
  parseSpreadsheetDate,
} from '@/domain/spreadsheetValues';

/** The platform hides the last 3 digits of a voided or donated invoice. */
export const NUMBER_MASK = '***';

const NUMBER_PATTERN = /^[A-Z]{2}\d{5}(\d{3}|\*{3})$/;

export interface ExportedInvoice {
  number: string;
  date: string;
  store: string | null;
  /** `null` if an amount of the invoice is unreadable. */
  totalTwd: number | null;
  isPrizeEligible: boolean;
}

type RowFault = 'invalidNumber' | 'invalidDate' | 'misalignedColumns';

export interface SkippedRow {
  /** The first row of the invoice, counted from 1. */
  rowNumber: number;
  reason: 'voided' | 'donated' | RowFault;
  /** Its `number` may be masked. `null` if the row is faulty. */
  invoice: ExportedInvoice | null;
}

export interface CarrierExport {
  invoices: ExportedInvoice[];
  skippedRows: SkippedRow[];
}

interface ParsedRow extends CarrierExportRow {
  number: string;
  date: string;
  amount: number | null;
}

/** Excludes the item rows of the monthly layout, and the later lines of an item name. */
function isInvoiceRow({ cells }: CarrierExportRow): boolean {
  if (cells.recordType === 'D') {
    return false;
  }
  return (
    /\d{5}/.test(cells.number) ||
    /開立|作廢/.test(cells.status) ||
    Object.values(cells).some((cell) => NUMBER_PATTERN.test(cell))
  );
}

/** Maps each date text to its ISO date, under the one order of parts that reads the most texts. */
function resolveDates(dateTexts: string[]): Map<string, string> {
  const distinctTexts = [...new Set(dateTexts)];
  const readings = DATE_ORDERS.map((dateOrder) => {
    const entries = distinctTexts.flatMap((text) => {
      const date = parseSpreadsheetDate(text, dateOrder);
      return date ? [[text, date] as const] : [];
    });
    return new Map(entries);
  });
  const best = readings.reduce((first, second) => (second.size > first.size ? second : first));
  const ambiguousText = distinctTexts.find((text) =>
    readings.some((other) => other.size === best.size && other.get(text) !== best.get(text)),
  );
  if (ambiguousText) {
    throw new CarrierExportError('ambiguousDates', ambiguousText);
  }
  return best;
}

function parseRow(row: CarrierExportRow, date: string | undefined): ParsedRow | RowFault {
  const number = normalizeInvoiceNumber(row.cells.number);
  if (!row.isAligned || !row.cells.status) {
    return 'misalignedColumns';
  }
  if (!NUMBER_PATTERN.test(number)) {
    return 'invalidNumber';
  }
  if (!date) {
    return 'invalidDate';
  }
  return { ...row, number, date, amount: parseSpreadsheetAmount(row.cells.amount) };
}

/** A full number is unique within its period, whereas many invoices share a masked one. */
function getInvoiceGroupKey({ number, date, cells }: ParsedRow): string {
  return number.endsWith(NUMBER_MASK) ? number + date + cells.status : number + getPeriodId(date);
}

/** A monthly row holds the invoice's total; a download row holds the amount of one item. */
function calculateTotal(rows: [ParsedRow, ...ParsedRow[]]): number | null {
  const amounts = rows[0].cells.recordType ? [rows[0].amount] : rows.map((row) => row.amount);
  if (!amounts.every((amount) => amount !== null)) {
    return null;
  }
  const total = amounts.reduce((sum, amount) => sum + amount);
  return total < 0 ? null : Math.round(total);
}

function getExclusionReason(rows: ParsedRow[]): 'voided' | 'donated' | null {
  if (rows.some(({ cells }) => /作廢|註銷/.test(cells.status))) {
    return 'voided';
  }
  const isDonated = rows.some(
    ({ cells, number }) => cells.status.includes('捐贈') || number.endsWith(NUMBER_MASK),
  );
  return isDonated ? 'donated' : null;
}

function buildInvoice(
  rows: [ParsedRow, ...ParsedRow[]],
  faultyNumbers: ReadonlySet<string>,
): ExportedInvoice {
  const { number, date, cells } = rows[0];
  const totalTwd = faultyNumbers.has(number) ? null : calculateTotal(rows);
  const hasBuyerTaxId = /[1-9]/.test(cells.buyerTaxId);
  return {
    number,
    date,
    // Removes control characters, and half of a surrogate pair left by the truncation.
    store:
      cells.store.slice(0, MAX_STORE_LENGTH).replace(/[^ -\uffff]|[\ud800-\udbff]$/g, '') || null,
    totalTwd,
    isPrizeEligible: totalTwd !== 0 && !hasBuyerTaxId,
  };
}

/**
 * Parses the e-invoice platform's download or its monthly mail attachment.
 * Throws `CarrierExportError` if the file as a whole is unusable.
 */
export function parseCarrierExport(text: string): CarrierExport {
  const rows = readCarrierExportRows(text).filter(isInvoiceRow);
  if (rows.length === 0) {
    throw new CarrierExportError('noInvoices');
  }
  const datesByText = resolveDates(rows.map((row) => row.cells.date));

  const parsedRows: ParsedRow[] = [];
  const skippedRows: SkippedRow[] = [];
  const faultyNumbers = new Set<string>();
  for (const row of rows) {
    const result = parseRow(row, datesByText.get(row.cells.date));
    if (typeof result === 'object') {
      parsedRows.push(result);
    } else {
      skippedRows.push({ rowNumber: row.rowNumber, reason: result, invoice: null });
      faultyNumbers.add(row.cells.number);
    }
  }

  const invoices: ExportedInvoice[] = [];
  for (const invoiceRows of groupByKey(parsedRows, getInvoiceGroupKey).values()) {
    const invoice = buildInvoice(invoiceRows, faultyNumbers);
    const reason = getExclusionReason(invoiceRows);
    if (reason) {
      skippedRows.push({ rowNumber: invoiceRows[0].rowNumber, reason, invoice });
    } else {
      invoices.push(invoice);
    }
  }
  skippedRows.sort((first, second) => first.rowNumber - second.rowNumber);
  return { invoices, skippedRows };
}
