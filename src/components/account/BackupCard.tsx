import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TotalsCard } from '@/components/invoices/TotalsCard';
import { Button, Card, ListRow } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { RECORD_LIST_NAMES } from '@/domain/backupDocument';
import { useAccount } from '@/hooks/useAccount';
import { useBackupSummary } from '@/hooks/useBackupSummary';
import { useLocalRecordCounts } from '@/hooks/useLocalRecordCounts';
import { useSuccessToast } from '@/hooks/useSuccessToast';

export function BackupCard(): ReactElement {
  const { t } = useTranslation();
  const { backUpNow, loadCloudCopy } = useServices();
  const { backupStatus, runningOperation } = useAccount();
  const summary = useBackupSummary();
  const counts = useLocalRecordCounts();
  const toastOnSuccess = useSuccessToast();
  const isPaused = backupStatus === 'paused';

  return (
    <Card>
      <ListRow {...summary} />
      <TotalsCard
        totals={RECORD_LIST_NAMES.map((name) => ({
          label: t(`account.records.${name}`),
          value: counts?.[name] ?? null,
        }))}
      />
      {!isPaused && (
        <Button
          label={t('account.backUpNow')}
          icon="cloud-upload-outline"
          isLoading={runningOperation === 'backup'}
          isDisabled={runningOperation !== null}
          onPress={() => toastOnSuccess(backUpNow(), t('account.backedUp'))}
        />
      )}
      <Button
        label={t(isPaused ? 'account.chooseData' : 'account.restore')}
        variant={isPaused ? 'primary' : 'secondary'}
        icon="cloud-download-outline"
        isLoading={runningOperation === 'download'}
        isDisabled={runningOperation !== null}
        onPress={loadCloudCopy}
      />
    </Card>
  );
}
