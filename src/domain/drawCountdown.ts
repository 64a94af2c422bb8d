import {
  findPeriod,
  getNextDrawPeriodId,
  getPeriodSchedule,
  shiftPeriodId,
  type WinningPeriod,
} from '@/domain/period';
import { countDaysBetween } from '@/domain/taiwanTime';

interface DrawCountdown {
  periodId: string;
  drawDate: string;
  dayCount: number;
  /** From 0 on the previous draw date to 1 on `drawDate`. */
  elapsedRatio: number;
}

/** On a draw date, moves on to the following draw once that day's numbers are in `periods`. */
export function getDrawCountdown(today: string, periods: readonly WinningPeriod[]): DrawCountdown {
  const scheduledPeriodId = getNextDrawPeriodId(today);
  const periodId = findPeriod(periods, scheduledPeriodId)
    ? shiftPeriodId(scheduledPeriodId, 1)
    : scheduledPeriodId;
  const { drawDate } = getPeriodSchedule(periodId);
  const previousDrawDate = getPeriodSchedule(shiftPeriodId(periodId, -1)).drawDate;
  const dayCount = countDaysBetween(today, drawDate);
  const elapsedRatio = Math.max(0, 1 - dayCount / countDaysBetween(previousDrawDate, drawDate));
  return { periodId, drawDate, dayCount, elapsedRatio };
}
