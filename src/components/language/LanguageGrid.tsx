import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text, Touchable } from '@/components/ui';
import { type Language, LANGUAGES } from '@/domain/language';
import { useLanguage } from '@/hooks/useLanguage';
import { LANGUAGE_NAMES } from '@/i18n/languageNames';
import { colors, radii, sizes, spacing, tones } from '@/theme';

const MAX_TWO_COLUMN_FONT_SCALE = 1.3;

interface LanguageGridProps {
  onSelect(language: Language): void;
}

export function LanguageGrid({ onSelect }: LanguageGridProps): ReactElement {
  const { t } = useTranslation();
  const currentLanguage = useLanguage();
  const isSingleColumn = useWindowDimensions().fontScale > MAX_TWO_COLUMN_FONT_SCALE;

  return (
    <View role="radiogroup" aria-label={t('more.language')} style={styles.grid}>
      {LANGUAGES.map((language) => (
        <Touchable
          key={language}
          role="radio"
          aria-label={LANGUAGE_NAMES[language].nativeName}
          aria-checked={language === currentLanguage}
          accessibilityLanguage={language}
          onPress={() => onSelect(language)}
          style={[
            styles.option,
            isSingleColumn && styles.fullWidthOption,
            language === currentLanguage && styles.selectedOption,
          ]}
        >
          <Text font="bold" language={language}>
            {LANGUAGE_NAMES[language].nativeName}
          </Text>
          <Text variant="label" color="textMuted" language="en">
            {LANGUAGE_NAMES[language].englishName}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
  option: {
    flexGrow: 1,
    flexBasis: '40%',
    justifyContent: 'center',
    padding: spacing.gap - sizes.border,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  fullWidthOption: { flexBasis: '100%' },
  selectedOption: { borderColor: colors.accent, backgroundColor: tones.accent.background },
});
