import { type Language, LANGUAGES } from '@/domain/language';

import { resources } from './resources';

const PLURAL_SUFFIX = /_(one|other)$/;

function flattenMessages(node: unknown, keyPath: string[] = []): [string, string][] {
  if (typeof node === 'string') {
    return [[keyPath.join('.'), node]];
  }
  return Object.entries(node as object).flatMap(([key, child]) =>
    flattenMessages(child, [...keyPath, key]),
  );
}

function getMessages(language: Language) {
  return Object.fromEntries(flattenMessages(resources[language].translation));
}

function listPlaceholders(message = '') {
  return [...new Set(message.match(/{{.*?}}|<\/?\w+\s?\/?>/g))].sort();
}

const englishMessages = getMessages('en');

describe.each(LANGUAGES)('%s', (language) => {
  const messages = Object.entries(getMessages(language));

  test('has the English keys, with the plural forms of its own grammar', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = Object.keys(englishMessages).flatMap((key) =>
      pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
    );

    expect(messages.map(([key]) => key).sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  test('has the English placeholders in every message', () => {
    const mismatches = messages.filter(
      ([key, message]) =>
        listPlaceholders(message).join() !== listPlaceholders(englishMessages[key]).join(),
    );

    expect(mismatches).toEqual([]);
  });

  test('has no empty message', () => {
    expect(messages.filter(([, message]) => message.trim() === '')).toEqual([]);
  });
});
