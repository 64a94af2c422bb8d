import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Card, ListRow, Text } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { wasBackedUpToOtherAccount } from '@/domain/accountState';
import { countRecords, hasRecords } from '@/domain/backupDocument';
import { useAccount } from '@/hooks/useAccount';
import { useFormatters } from '@/hooks/useFormatters';
import { useLocalRecordCounts } from '@/hooks/useLocalRecordCounts';
import { useSuccessToast } from '@/hooks/useSuccessToast';
import type { CloudCopy } from '@/stores/accountStore';

import { CarrierChoiceSheet } from './CarrierChoiceSheet';
import { RecordComparison } from './RecordComparison';
import { RestoreOptions } from './RestoreOptions';

interface RestoreCardProps {
  cloudCopy: CloudCopy;
}

export function RestoreCard({ cloudCopy }: RestoreCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { cancelRestore, replaceWithCloudCopy } = useServices();
  const state = useAccount();
  const phoneCounts = useLocalRecordCounts();
  const toastOnSuccess = useSuccessToast();
  if (!phoneCounts) {
    return null;
  }

  const counts = { phone: phoneCounts, cloud: countRecords(cloudCopy.records) };
  const isRestoring = state.runningOperation === 'restore';

  return (
    <Card>
      <ListRow
        icon="cloud"
        tone="info"
        title={t('restore.foundTitle')}
        subtitle={t('account.lastBackup', { time: formatDateTime(cloudCopy.savedAt) })}
      />
      <RecordComparison counts={counts} />
      {hasRecords(phoneCounts) && !isRestoring ? (
        <>
          {wasBackedUpToOtherAccount(state) && (
            <Banner icon="warning" tone="prize" message={t('restore.otherAccount.message')} />
          )}
          <Text variant="caption">{t('restore.chooseMessage')}</Text>
          <RestoreOptions counts={counts} />
        </>
      ) : (
        <Button
          label={t('account.restore')}
          icon="cloud-download-outline"
          isLoading={isRestoring}
          isDisabled={state.runningOperation !== null}
          onPress={() => toastOnSuccess(replaceWithCloudCopy(), t('restore.done'))}
        />
      )}
      {!isRestoring && <Button label={t('restore.later')} variant="text" onPress={cancelRestore} />}
      {state.carrierCandidates && <CarrierChoiceSheet carriers={state.carrierCandidates} />}
    </Card>
  );
}
