import { countCloudInvoicesByVersion } from '@/db/cloudPrizeOutcomeRepository';
import type { Executor } from '@/db/database';
import {
  findInvoiceById,
  listInvoicePeriodIds,
  listInvoicesOfPeriod,
  listWinCandidates,
  readInvoiceTotals,
  type InvoiceWithOutcome,
} from '@/db/invoiceRepository';
import { getClaimWindowState } from '@/domain/claim';
import {
  getInvoiceResult,
  isOutcomeVersionValid,
  isWin,
  sumPrizeAmounts,
  type InvoiceWithResult,
  type Win,
} from '@/domain/invoiceResult';
import {
  findPeriod,
  getPeriodSchedule,
  type PeriodSchedule,
  type WinningPeriod,
} from '@/domain/period';
import { type PeriodSummary, selectUnclaimedWins } from '@/domain/periodSummary';
import { listWinningSuffixes } from '@/domain/prize';
import { getTaiwanDate } from '@/domain/taiwanTime';
import type { CoreServices } from '@/services/coreServices';
import type { RecordsStore } from '@/stores/recordsStore';

export interface InvoiceQueries {
  getInvoice: (id: string) => Promise<InvoiceWithResult | null>;
  /** Returns the wins first. */
  listPeriodInvoices: (periodId: string) => Promise<InvoiceWithResult[]>;
  /** Returns the periods that have invoices, the latest first. */
  listInvoicePeriodIds: () => Promise<string[]>;
  getPeriodSummary: (periodId: string) => Promise<PeriodSummary>;
  /** Returns the periods with `unclaimedTwd` above 0, the nearest `claimEnd` first. */
  listUnclaimedPeriods: () => Promise<PeriodSummary[]>;
}

function selectWins(entries: InvoiceWithResult[]): Win[] {
  return entries.filter(isWin).sort((a, b) => b.result.amountTwd - a.result.amountTwd);
}

function isClaimWindowClosed(schedule: PeriodSchedule): boolean {
  return getClaimWindowState(schedule, getTaiwanDate(new Date())) === 'closed';
}

async function countCloudUnchecked(executor: Executor, period: WinningPeriod): Promise<number> {
  const groups = await countCloudInvoicesByVersion(executor, period.periodId);
  return groups
    .filter(({ version }) => !isOutcomeVersionValid(version, period))
    .reduce((sum, { invoiceCount }) => sum + invoiceCount, 0);
}

export function createInvoiceQueries(
  { database }: Pick<CoreServices, 'database'>,
  recordsStore: RecordsStore,
): InvoiceQueries {
  function addResult({ invoice, cloudOutcome }: InvoiceWithOutcome): InvoiceWithResult {
    const period = findPeriod(recordsStore.getState().periods, invoice.periodId);
    return { invoice, result: getInvoiceResult(invoice, period, cloudOutcome) };
  }

  async function readSummary(executor: Executor, periodId: string): Promise<PeriodSummary> {
    const period = findPeriod(recordsStore.getState().periods, periodId);
    const schedule = period ?? getPeriodSchedule(periodId);
    const totals = await readInvoiceTotals(executor, periodId);
    const candidates = period
      ? await listWinCandidates(executor, periodId, listWinningSuffixes(period))
      : [];
    const wins = selectWins(candidates.map(addResult));
    return {
      ...totals,
      periodId,
      schedule,
      hasWinningNumbers: period !== undefined,
      cloudUncheckedCount: period ? await countCloudUnchecked(executor, period) : 0,
      wins,
      wonTwd: sumPrizeAmounts(wins),
      unclaimedTwd: isClaimWindowClosed(schedule) ? 0 : sumPrizeAmounts(selectUnclaimedWins(wins)),
    };
  }

  function getPeriodSummary(periodId: string): Promise<PeriodSummary> {
    return database.read((executor) => readSummary(executor, periodId));
  }

  return {
    getPeriodSummary,
    listInvoicePeriodIds: () => database.read(listInvoicePeriodIds),
    async getInvoice(id) {
      const row = await database.read((executor) => findInvoiceById(executor, id));
      return row ? addResult(row) : null;
    },
    async listPeriodInvoices(periodId) {
      const rows = await database.read((executor) => listInvoicesOfPeriod(executor, periodId));
      const entries = rows.map(addResult);
      return [...selectWins(entries), ...entries.filter((entry) => !isWin(entry))];
    },
    async listUnclaimedPeriods() {
      const periods = recordsStore
        .getState()
        .periods.filter((period) => !isClaimWindowClosed(period));
      const summaries = await Promise.all(
        periods.map(({ periodId }) => getPeriodSummary(periodId)),
      );
      return summaries.filter(({ unclaimedTwd }) => unclaimedTwd > 0).reverse();
    },
  };
}
