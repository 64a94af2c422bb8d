import type { Language } from './language';

/** `spoken` holds at all hours, and `officeHours` on weekdays only. */
export const LANGUAGE_SUPPORT_LEVELS = ['spoken', 'officeHours', 'interpreter'] as const;

export type LanguageSupport = (typeof LANGUAGE_SUPPORT_LEVELS)[number];

export interface HelpLine {
  number: string;
  purpose: 'police' | 'fireAndAmbulance' | 'withoutSim' | 'work' | 'residence' | 'abuse' | 'fraud';
  hours?: 'allDay' | 'allDayFree';
  /** Confirmed languages only. `zh-Hant` stands for spoken Mandarin. */
  languages?: Partial<Record<LanguageSupport, Language[]>>;
}

export const EMERGENCY_LINES: HelpLine[] = [
  { number: '110', purpose: 'police', hours: 'allDay' },
  { number: '119', purpose: 'fireAndAmbulance', hours: 'allDay' },
  { number: '112', purpose: 'withoutSim' },
];

export const ADVICE_LINES: HelpLine[] = [
  {
    number: '1955',
    purpose: 'work',
    hours: 'allDayFree',
    languages: { spoken: ['zh-Hant', 'en', 'id', 'vi', 'th'], interpreter: ['fil'] },
  },
  {
    number: '1990',
    purpose: 'residence',
    languages: { spoken: ['zh-Hant', 'en', 'ja'], officeHours: ['vi', 'id', 'th', 'km'] },
  },
  {
    number: '113',
    purpose: 'abuse',
    hours: 'allDay',
    languages: { spoken: ['zh-Hant'], interpreter: ['en', 'vi', 'id', 'th', 'km', 'ja'] },
  },
  { number: '165', purpose: 'fraud' },
];

export function findLanguageSupport(
  { languages }: HelpLine,
  language: Language,
): LanguageSupport | undefined {
  const spokenLanguage = language === 'zh-Hans' ? 'zh-Hant' : language;
  return LANGUAGE_SUPPORT_LEVELS.find((level) => languages?.[level]?.includes(spokenLanguage));
}
