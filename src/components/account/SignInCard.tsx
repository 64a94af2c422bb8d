import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Logo } from '@/components/app/Logo';
import { Card, ListRow, Text } from '@/components/ui';
import { spacing } from '@/theme';

import { ProviderButtons } from './ProviderButtons';

const LOGO_SIZE = 80;

export function SignInCard(): ReactElement {
  const { t } = useTranslation();

  return (
    <Card>
      <View style={styles.introduction}>
        <Logo size={LOGO_SIZE} />
        <Text role="heading" variant="subtitle" font="bold" align="center">
          {t('account.status.guest')}
        </Text>
        <Text variant="caption" color="textMuted" align="center">
          {t('account.status.guestHint')}
        </Text>
      </View>
      <View>
        <ListRow
          icon="cloud-upload"
          tone="info"
          title={t('account.benefits.automaticTitle')}
          subtitle={t('account.benefits.automaticMessage')}
        />
        <ListRow
          icon="phone-portrait"
          tone="success"
          title={t('account.benefits.restoreTitle')}
          subtitle={t('account.benefits.restoreMessage')}
        />
      </View>
      <ProviderButtons />
      <Text variant="label" color="textMuted" align="center">
        {t('account.signInOptional')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: spacing.tiny, paddingTop: spacing.small },
});
