import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ListRow } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { useAccount } from '@/hooks/useAccount';
import { useGuardedWrite } from '@/hooks/useGuardedWrite';

export function ProfileCard(): ReactElement | null {
  const { t } = useTranslation();
  const { signOut } = useServices();
  const { account } = useAccount();
  const guardWrite = useGuardedWrite();
  if (!account) {
    return null;
  }

  return (
    <Card isList>
      <ListRow icon="person" tone="accent" title={t('account.signedIn')} subtitle={account.email} />
      <ListRow
        icon="log-out-outline"
        title={t('account.signOut.action')}
        subtitle={t('account.signOut.hint')}
        onPress={() => guardWrite(signOut)}
      />
    </Card>
  );
}
