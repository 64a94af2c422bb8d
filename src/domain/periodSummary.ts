import type { Win } from '@/domain/invoiceResult';
import type { PeriodSchedule } from '@/domain/period';

export interface InvoiceTotals {
  invoiceCount: number;
  /** Sum of `totalTwd`, excluding voided invoices. */
  spentTwd: number;
}

export interface PeriodSummary extends InvoiceTotals {
  periodId: string;
  schedule: PeriodSchedule;
  hasWinningNumbers: boolean;
  /** Eligible cloud invoices without a valid cloud-prize outcome; 0 before the draw. */
  cloudUncheckedCount: number;
  /** In descending order of amount; includes claimed and expired wins. */
  wins: Win[];
  wonTwd: number;
  /** Sum of the wins that are not marked claimed; 0 once the claim window has closed. */
  unclaimedTwd: number;
}

export type PeriodStatus =
  'pending' | 'unclaimed' | 'claimed' | 'expired' | 'noRegularPrize' | 'notWon';

export function selectUnclaimedWins(wins: readonly Win[]): Win[] {
  return wins.filter(({ invoice }) => invoice.claimedAt === null);
}

export function getPeriodStatus(summary: PeriodSummary): PeriodStatus {
  if (!summary.hasWinningNumbers) {
    return 'pending';
  }
  if (summary.unclaimedTwd > 0) {
    return 'unclaimed';
  }
  if (summary.wins.length > 0) {
    return selectUnclaimedWins(summary.wins).length > 0 ? 'expired' : 'claimed';
  }
  return summary.cloudUncheckedCount > 0 ? 'noRegularPrize' : 'notWon';
}
