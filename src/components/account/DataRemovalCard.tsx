import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Card } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { useAccount } from '@/hooks/useAccount';
import { useGuardedWrite } from '@/hooks/useGuardedWrite';

import { DestructiveRow } from './DestructiveRow';

export function DataRemovalCard(): ReactElement {
  const { t } = useTranslation();
  const { clearDevice, deleteCloudData } = useServices();
  const { account, backupStatus, pendingDeletion } = useAccount();
  const guardWrite = useGuardedWrite();

  return (
    <Card isList>
      {account && !pendingDeletion && (
        <DestructiveRow
          textKey="account.deleteCloud"
          icon="cloud-offline-outline"
          tone="error"
          onConfirm={() => guardWrite(deleteCloudData)}
        />
      )}
      <DestructiveRow
        textKey="account.clearDevice"
        icon="trash-outline"
        tone="error"
        onConfirm={() => guardWrite(clearDevice)}
      >
        {backupStatus === 'upToDate' && (
          <Banner icon="cloud-done" tone="info" message={t('account.clearDevice.backupStays')} />
        )}
        {(backupStatus === 'pending' || backupStatus === 'paused') && (
          <Banner icon="warning" tone="prize" message={t('account.clearDevice.unsavedChanges')} />
        )}
      </DestructiveRow>
    </Card>
  );
}
