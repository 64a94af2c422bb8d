import type { ResourceLanguage } from 'i18next';

import type { Language } from '@/domain/language';

import en from './locales/en.json';
import fil from './locales/fil.json';
import hi from './locales/hi.json';
import id from './locales/id.json';
import ja from './locales/ja.json';
import km from './locales/km.json';
import ko from './locales/ko.json';
import ms from './locales/ms.json';
import th from './locales/th.json';
import vi from './locales/vi.json';
import zhHans from './locales/zh-Hans.json';
import zhHant from './locales/zh-Hant.json';

export const resources: Record<Language, ResourceLanguage> = {
  'zh-Hant': { translation: zhHant },
  'zh-Hans': { translation: zhHans },
  en: { translation: en },
  vi: { translation: vi },
  th: { translation: th },
  id: { translation: id },
  fil: { translation: fil },
  km: { translation: km },
  hi: { translation: hi },
  ja: { translation: ja },
  ko: { translation: ko },
  ms: { translation: ms },
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}
