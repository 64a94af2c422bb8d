import { nativeBuildVersion } from 'expo-application';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Logo } from '@/components/app/Logo';
import { Card, Header, ListRow, Screen, SectionTitle, Text } from '@/components/ui';
import { APP_NAME } from '@/constants';
import type { RootScreenProps } from '@/navigation/types';
import { spacing } from '@/theme';

const LOGO_SIZE = 88;

const CREDITS = [
  { name: 'lottery', icon: 'trophy-outline', tone: 'prize' },
  { name: 'places', icon: 'map-outline', tone: 'success' },
  { name: 'content', icon: 'pricetags-outline', tone: 'accent' },
  { name: 'translation', icon: 'language', tone: 'info' },
] as const;

export function AboutScreen({ navigation }: RootScreenProps<'About'>): ReactElement {
  const { t } = useTranslation();
  const version = [Constants.expoConfig?.version, nativeBuildVersion && `(${nativeBuildVersion})`]
    .filter(Boolean)
    .join(' ');

  return (
    <Screen header={<Header title={t('more.about')} onBack={navigation.goBack} />}>
      <View style={styles.brand}>
        <Logo size={LOGO_SIZE} />
        <Text variant="title" font="bold">
          {APP_NAME}
        </Text>
        <Text variant="caption" color="textMuted" selectable>
          {t('about.version', { version })}
        </Text>
      </View>
      <Text align="center">{t('about.tagline')}</Text>
      <SectionTitle>{t('about.sourcesSection')}</SectionTitle>
      <Card isList>
        {CREDITS.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`about.${name}Title`)}
            subtitle={t(`about.${name}Message`)}
          />
        ))}
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: spacing.tiny },
});
