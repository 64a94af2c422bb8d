import * as fc from 'fast-check';

import {
  addDaysToDate,
  countDaysBetween,
  getTaiwanDate,
  getTaiwanHour,
  getTaiwanInstant,
  isIsoDate,
} from './taiwanTime';

const instants = fc.date({
  min: new Date('2000-01-01'),
  max: new Date('2100-01-01'),
  noInvalidDate: true,
});

test('getTaiwanDate agrees with the time zone database', () => {
  const dateFormat = new Intl.DateTimeFormat('sv', { timeZone: 'Asia/Taipei' });

  fc.assert(
    fc.property(instants, (instant) => {
      expect(getTaiwanDate(instant)).toBe(dateFormat.format(instant));
    }),
  );
});

test('getTaiwanHour wraps at midnight in Taiwan', () => {
  expect(getTaiwanHour(new Date('2027-01-08T16:00:00Z'))).toBe(0);
});

test('getTaiwanInstant converts 09:00 in Taiwan to 01:00 UTC', () => {
  expect(getTaiwanInstant('2027-01-25', 9)).toEqual(new Date('2027-01-25T01:00:00Z'));
});

test('countDaysBetween inverts addDaysToDate', () => {
  fc.assert(
    fc.property(
      instants.map(getTaiwanDate),
      fc.integer({ min: -999, max: 999 }),
      (date, dayCount) => {
        expect(countDaysBetween(date, addDaysToDate(date, dayCount))).toBe(dayCount);
      },
    ),
  );
});

test.each([
  ['2024-02-29', true],
  ['2027-02-29', false],
  ['2027-1-8', false],
])('isIsoDate(%s) is %s', (text, expected) => {
  expect(isIsoDate(text)).toBe(expected);
});
