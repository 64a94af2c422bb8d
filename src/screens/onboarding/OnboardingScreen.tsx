import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Logo } from '@/components/app/Logo';
import { LanguageGrid } from '@/components/language/LanguageGrid';
import { Button, Screen, Text } from '@/components/ui';
import { APP_NAME } from '@/constants';
import { useServices } from '@/context/ServicesContext';
import { useGuardedWrite } from '@/hooks/useGuardedWrite';
import { useLanguage } from '@/hooks/useLanguage';
import { spacing } from '@/theme';

const LOGO_SIZE = 80;

export function OnboardingScreen(): ReactElement {
  const { t, i18n } = useTranslation();
  const { updateSettings } = useServices();
  const language = useLanguage();
  const runWrite = useGuardedWrite();

  return (
    <Screen
      footer={
        <Button
          label={t('common.continue')}
          onPress={() => runWrite(() => updateSettings({ language }))}
        />
      }
    >
      <View style={styles.brand}>
        <Logo size={LOGO_SIZE} />
        <Text role="heading" variant="title" font="bold" language="en">
          {APP_NAME}
        </Text>
        <Text color="textMuted" align="center">
          {t('onboarding.chooseLanguage')}
        </Text>
      </View>
      <LanguageGrid onSelect={(selectedLanguage) => i18n.changeLanguage(selectedLanguage)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', paddingTop: spacing.gutter, paddingBottom: spacing.tiny },
});
