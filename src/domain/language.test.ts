import { matchLanguage } from './language';

test.each([
  ['id-ID', 'id'],
  ['in-ID', 'id'],
  ['fil-PH', 'fil'],
  ['tl-PH', 'fil'],
  ['km', 'km'],
  ['zh-TW', 'zh-Hant'],
  ['zh-Hant-CN', 'zh-Hant'],
  ['zh-Hans-TW', 'zh-Hans'],
  ['zh', 'zh-Hans'],
])('matches the tag %s to %s', (languageTag, expected) => {
  expect(matchLanguage([languageTag])).toBe(expected);
});

test('skips unsupported languages in the preference list', () => {
  expect(matchLanguage(['jv-ID', 'id-ID', 'en-US'])).toBe('id');
});

test('falls back to English', () => {
  expect(matchLanguage(['de-DE'])).toBe('en');
});
