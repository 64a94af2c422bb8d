import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Logo } from '@/components/app/Logo';
import { Button, Card, IconTile, Text } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { useAccount } from '@/hooks/useAccount';
import { useBackupSummary } from '@/hooks/useBackupSummary';
import { iconSizes, spacing } from '@/theme';

import { SignOutNotice } from './SignOutNotice';

interface AccountCardProps {
  onOpenAccount(): void;
}

export function AccountCard({ onOpenAccount }: AccountCardProps): ReactElement {
  const { t } = useTranslation();
  const { loadCloudCopy } = useServices();
  const { backupStatus, pauseReason, signOutReason } = useAccount();
  const { icon, tone, title, subtitle } = useBackupSummary();
  const isGuest = backupStatus === 'guest';

  function openRestoreOptions(): void {
    if (pauseReason === 'unseenCloudCopy') {
      void loadCloudCopy();
    }
    onOpenAccount();
  }

  return (
    <Card>
      <View style={styles.summary}>
        {isGuest ? <Logo size={iconSizes.illustration} /> : <IconTile icon={icon} tone={tone} />}
        <View style={styles.texts}>
          <Text variant="subtitle" font="bold">
            {title}
          </Text>
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        </View>
      </View>
      {signOutReason !== 'deleted' && <SignOutNotice />}
      {backupStatus === 'paused' ? (
        <Button label={t('account.chooseData')} onPress={openRestoreOptions} />
      ) : (
        <Button
          label={t(isGuest ? 'account.signIn' : 'account.title')}
          variant="secondary"
          onPress={onOpenAccount}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  texts: { flex: 1 },
});
