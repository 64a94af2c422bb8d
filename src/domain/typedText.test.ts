import typedInputCases from '@test/cases/typed-input.json';

import { carrierCodeSchema } from './carrier';
import { invoiceNumberSchema } from './invoice';
import { normalizeTypedCode } from './typedText';

const SCHEMAS = { carrierCode: carrierCodeSchema, invoiceNumber: invoiceNumberSchema };

test.each(typedInputCases)('$field $input parses as $expected', ({ field, input, expected }) => {
  expect(SCHEMAS[field].safeParse(input).data ?? null).toBe(expected);
});

test.each([
  ['Khmer digits', '០១២៣៤៥៦៧៨៩', '0123456789'],
  ['Devanagari digits', '०१२३४५६७८९', '0123456789'],
  ['an en dash', 'A–B', 'A-B'],
  ['a zero-width space', 'A\u200bB', 'AB'],
])('normalizes %s', (_description, input, expected) => {
  expect(normalizeTypedCode(input)).toBe(expected);
});

test('a non-ASCII letter does not become an ASCII letter by uppercasing', () => {
  expect(invoiceNumberSchema.safeParse('ß12345678').success).toBe(false);
});
