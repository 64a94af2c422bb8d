import { getClaimState, listClaimVenues } from './claim';
import { getPeriodSchedule } from './period';

const SCHEDULE = getPeriodSchedule('2026-09');

test.each([
  ['2026-12-05', 'notOpen'],
  ['2026-12-06', 'open'],
  ['2027-03-05', 'open'],
  ['2027-03-06', 'closed'],
])('on %s an unclaimed win of 2026-09 is %s', (today, expected) => {
  expect(getClaimState({ claimedAt: null }, SCHEDULE, today)).toBe(expected);
});

test('a claimed win stays claimed after the window closes', () => {
  expect(getClaimState({ claimedAt: '2027-01-08T04:00:00Z' }, SCHEDULE, '2027-03-06')).toBe(
    'claimed',
  );
});

test.each([
  [1_000, ['store', 'cooperative', 'bank']],
  [2_000, ['cooperative', 'bank']],
  [40_000, ['cooperative', 'bank']],
  [200_000, ['bank']],
])('%i TWD is paid by %j', (amountTwd, expected) => {
  expect(listClaimVenues(amountTwd)).toEqual(expected);
});
