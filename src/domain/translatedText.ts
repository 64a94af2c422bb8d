import * as z from 'zod';

import { type Language, LANGUAGES } from './language';

/** Text by language code. Keys are unrestricted, because the server may add a language. */
export const translatedTextSchema = z.record(z.string(), z.string());

type TranslatedText = z.infer<typeof translatedTextSchema>;

export interface Translation {
  text: string;
  /** `undefined` when there is no text, or its language is unknown to this version. */
  language: Language | undefined;
}

/**
 * Selects `language`, then English, then the remaining entry: the server sends the original
 * when it has neither.
 */
export function selectTranslation(translations: TranslatedText, language: Language): Translation {
  const code = [language, 'en', ...Object.keys(translations)].find((key) => translations[key]);
  return {
    text: translations[code ?? language] ?? '',
    language: LANGUAGES.find((candidate) => candidate === code),
  };
}
