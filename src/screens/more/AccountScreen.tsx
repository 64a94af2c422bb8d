import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountFailureBanner } from '@/components/account/AccountFailureBanner';
import { AccountStatus } from '@/components/account/AccountStatus';
import { DataRemovalCard } from '@/components/account/DataRemovalCard';
import { ProfileCard } from '@/components/account/ProfileCard';
import { SignOutNotice } from '@/components/account/SignOutNotice';
import { Header, Screen } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import type { RootScreenProps } from '@/navigation/types';

export function AccountScreen({ navigation }: RootScreenProps<'Account'>): ReactElement {
  const { t } = useTranslation();
  const { cancelRestore, dismissFailure } = useServices();

  // On blur, not on unmount: a link can cover the screen, and an open restore suspends backups.
  useFocusEffect(
    useCallback(
      () => () => {
        cancelRestore();
        dismissFailure();
      },
      [cancelRestore, dismissFailure],
    ),
  );

  return (
    <Screen header={<Header title={t('account.title')} onBack={navigation.goBack} />}>
      <SignOutNotice />
      <AccountFailureBanner />
      <AccountStatus />
      <ProfileCard />
      <DataRemovalCard />
    </Screen>
  );
}
