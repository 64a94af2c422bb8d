import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Text } from '@/components/ui';
import {
  findLanguageSupport,
  type HelpLine,
  LANGUAGE_SUPPORT_LEVELS,
  type LanguageSupport,
} from '@/domain/helpLine';
import { useLanguage } from '@/hooks/useLanguage';
import { LANGUAGE_NAMES } from '@/i18n/languageNames';
import { spacing, type Tone } from '@/theme';

/** The entry of `zh-Hant` in LANGUAGE_NAMES names a script, which does not apply to a call. */
const SPOKEN_CHINESE_NAME = '中文';

const TONE_BY_SUPPORT: Record<LanguageSupport, Tone> = {
  spoken: 'success',
  officeHours: 'prize',
  interpreter: 'info',
};

interface HelpLineLanguagesProps {
  helpLine: HelpLine;
}

export function HelpLineLanguages({ helpLine }: HelpLineLanguagesProps): ReactElement {
  const { t } = useTranslation();
  const support = findLanguageSupport(helpLine, useLanguage());
  const levels = LANGUAGE_SUPPORT_LEVELS.filter((level) => helpLine.languages?.[level]);

  return (
    <View style={styles.container}>
      {support && (
        <Badge
          label={t(`helpLines.support.${support}`)}
          tone={TONE_BY_SUPPORT[support]}
          style={styles.badge}
        />
      )}
      {levels.map((level) => (
        <View key={level}>
          <Text variant="label" color="textMuted">
            {t(`helpLines.languages.${level}`)}
          </Text>
          <Text variant="caption">
            {helpLine.languages?.[level]?.map((language, index) => (
              <Text key={language} language={language}>
                {index > 0 && ', '}
                {language === 'zh-Hant' ? SPOKEN_CHINESE_NAME : LANGUAGE_NAMES[language].nativeName}
              </Text>
            ))}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.small, paddingBottom: spacing.small },
  badge: { alignSelf: 'flex-start' },
});
