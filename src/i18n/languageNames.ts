import type { Language } from '@/domain/language';

export const LANGUAGE_NAMES: Record<Language, { nativeName: string; englishName: string }> = {
  'zh-Hant': { nativeName: '繁體中文', englishName: 'Traditional Chinese' },
  'zh-Hans': { nativeName: '简体中文', englishName: 'Simplified Chinese' },
  en: { nativeName: 'English', englishName: 'English' },
  vi: { nativeName: 'Tiếng Việt', englishName: 'Vietnamese' },
  th: { nativeName: 'ไทย', englishName: 'Thai' },
  id: { nativeName: 'Bahasa Indonesia', englishName: 'Indonesian' },
  fil: { nativeName: 'Filipino', englishName: 'Filipino' },
  km: { nativeName: 'ខ្មែរ', englishName: 'Khmer' },
  hi: { nativeName: 'हिन्दी', englishName: 'Hindi' },
  ja: { nativeName: '日本語', englishName: 'Japanese' },
  ko: { nativeName: '한국어', englishName: 'Korean' },
  ms: { nativeName: 'Bahasa Melayu', englishName: 'Malay' },
};
