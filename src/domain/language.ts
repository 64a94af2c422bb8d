export const LANGUAGES = [
  'zh-Hant',
  'zh-Hans',
  'en',
  'vi',
  'th',
  'id',
  'fil',
  'km',
  'hi',
  'ja',
  'ko',
  'ms',
] as const;

export type Language = (typeof LANGUAGES)[number];

/** Android still reports these superseded ISO 639 codes. */
const LANGUAGE_BY_LEGACY_CODE: Record<string, Language> = { in: 'id', tl: 'fil' };

const TRADITIONAL_CHINESE_SUBTAGS = ['Hant', 'TW', 'HK', 'MO'];

function parseLanguageTag(languageTag: string): Language | undefined {
  const [code = '', ...subtags] = languageTag.split('-');
  if (code !== 'zh') {
    return LANGUAGE_BY_LEGACY_CODE[code] ?? LANGUAGES.find((language) => language === code);
  }
  // The first subtag is the script when the tag has one, and the region otherwise.
  return TRADITIONAL_CHINESE_SUBTAGS.includes(subtags[0] ?? '') ? 'zh-Hant' : 'zh-Hans';
}

/** Returns the first supported language among the BCP 47 `languageTags`, or English. */
export function matchLanguage(languageTags: string[]): Language {
  return languageTags.map(parseLanguageTag).find(Boolean) ?? 'en';
}

export function isChinese(language: Language): boolean {
  return language.startsWith('zh');
}
