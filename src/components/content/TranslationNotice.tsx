import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import type { Translation } from '@/domain/translatedText';
import { useLanguage } from '@/hooks/useLanguage';
import { LANGUAGE_NAMES } from '@/i18n/languageNames';

interface TranslationNoticeProps {
  translations: Translation[];
}

/** Names the first language among `translations` that is not the reader's, if there is one. */
export function TranslationNotice({ translations }: TranslationNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const readerLanguage = useLanguage();
  const fallbackLanguage = translations
    .map(({ language }) => language)
    .find((language) => language && language !== readerLanguage);

  if (!fallbackLanguage) {
    return null;
  }
  const language = LANGUAGE_NAMES[fallbackLanguage].nativeName;
  return <Banner icon="language" tone="info" message={t('content.notTranslated', { language })} />;
}
