import {
  and,
  count,
  desc,
  eq,
  getTableColumns,
  inArray,
  isNotNull,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';

import { INVOICE_OUTCOME_JOIN } from '@/db/cloudPrizeOutcomeRepository';
import type { Executor } from '@/db/database';
import { cloudPrizeOutcomes } from '@/db/schema/cloudPrizeOutcomes';
import { invoices } from '@/db/schema/invoices';
import type { Invoice, InvoiceKey } from '@/domain/invoice';
import type { CloudPrizeOutcome } from '@/domain/invoiceResult';
import type { InvoiceTotals } from '@/domain/periodSummary';
import { SUFFIX_LENGTH } from '@/domain/prize';

export interface InvoiceWithOutcome {
  invoice: Invoice;
  cloudOutcome: CloudPrizeOutcome | null;
}

async function selectWithOutcomes(
  executor: Executor,
  condition: SQL | undefined,
): Promise<InvoiceWithOutcome[]> {
  return executor
    .select({ invoice: invoices, cloudOutcome: cloudPrizeOutcomes })
    .from(invoices)
    .leftJoin(cloudPrizeOutcomes, INVOICE_OUTCOME_JOIN)
    .where(condition)
    .orderBy(sql`${invoices.date} desc nulls first`, sql`${invoices}.rowid desc`);
}

export async function findInvoiceById(
  executor: Executor,
  id: string,
): Promise<InvoiceWithOutcome | undefined> {
  const [row] = await selectWithOutcomes(executor, eq(invoices.id, id));
  return row;
}

export async function findInvoiceByKey(
  executor: Executor,
  { periodId, number }: InvoiceKey,
): Promise<InvoiceWithOutcome | undefined> {
  const condition = and(eq(invoices.periodId, periodId), eq(invoices.number, number));
  const [row] = await selectWithOutcomes(executor, condition);
  return row;
}

export function listInvoicesByIds(
  executor: Executor,
  ids: string[],
): Promise<InvoiceWithOutcome[]> {
  return selectWithOutcomes(executor, inArray(invoices.id, ids));
}

/** Returns undated invoices first, then the others in descending order of `date`. */
export function listInvoicesOfPeriod(
  executor: Executor,
  periodId: string,
): Promise<InvoiceWithOutcome[]> {
  return selectWithOutcomes(executor, eq(invoices.periodId, periodId));
}

/** Returns a period's invoices that end with one of `suffixes` or have a cloud-prize amount. */
export function listWinCandidates(
  executor: Executor,
  periodId: string,
  suffixes: string[],
): Promise<InvoiceWithOutcome[]> {
  const hasSuffix = inArray(sql`substr(${invoices.number}, ${-SUFFIX_LENGTH})`, suffixes);
  return selectWithOutcomes(
    executor,
    and(eq(invoices.periodId, periodId), or(hasSuffix, isNotNull(cloudPrizeOutcomes.amountTwd))),
  );
}

export async function readInvoiceTotals(
  executor: Executor,
  periodId: string,
): Promise<InvoiceTotals> {
  const isNotVoided = sql`${invoices.ineligibleReason} is not 'voided'`;
  const [totals] = await executor
    .select({
      invoiceCount: count(),
      spentTwd: sql<number>`total(${invoices.totalTwd}) filter (where ${isNotVoided})`,
    })
    .from(invoices)
    .where(eq(invoices.periodId, periodId));
  return totals ?? { invoiceCount: 0, spentTwd: 0 };
}

/** Returns the periods that have invoices, the latest first. */
export async function listInvoicePeriodIds(executor: Executor): Promise<string[]> {
  const rows = await executor
    .selectDistinct({ periodId: invoices.periodId })
    .from(invoices)
    .orderBy(desc(invoices.periodId));
  return rows.map((row) => row.periodId);
}

export async function listInvoices(executor: Executor): Promise<Invoice[]> {
  return executor.select().from(invoices);
}

export async function insertInvoiceRow(executor: Executor, invoice: Invoice): Promise<void> {
  await executor.insert(invoices).values(invoice);
}

/** Binds `rows` as one JSON array: building a statement with a parameter per value is slower. */
export async function insertInvoiceRows(executor: Executor, rows: Invoice[]): Promise<void> {
  const fieldNames = Object.keys(getTableColumns(invoices)) as (keyof Invoice)[];
  const json = JSON.stringify(rows.map((row) => fieldNames.map((name) => row[name])));
  const values = sql.raw(fieldNames.map((_, index) => `value ->> ${index}`).join(', '));
  await executor.insert(invoices).select(sql`select ${values} from json_each(${json})`);
}

export async function updateInvoiceRow(executor: Executor, invoice: Invoice): Promise<void> {
  await executor.update(invoices).set(invoice).where(eq(invoices.id, invoice.id));
}

export async function deleteInvoiceRow(executor: Executor, id: string): Promise<void> {
  await executor.delete(invoices).where(eq(invoices.id, id));
}

/** Keeps `updatedAt`, so that deleting a carrier overrides no other phone's edit in a merge. */
export async function detachCarrier(executor: Executor, carrierId: string): Promise<void> {
  await executor.update(invoices).set({ carrierId: null }).where(eq(invoices.carrierId, carrierId));
}

export async function replaceInvoices(executor: Executor, rows: Invoice[]): Promise<void> {
  await executor.delete(invoices);
  await insertInvoiceRows(executor, rows);
}
