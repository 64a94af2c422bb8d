import type { IneligibleReason, Invoice } from '@/domain/invoice';
import type { WinningPeriod } from '@/domain/period';
import { matchPrize, PRIZE_RULES, type Prize } from '@/domain/prize';
import { getTaiwanDate } from '@/domain/taiwanTime';

const CLOUD_PRIZE_DIGIT_COUNT = 8;

/** The result of comparing one invoice number with one version of a period's cloud-prize lists. */
export interface CloudPrizeOutcome {
  periodId: string;
  number: string;
  version: string;
  /** `null` if no list contains the number. */
  amountTwd: number | null;
}

export interface WonResult {
  status: 'won';
  prize: Prize;
  amountTwd: number;
  matchedDigitCount: number;
  /** True if a cloud prize may still replace this prize. */
  isCloudUnchecked: boolean;
}

export type InvoiceResult =
  | { status: 'pending' }
  | { status: 'notWon' }
  | { status: 'noRegularPrize' }
  | { status: 'ineligible'; reason: IneligibleReason | null }
  | WonResult;

export interface InvoiceWithResult {
  invoice: Invoice;
  result: InvoiceResult;
}

export interface Win extends InvoiceWithResult {
  result: WonResult;
}

/**
 * An outcome is valid for the current version of the lists. The server removes the lists after
 * the claim window has closed, which makes the last stored outcome final.
 */
export function isOutcomeVersionValid(version: string | null, period: WinningPeriod): boolean {
  const areListsRemoved =
    period.cloudPrizeVersion === null &&
    getTaiwanDate(new Date(period.fetchedAt)) > period.claimEnd;
  return version !== null && (version === period.cloudPrizeVersion || areListsRemoved);
}

/** Derives the result of `invoice`. `period` is undefined until its numbers are stored. */
export function getInvoiceResult(
  invoice: Pick<Invoice, 'number' | 'isPrizeEligible' | 'ineligibleReason' | 'isCloudInvoice'>,
  period: WinningPeriod | undefined,
  cloudOutcome: CloudPrizeOutcome | null,
): InvoiceResult {
  if (!invoice.isPrizeEligible) {
    return { status: 'ineligible', reason: invoice.ineligibleReason };
  }
  if (!period) {
    return { status: 'pending' };
  }

  const isCloudChecked =
    invoice.isCloudInvoice &&
    cloudOutcome !== null &&
    isOutcomeVersionValid(cloudOutcome.version, period);
  const isCloudUnchecked = invoice.isCloudInvoice && !isCloudChecked;
  const cloudAmountTwd = isCloudChecked ? (cloudOutcome.amountTwd ?? 0) : 0;
  const match = matchPrize(invoice.number, period);

  if (match && match.amountTwd >= cloudAmountTwd) {
    const matchedDigitCount = PRIZE_RULES[match.prize].digitCount;
    return { status: 'won', ...match, matchedDigitCount, isCloudUnchecked };
  }
  if (cloudAmountTwd > 0) {
    return {
      status: 'won',
      prize: 'cloud',
      amountTwd: cloudAmountTwd,
      matchedDigitCount: CLOUD_PRIZE_DIGIT_COUNT,
      isCloudUnchecked,
    };
  }
  return { status: isCloudUnchecked ? 'noRegularPrize' : 'notWon' };
}

export function isWin(entry: InvoiceWithResult): entry is Win {
  return entry.result.status === 'won';
}

export function sumPrizeAmounts(wins: readonly Win[]): number {
  return wins.reduce((sum, win) => sum + win.result.amountTwd, 0);
}
