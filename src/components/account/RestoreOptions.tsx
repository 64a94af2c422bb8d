import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { useAccount } from '@/hooks/useAccount';
import { useSuccessToast } from '@/hooks/useSuccessToast';

import { DestructiveRow } from './DestructiveRow';
import { RecordComparison, type RecordComparisonProps } from './RecordComparison';

export function RestoreOptions({ counts }: RecordComparisonProps): ReactElement {
  const { t } = useTranslation();
  const { mergeCloudCopy, replaceWithCloudCopy, overwriteCloudCopy } = useServices();
  const isDisabled = useAccount().runningOperation !== null;
  const toastOnSuccess = useSuccessToast();

  return (
    <View>
      <ListRow
        icon="git-merge"
        tone="success"
        title={t('restore.merge.action')}
        subtitle={t('restore.merge.hint')}
        isDisabled={isDisabled}
        onPress={() => toastOnSuccess(mergeCloudCopy(), t('restore.done'))}
      />
      <DestructiveRow
        textKey="restore.replace"
        icon="cloud-download-outline"
        isDisabled={isDisabled}
        onConfirm={() => toastOnSuccess(replaceWithCloudCopy(), t('restore.done'))}
      >
        <RecordComparison counts={counts} />
      </DestructiveRow>
      <DestructiveRow
        textKey="restore.overwrite"
        icon="cloud-upload-outline"
        isDisabled={isDisabled}
        onConfirm={() => toastOnSuccess(overwriteCloudCopy(), t('account.backedUp'))}
      >
        <RecordComparison counts={counts} />
      </DestructiveRow>
    </View>
  );
}
