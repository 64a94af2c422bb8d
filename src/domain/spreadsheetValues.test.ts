import { DATE_ORDERS, parseSpreadsheetAmount, parseSpreadsheetDate } from './spreadsheetValues';

function listReadings(text: string) {
  return [...new Set(DATE_ORDERS.flatMap((order) => parseSpreadsheetDate(text, order) ?? []))];
}

test.each([
  '20261017',
  '20,261,017',
  '20261017.0',
  '2026-10-17',
  '2026/10/17 上午 12:00:00',
  '2026-10-17T23:30:00Z',
  '２０２６年１０月１７日',
  '115/10/17',
  '1151017',
  '民國115年10月17日',
  '17.10.2026',
  '10/17/26',
  '17/10/2569',
  '17-Oct-2026',
  'October 17, 2026',
  '46312',
])('reads %s only as 2026-10-17', (text) => {
  expect(listReadings(text)).toEqual(['2026-10-17']);
});

test.each(['', '20261301', '2026/2/30', '10/17', '########'])('rejects the date "%s"', (text) => {
  expect(listReadings(text)).toEqual([]);
});

test.each([
  ['-24', -24],
  ['(24)', -24],
  ['−24', -24],
  ['45.00', 45],
  ['1,200', 1200],
  ['1.200,50', 1200.5],
  ['NT$ 1 200', 1200],
  ['', null],
  ['#VALUE!', null],
])('reads the amount "%s" as %s', (text, expected) => {
  expect(parseSpreadsheetAmount(text)).toBe(expected);
});
