import { buildPeriod } from '@test/factories/period';

import { matchPrize } from './prize';
import { INITIAL_QUICK_CHECK_STATE, matchSuffix, reduceQuickCheck } from './quickCheck';

const PERIOD = buildPeriod({ extraSixth: ['651'] });

function typeDigits(digits: string) {
  return [...digits].reduce(
    (state, digit) => reduceQuickCheck(state, { type: 'appendDigit', digit, numbers: PERIOD }),
    INITIAL_QUICK_CHECK_STATE,
  );
}

describe('matchSuffix', () => {
  it.each([
    ['005', { kind: 'certain', amountTwd: 200, winningNumbers: ['02096005'] }],
    ['651', { kind: 'certain', amountTwd: 200, winningNumbers: [] }],
    ['522', { kind: 'possible', amountTwd: 10_000_000, winningNumbers: ['97606522'] }],
    ['702', { kind: 'possible', amountTwd: 2_000_000, winningNumbers: ['76160702'] }],
    ['123', { kind: 'none' }],
  ])('answers %s with %j', (suffix, expected) => {
    expect(matchSuffix(suffix, PERIOD)).toEqual(expected);
  });

  it('lists the special number too when a first number shares its suffix', () => {
    expect(matchSuffix('005', buildPeriod({ special: '11111005' }))).toMatchObject({
      kind: 'certain',
      winningNumbers: ['11111005', '02096005'],
    });
  });

  it('is certain for exactly the suffixes that win with unrelated leading digits', () => {
    const suffixes = Array.from({ length: 1000 }, (_, index) => String(index).padStart(3, '0'));
    expect(suffixes.filter((suffix) => matchSuffix(suffix, PERIOD).kind === 'certain')).toEqual(
      suffixes.filter((suffix) => matchPrize(`AB11111${suffix}`, PERIOD) !== null),
    );
  });
});

describe('reduceQuickCheck', () => {
  it('has no answer before the third digit', () => {
    expect(typeDigits('00')).toMatchObject({ digits: '00', match: null, checkedCount: 0 });
  });

  it('starts the next receipt with the fourth digit', () => {
    expect(typeDigits('0057')).toMatchObject({ digits: '7', match: null });
  });

  it('counts receipts and matches', () => {
    expect(typeDigits('123005522')).toMatchObject({ checkedCount: 3, matchCount: 2 });
  });

  it('removes a corrected suffix from the counts', () => {
    expect(reduceQuickCheck(typeDigits('123005'), { type: 'deleteDigit' })).toEqual({
      digits: '00',
      match: null,
      checkedCount: 1,
      matchCount: 0,
    });
  });

  it('keeps the counts when the digits are cleared', () => {
    expect(reduceQuickCheck(typeDigits('005'), { type: 'clearDigits' })).toEqual({
      digits: '',
      match: null,
      checkedCount: 1,
      matchCount: 1,
    });
  });
});
