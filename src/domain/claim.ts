import type { Invoice } from '@/domain/invoice';
import type { PeriodSchedule } from '@/domain/period';

type ClaimWindowState = 'notOpen' | 'open' | 'closed';
export type ClaimState = ClaimWindowState | 'claimed';
export type ClaimVenue = 'store' | 'cooperative' | 'bank';

export const CLAIM_PHRASE = { text: '我要兌獎', pinyin: 'Wǒ yào duìjiǎng' };

const VENUE_LIMITS: { venue: ClaimVenue; maxAmountTwd: number }[] = [
  { venue: 'store', maxAmountTwd: 1_000 },
  { venue: 'cooperative', maxAmountTwd: 40_000 },
  { venue: 'bank', maxAmountTwd: Infinity },
];

/** `today` is the date in Taiwan. `claimStart` and `claimEnd` are both inclusive. */
export function getClaimWindowState(schedule: PeriodSchedule, today: string): ClaimWindowState {
  if (today < schedule.claimStart) {
    return 'notOpen';
  }
  return today > schedule.claimEnd ? 'closed' : 'open';
}

/** Returns the claim state of a winning invoice. */
export function getClaimState(
  invoice: Pick<Invoice, 'claimedAt'>,
  schedule: PeriodSchedule,
  today: string,
): ClaimState {
  return invoice.claimedAt === null ? getClaimWindowState(schedule, today) : 'claimed';
}

/** Returns the venues that pay a single prize of `amountTwd`. */
export function listClaimVenues(amountTwd: number): ClaimVenue[] {
  return VENUE_LIMITS.filter(({ maxAmountTwd }) => amountTwd <= maxAmountTwd).map(
    ({ venue }) => venue,
  );
}
