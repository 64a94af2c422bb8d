import { and, count, eq, isNull, ne, or, type SQL, sql } from 'drizzle-orm';

import { splitIntoBatches } from '@/db/batches';
import type { Executor } from '@/db/database';
import { cloudPrizeOutcomes } from '@/db/schema/cloudPrizeOutcomes';
import { invoices } from '@/db/schema/invoices';
import type { CloudPrizeOutcome } from '@/domain/invoiceResult';

export const INVOICE_OUTCOME_JOIN = and(
  eq(cloudPrizeOutcomes.periodId, invoices.periodId),
  eq(cloudPrizeOutcomes.number, invoices.number),
);

function buildCloudInvoiceFilter(periodId: string): SQL | undefined {
  return and(
    eq(invoices.periodId, periodId),
    eq(invoices.isCloudInvoice, true),
    eq(invoices.isPrizeEligible, true),
  );
}

export async function upsertCloudPrizeOutcomes(
  executor: Executor,
  outcomes: CloudPrizeOutcome[],
): Promise<void> {
  for (const batch of splitIntoBatches(outcomes)) {
    await executor
      .insert(cloudPrizeOutcomes)
      .values(batch)
      .onConflictDoUpdate({
        target: [cloudPrizeOutcomes.periodId, cloudPrizeOutcomes.number],
        set: { version: sql`excluded.version`, amountTwd: sql`excluded.amount_twd` },
      });
  }
}

/** Returns the numbers of a period's eligible cloud invoices that have no outcome of `version`. */
export async function listUncheckedCloudNumbers(
  executor: Executor,
  periodId: string,
  version: string,
): Promise<string[]> {
  const rows = await executor
    .select({ number: invoices.number })
    .from(invoices)
    .leftJoin(cloudPrizeOutcomes, INVOICE_OUTCOME_JOIN)
    .where(
      and(
        buildCloudInvoiceFilter(periodId),
        or(isNull(cloudPrizeOutcomes.version), ne(cloudPrizeOutcomes.version, version)),
      ),
    );
  return rows.map((row) => row.number);
}

/** Counts a period's eligible cloud invoices. `version` is null for those without an outcome. */
export async function countCloudInvoicesByVersion(
  executor: Executor,
  periodId: string,
): Promise<{ version: string | null; invoiceCount: number }[]> {
  return executor
    .select({ version: cloudPrizeOutcomes.version, invoiceCount: count() })
    .from(invoices)
    .leftJoin(cloudPrizeOutcomes, INVOICE_OUTCOME_JOIN)
    .where(buildCloudInvoiceFilter(periodId))
    .groupBy(cloudPrizeOutcomes.version);
}

export async function deleteCloudPrizeOutcomes(executor: Executor): Promise<void> {
  await executor.delete(cloudPrizeOutcomes);
}
