import { type Language, LANGUAGES } from '@/domain/language';

import { createI18n } from './createI18n';
import { getFormatters } from './formatters';

function createFormatters(language: Language) {
  return getFormatters(createI18n(language));
}

test('formats an instant in Taiwan time', () => {
  expect(createFormatters('en').formatDateTime('2027-01-07T16:10:00Z')).toBe('Jan 8, 00:10');
});

test.each([
  ['2027-01', 'Jan–Feb 2027'],
  ['2026-09', 'Sep–Oct 2026'],
  ['2026-11', 'Nov–Dec 2026'],
])('names the period %s', (periodId, expected) => {
  expect(createFormatters('en').formatPeriod(periodId)).toBe(expected);
});

test('names a period with one word for month where months are numbered', () => {
  expect(createFormatters('vi').formatPeriod('2026-09')).toBe('Tháng 9–10/2026');
});

test('numbers weekdays from Monday', () => {
  expect([1, 7].map(createFormatters('en').formatWeekday)).toEqual(['Mon', 'Sun']);
});

test('groups digits as the language does', () => {
  expect(createFormatters('id').formatNumber(10_000_000)).toBe('10.000.000');
});

test.each(LANGUAGES)('%s uses the Gregorian year and ASCII digits', (language) => {
  expect(createFormatters(language).formatDateWithYear('2027-03-05')).toContain('2027');
});
