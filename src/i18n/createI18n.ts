// Hermes has no Intl.PluralRules, which i18next needs to select plural forms.
import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import { createInstance, type i18n as I18n } from 'i18next';

import { type Language, matchLanguage } from '@/domain/language';

import { resources } from './resources';

export function getDeviceLanguage(): Language {
  return matchLanguage(getLocales().map((locale) => locale.languageTag));
}

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    resources,
    lng: language,
    fallbackLng: 'en',
    load: 'currentOnly',
    initAsync: false,
    // React Native renders strings as text, never as markup.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
