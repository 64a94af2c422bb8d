import {
  getNextDrawPeriodId,
  getPeriodSchedule,
  shiftPeriodId,
  type PeriodSchedule,
} from '@/domain/period';
import { addDaysToDate, getTaiwanDate, getTaiwanInstant } from '@/domain/taiwanTime';

const REMINDER_HOUR = 9;
const DRAW_REMINDER_COUNT = 6;
const CLAIM_REMINDER_LEAD_DAYS = 7;

interface UnclaimedPeriod {
  periodId: string;
  schedule: PeriodSchedule;
  unclaimedTwd: number;
}

export type Reminder = { id: string; date: Date; periodId: string } & (
  { kind: 'draw' } | { kind: 'claim'; claimEnd: string; unclaimedTwd: number }
);

function buildDrawReminder(periodId: string): Reminder {
  const date = getTaiwanInstant(getPeriodSchedule(periodId).drawDate, REMINDER_HOUR);
  return { kind: 'draw', id: `draw:${periodId}`, date, periodId };
}

function buildClaimReminder({ periodId, schedule, unclaimedTwd }: UnclaimedPeriod): Reminder {
  const { claimEnd } = schedule;
  const date = getTaiwanInstant(addDaysToDate(claimEnd, -CLAIM_REMINDER_LEAD_DAYS), REMINDER_HOUR);
  return { kind: 'claim', id: `claim:${periodId}`, date, periodId, claimEnd, unclaimedTwd };
}

export function getNextDrawReminder(now: Date): Reminder {
  const reminder = buildDrawReminder(getNextDrawPeriodId(getTaiwanDate(now)));
  return reminder.date > now ? reminder : buildDrawReminder(shiftPeriodId(reminder.periodId, 1));
}

/** Returns the reminders to schedule. Each `date` is after `now`. */
export function planReminders(now: Date, unclaimedPeriods: readonly UnclaimedPeriod[]): Reminder[] {
  const firstPeriodId = getNextDrawReminder(now).periodId;
  const drawReminders = Array.from({ length: DRAW_REMINDER_COUNT }, (_, index) =>
    buildDrawReminder(shiftPeriodId(firstPeriodId, index)),
  );
  const claimReminders = unclaimedPeriods.map(buildClaimReminder).filter(({ date }) => date > now);
  return [...drawReminders, ...claimReminders];
}
