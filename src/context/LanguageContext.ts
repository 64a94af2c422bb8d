import { createContext } from 'react';

import type { Language } from '@/domain/language';

/** Every Text reads the language, and a context read costs less than an i18next subscription. */
export const LanguageContext = createContext<Language>('en');
