import { getPeriodSchedule, type WinningPeriod } from '@/domain/period';

/** Builds a period with the numbers of the real 2026-09 draw. The dates follow `periodId`. */
export function buildPeriod(overrides: Partial<WinningPeriod> = {}): WinningPeriod {
  const periodId = overrides.periodId ?? '2026-09';
  return {
    periodId,
    ...getPeriodSchedule(periodId),
    special: '97606522',
    grand: '76160702',
    first: ['02096005', '28745017', '76740352'],
    extraSixth: [],
    cloudPrizeVersion: null,
    fetchedAt: '2027-01-08T02:00:00.000Z',
    ...overrides,
  };
}
