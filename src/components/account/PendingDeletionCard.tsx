import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, ListRow } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { useAccount } from '@/hooks/useAccount';
import { useBackupSummary } from '@/hooks/useBackupSummary';
import { useGuardedWrite } from '@/hooks/useGuardedWrite';

export function PendingDeletionCard(): ReactElement {
  const { t } = useTranslation();
  const { sendPendingRequests } = useServices();
  const { runningOperation } = useAccount();
  const summary = useBackupSummary();
  const guardWrite = useGuardedWrite();

  return (
    <Card>
      <ListRow {...summary} />
      <Button
        label={t('common.retry')}
        isLoading={runningOperation === 'deletion'}
        onPress={() => guardWrite(sendPendingRequests)}
      />
    </Card>
  );
}
