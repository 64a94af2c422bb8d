import * as fc from 'fast-check';

import { buildPeriod } from '@test/factories/period';

import { calculateNetPayout, listWinningSuffixes, matchPrize } from './prize';

describe('matchPrize', () => {
  test.each([
    ['AB97606522', 'special', 10_000_000],
    ['AB76160702', 'grand', 2_000_000],
    ['AB02096005', 'first', 200_000],
    ['AB12096005', 'second', 40_000],
    ['AB11096005', 'third', 10_000],
    ['AB11196005', 'fourth', 4_000],
    ['AB12305017', 'fifth', 1_000],
    ['AB00000005', 'sixth', 200],
  ])('%s wins the %s prize of the 2026-09 draw', (number, prize, amountTwd) => {
    expect(matchPrize(number, buildPeriod())).toEqual({ prize, amountTwd });
  });

  test.each(['AB00000522', 'AB07606522', 'AB06160702'])(
    '%s wins nothing with a suffix of the special or grand number',
    (number) => {
      expect(matchPrize(number, buildPeriod())).toBeNull();
    },
  );

  test('an extra sixth number wins the sixth prize', () => {
    expect(matchPrize('AB00000916', buildPeriod({ extraSixth: ['916'] }))?.prize).toBe('sixth');
  });
});

describe('matchPrize on generated draws', () => {
  // An alphabet of two digits makes long common suffixes and multiple matches frequent.
  const eightDigits = fc.stringMatching(/^[01]{8}$/);
  const draws = fc.record({
    special: eightDigits,
    grand: eightDigits,
    first: fc.tuple(eightDigits, eightDigits, eightDigits),
    extraSixth: fc.array(fc.stringMatching(/^[01]{3}$/), { maxLength: 2 }),
  });
  const AMOUNTS_BY_SUFFIX_LENGTH = [0, 0, 0, 200, 1_000, 4_000, 10_000, 40_000, 200_000];

  function getCommonSuffixLength(left, right) {
    return 7 - [...left].findLastIndex((digit, index) => digit !== right[index]);
  }

  test('returns the highest amount of all matches', () => {
    fc.assert(
      fc.property(eightDigits, draws, (digits, draw) => {
        const expected = Math.max(
          digits === draw.special ? 10_000_000 : 0,
          digits === draw.grand ? 2_000_000 : 0,
          draw.extraSixth.includes(digits.slice(5)) ? 200 : 0,
          ...draw.first.map(
            (first) => AMOUNTS_BY_SUFFIX_LENGTH[getCommonSuffixLength(digits, first)],
          ),
        );
        expect(matchPrize(`AB${digits}`, draw)?.amountTwd ?? 0).toBe(expected);
      }),
      { numRuns: 2_000 },
    );
  });

  test('every winner ends with one of the winning suffixes', () => {
    fc.assert(
      fc.property(eightDigits, draws, (digits, draw) => {
        fc.pre(matchPrize(`AB${digits}`, draw) !== null);
        expect(listWinningSuffixes(draw)).toContain(digits.slice(5));
      }),
    );
  });
});

test.each([
  [200, 200],
  [500, 498],
  [800, 797],
  [1_000, 996],
  [4_000, 3_984],
  [10_000, 7_960],
  [10_000_000, 7_960_000],
])('a prize of %i TWD pays %i TWD at a counter', (amountTwd, expected) => {
  expect(calculateNetPayout(amountTwd)).toBe(expected);
});
