import { buildPeriod } from '@test/factories/period';

import { getDrawCountdown } from './drawCountdown';

test('counts the days to the next draw', () => {
  expect(getDrawCountdown('2027-01-08', [buildPeriod()])).toEqual({
    periodId: '2026-11',
    drawDate: '2027-01-25',
    dayCount: 17,
    elapsedRatio: expect.closeTo(44 / 61),
  });
});

test('stays at 0 on the draw date while the numbers are missing', () => {
  expect(getDrawCountdown('2026-11-25', [])).toMatchObject({ periodId: '2026-09', dayCount: 0 });
});

test('moves to the following draw once the numbers are stored', () => {
  expect(getDrawCountdown('2026-11-25', [buildPeriod()]).drawDate).toBe('2027-01-25');
});
