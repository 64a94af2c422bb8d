import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RecentPeriods } from '@/components/invoices/RecentPeriods';
import { EmptyState } from '@/components/ui';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface ImportOutcomeProps {
  importedCount: number;
}

export function ImportOutcome({ importedCount }: ImportOutcomeProps): ReactElement {
  const { t } = useTranslation();
  const title =
    importedCount > 0
      ? t('carrierImport.done.imported', { count: importedCount })
      : t('carrierImport.done.updated');
  useAnnouncement(title);

  return (
    <>
      <View>
        <EmptyState
          icon="checkmark-circle-outline"
          tone="success"
          title={title}
          message={t('carrierImport.done.message')}
        />
      </View>
      <RecentPeriods />
    </>
  );
}
