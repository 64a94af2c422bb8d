import type { WinningPeriod } from '@/domain/period';
import { PRIZE_RULES, SUFFIX_LENGTH } from '@/domain/prize';

/**
 * `certain`: the suffix alone wins the sixth prize.
 * `possible`: it ends the special or the grand number, which win only if all 8 digits match.
 */
export type SuffixMatch =
  | { kind: 'none' }
  | {
      kind: 'certain' | 'possible';
      /** The minimum prize of a certain win; the maximum prize of a possible one. */
      amountTwd: number;
      /** The 8-digit winning numbers that end with the suffix. */
      winningNumbers: string[];
    };

export interface QuickCheckState {
  digits: string;
  /** Null until `digits` is a complete suffix. */
  match: SuffixMatch | null;
  checkedCount: number;
  matchCount: number;
}

export type QuickCheckAction =
  | { type: 'appendDigit'; digit: string; numbers: WinningPeriod }
  | { type: 'deleteDigit' }
  | { type: 'clearDigits' };

export const INITIAL_QUICK_CHECK_STATE: QuickCheckState = {
  digits: '',
  match: null,
  checkedCount: 0,
  matchCount: 0,
};

export function matchSuffix(suffix: string, numbers: WinningPeriod): SuffixMatch {
  const hasSuffix = (number: string): boolean => number.endsWith(suffix);
  const winningNumbers = [numbers.special, numbers.grand, ...numbers.first].filter(hasSuffix);

  if ([...numbers.first, ...numbers.extraSixth].some(hasSuffix)) {
    return { kind: 'certain', amountTwd: PRIZE_RULES.sixth.amountTwd, winningNumbers };
  }
  if (winningNumbers.length > 0) {
    const { amountTwd } = PRIZE_RULES[hasSuffix(numbers.special) ? 'special' : 'grand'];
    return { kind: 'possible', amountTwd, winningNumbers };
  }
  return { kind: 'none' };
}

function addToCounts(state: QuickCheckState, match: SuffixMatch, step: 1 | -1): QuickCheckState {
  return {
    ...state,
    checkedCount: state.checkedCount + step,
    matchCount: state.matchCount + (match.kind === 'none' ? 0 : step),
  };
}

export function reduceQuickCheck(
  state: QuickCheckState,
  action: QuickCheckAction,
): QuickCheckState {
  switch (action.type) {
    case 'appendDigit': {
      const digits = state.match ? action.digit : state.digits + action.digit;
      if (digits.length < SUFFIX_LENGTH) {
        return { ...state, digits, match: null };
      }
      const match = matchSuffix(digits, action.numbers);
      return { ...addToCounts(state, match, 1), digits, match };
    }
    case 'deleteDigit': {
      // Deleting from a complete suffix corrects a typo, so that suffix no longer counts.
      const counts = state.match ? addToCounts(state, state.match, -1) : state;
      return { ...counts, digits: state.digits.slice(0, -1), match: null };
    }
    case 'clearDigits':
      return { ...state, digits: '', match: null };
  }
}
