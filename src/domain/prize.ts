import type { WinningPeriod } from '@/domain/period';

/** Every regular prize requires a match of at least this many trailing digits. */
export const SUFFIX_LENGTH = 3;

/** In descending order of amount. */
const REGULAR_PRIZES = [
  'special',
  'grand',
  'first',
  'second',
  'third',
  'fourth',
  'fifth',
  'sixth',
] as const;

type RegularPrize = (typeof REGULAR_PRIZES)[number];
export type Prize = RegularPrize | 'cloud';

export const PRIZE_RULES: Record<RegularPrize, { amountTwd: number; digitCount: number }> = {
  special: { amountTwd: 10_000_000, digitCount: 8 },
  grand: { amountTwd: 2_000_000, digitCount: 8 },
  first: { amountTwd: 200_000, digitCount: 8 },
  second: { amountTwd: 40_000, digitCount: 7 },
  third: { amountTwd: 10_000, digitCount: 6 },
  fourth: { amountTwd: 4_000, digitCount: 5 },
  fifth: { amountTwd: 1_000, digitCount: 4 },
  sixth: { amountTwd: 200, digitCount: SUFFIX_LENGTH },
};

const MAX_TAX_FREE_AMOUNT_TWD = 5_000;
const WITHHOLDING_PERCENT = 20;
const MIN_STAMP_DUTY_AMOUNT_TWD = 500;
const STAMP_DUTY_PER_MILLE = 4;

type WinningNumbers = Pick<WinningPeriod, 'special' | 'grand' | 'first' | 'extraSixth'>;

interface PrizeMatch {
  prize: RegularPrize;
  amountTwd: number;
}

function getPrizeNumbers(prize: RegularPrize, numbers: WinningNumbers): string[] {
  switch (prize) {
    case 'special':
    case 'grand':
      return [numbers[prize]];
    case 'sixth':
      return [...numbers.first, ...numbers.extraSixth];
    default:
      return numbers.first;
  }
}

/** Returns the highest regular prize that `invoiceNumber` wins, or `null`. */
export function matchPrize(
  invoiceNumber: string,
  winningPeriod: WinningNumbers,
): PrizeMatch | null {
  const prize = REGULAR_PRIZES.find((candidate) =>
    getPrizeNumbers(candidate, winningPeriod).some((winningNumber) =>
      invoiceNumber.endsWith(winningNumber.slice(-PRIZE_RULES[candidate].digitCount)),
    ),
  );
  return prize ? { prize, amountTwd: PRIZE_RULES[prize].amountTwd } : null;
}

/** Returns the suffixes of which an invoice number needs one to win a regular prize. */
export function listWinningSuffixes(numbers: WinningNumbers): string[] {
  return [numbers.special, numbers.grand, ...numbers.first, ...numbers.extraSixth].map((number) =>
    number.slice(-SUFFIX_LENGTH),
  );
}

/** Returns what a counter pays for a prize of `amountTwd`, after withholding and stamp duty. */
export function calculateNetPayout(amountTwd: number): number {
  const withholdingTwd =
    amountTwd > MAX_TAX_FREE_AMOUNT_TWD ? Math.floor((amountTwd * WITHHOLDING_PERCENT) / 100) : 0;
  const stampDutyTwd =
    amountTwd >= MIN_STAMP_DUTY_AMOUNT_TWD
      ? Math.floor((amountTwd * STAMP_DUTY_PER_MILLE) / 1000)
      : 0;
  return amountTwd - withholdingTwd - stampDutyTwd;
}
