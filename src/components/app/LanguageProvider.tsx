import type { i18n as I18n } from 'i18next';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';

import { LanguageContext } from '@/context/LanguageContext';
import type { Language } from '@/domain/language';

interface LanguageProviderProps {
  i18n: I18n;
  children: ReactNode;
}

export function LanguageProvider({ i18n, children }: LanguageProviderProps): ReactElement {
  const language = useTranslation(undefined, { i18n }).i18n.language as Language;

  return (
    <I18nextProvider i18n={i18n}>
      <LanguageContext value={language}>{children}</LanguageContext>
    </I18nextProvider>
  );
}
