import * as fc from 'fast-check';

import { setUpDeviceTimeZone } from '@test/timeZone';

import {
  formatReceiptPeriod,
  getNextDrawPeriodId,
  getPeriodId,
  getPeriodSchedule,
  listSelectablePeriodIds,
  shiftPeriodId,
} from './period';

const isoDates = fc
  .date({ min: new Date('2011-01-01'), max: new Date('2099-12-31'), noInvalidDate: true })
  .map((date) => date.toISOString().slice(0, 10));
const periodIds = fc
  .tuple(fc.integer({ min: 2011, max: 2099 }), fc.constantFrom('01', '03', '05', '07', '09', '11'))
  .map((parts) => parts.join('-'));

function countMonths(from, to) {
  const [fromYear, fromMonth] = from.split('-').map(Number);
  const [toYear, toMonth] = to.split('-').map(Number);
  return (toYear - fromYear) * 12 + toMonth - fromMonth;
}

describe.each(['Asia/Taipei', 'Asia/Jakarta', 'America/Los_Angeles', 'Pacific/Auckland'])(
  'with the device in %s',
  (timeZone) => {
    setUpDeviceTimeZone(timeZone);

    test.each([
      ['2026-09', '2026-11-25', '2026-12-06', '2027-03-05'],
      ['2025-11', '2026-01-25', '2026-02-06', '2026-05-05'],
      ['2026-01', '2026-03-25', '2026-04-06', '2026-07-06'],
      ['2026-03', '2026-05-25', '2026-06-06', '2026-09-07'],
    ])(
      'the schedule of %s equals the published one',
      (periodId, drawDate, claimStart, claimEnd) => {
        expect(getPeriodSchedule(periodId)).toEqual({ drawDate, claimStart, claimEnd });
      },
    );

    test('a date belongs to the period of the latest odd month', () => {
      fc.assert(
        fc.property(isoDates, (date) => {
          const isOddMonth = Number(date.slice(5, 7)) % 2 === 1;
          expect(countMonths(getPeriodId(date), date)).toBe(isOddMonth ? 0 : 1);
        }),
      );
    });

    test('the draw and the ends of the claim window are 2, 3 and 6 months after the start', () => {
      fc.assert(
        fc.property(periodIds, (periodId) => {
          const { drawDate, claimStart, claimEnd } = getPeriodSchedule(periodId);
          const dates = [drawDate, claimStart, claimEnd];
          expect(dates.map((date) => countMonths(periodId, date))).toEqual([2, 3, 6]);
        }),
      );
    });

    test('the claim window ends on the first weekday from the 5th', () => {
      fc.assert(
        fc.property(periodIds, (periodId) => {
          const claimEnd = new Date(getPeriodSchedule(periodId).claimEnd);
          expect(claimEnd.toUTCString()).toMatch(/^(Mon, 0[567]|(Tue|Wed|Thu|Fri), 05)/);
        }),
      );
    });

    test('the next draw is the earliest one on or after the date', () => {
      fc.assert(
        fc.property(isoDates, (date) => {
          const periodId = getNextDrawPeriodId(date);
          expect(getPeriodSchedule(periodId).drawDate >= date).toBe(true);
          expect(getPeriodSchedule(shiftPeriodId(periodId, -1)).drawDate < date).toBe(true);
        }),
      );
    });
  },
);

test('formats a period as a receipt prints it', () => {
  expect(formatReceiptPeriod('2026-09')).toBe('115年09-10月');
});

test('selectable periods are the past year and the given periods, each once', () => {
  expect(listSelectablePeriodIds('2027-01-08', ['2024-05', '2026-09'])).toEqual([
    '2027-01',
    '2026-11',
    '2026-09',
    '2026-07',
    '2026-05',
    '2026-03',
    '2024-05',
  ]);
});
