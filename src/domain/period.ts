import * as z from 'zod';

export const ROC_YEAR_OFFSET = 1911;
export const PERIODS_PER_YEAR = 6;

const MONTHS_PER_PERIOD = 2;
const SUNDAY = 0;
const SATURDAY = 6;

export const periodIdSchema = z.string().regex(/^\d{4}-(01|03|05|07|09|11)$/);

export interface PeriodSchedule {
  drawDate: string;
  claimStart: string;
  claimEnd: string;
}

const winningNumberSchema = z.string().regex(/^\d{8}$/);

export const winningPeriodSchema = z.object({
  periodId: periodIdSchema,
  drawDate: z.iso.date(),
  claimStart: z.iso.date(),
  claimEnd: z.iso.date(),
  special: winningNumberSchema,
  grand: winningNumberSchema,
  first: z.array(winningNumberSchema).min(1),
  extraSixth: z.array(z.string().regex(/^\d{3}$/)),
  /** Identifies the complete set of cloud-prize lists; `null` while the server has none. */
  cloudPrizeVersion: z.string().nullable(),
  fetchedAt: z.iso.datetime(),
});

export type WinningPeriod = z.infer<typeof winningPeriodSchema>;

/** Adds `monthCount` to a `YYYY-MM` string. */
function addMonths(yearMonth: string, monthCount: number): string {
  const date = new Date(`${yearMonth}-01`);
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return date.toISOString().slice(0, 7);
}

/** Returns the 5th of `yearMonth`, or the next Monday if the 5th is on a weekend. */
function getClaimEnd(yearMonth: string): string {
  const date = new Date(`${yearMonth}-05`);
  while (date.getUTCDay() === SATURDAY || date.getUTCDay() === SUNDAY) {
    date.setUTCDate(date.getUTCDate() + 1);
  }
  return date.toISOString().slice(0, 10);
}

export function getPeriodId(isoDate: string): string {
  const yearMonth = isoDate.slice(0, 7);
  return Number(isoDate.slice(5, 7)) % 2 === 1 ? yearMonth : addMonths(yearMonth, -1);
}

/** Returns the period `periodCount` periods after `periodId`, or before it if negative. */
export function shiftPeriodId(periodId: string, periodCount: number): string {
  return addMonths(periodId, periodCount * MONTHS_PER_PERIOD);
}

/** Returns the periods of the year up to `today` and `otherPeriodIds`, in descending order. */
export function listSelectablePeriodIds(today: string, otherPeriodIds: string[]): string[] {
  const recentPeriodIds = Array.from({ length: PERIODS_PER_YEAR }, (_, index) =>
    shiftPeriodId(getPeriodId(today), -index),
  );
  return [...new Set([...recentPeriodIds, ...otherPeriodIds])].sort().reverse();
}

/** Computes the statutory dates. A stored `WinningPeriod` takes precedence: it covers holidays. */
export function getPeriodSchedule(periodId: string): PeriodSchedule {
  const drawMonth = shiftPeriodId(periodId, 1);
  return {
    drawDate: `${drawMonth}-25`,
    claimStart: `${addMonths(drawMonth, 1)}-06`,
    claimEnd: getClaimEnd(addMonths(drawMonth, 4)),
  };
}

/** Returns the period with the earliest draw date on or after `isoDate`. */
export function getNextDrawPeriodId(isoDate: string): string {
  const currentPeriodId = getPeriodId(isoDate);
  const previousPeriodId = shiftPeriodId(currentPeriodId, -1);
  return getPeriodSchedule(previousPeriodId).drawDate >= isoDate
    ? previousPeriodId
    : currentPeriodId;
}

export function findPeriod(
  periods: readonly WinningPeriod[],
  periodId: string | undefined,
): WinningPeriod | undefined {
  return periods.find((period) => period.periodId === periodId);
}

/** Formats the months as a receipt prints them: `2026-09` gives `09-10月`. */
export function formatReceiptMonths(periodId: string): string {
  return `${periodId.slice(5)}-${addMonths(periodId, 1).slice(5)}月`;
}

/** Formats the period as a receipt prints it: `2026-09` gives `115年09-10月`. */
export function formatReceiptPeriod(periodId: string): string {
  return `${Number(periodId.slice(0, 4)) - ROC_YEAR_OFFSET}年${formatReceiptMonths(periodId)}`;
}
