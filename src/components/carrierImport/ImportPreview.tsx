import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, EmptyState } from '@/components/ui';
import {
  type CarrierImportEntry,
  type CarrierImportPlan,
  hasChanges,
  IMPORT_GROUPS,
  type ImportGroup,
} from '@/domain/carrierImport';
import { spacing } from '@/theme';

import { ImportGroupTabs } from './ImportGroupTabs';
import { ImportPreviewRow } from './ImportPreviewRow';

interface ImportPreviewProps {
  plan: CarrierImportPlan;
}

export function ImportPreview({ plan }: ImportPreviewProps): ReactElement {
  const { t } = useTranslation();
  const [selectedGroup, setSelectedGroup] = useState<ImportGroup>();
  const group = selectedGroup ?? IMPORT_GROUPS.find((name) => plan[name].length > 0) ?? 'new';

  return (
    <FlashList<CarrierImportEntry>
      data={plan[group]}
      renderItem={({ item }) => <ImportPreviewRow entry={item} />}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <View style={styles.header}>
          {!hasChanges(plan) && (
            <Banner
              icon="information-circle-outline"
              tone="info"
              message={t('carrierImport.preview.nothingNew')}
            />
          )}
          <ImportGroupTabs plan={plan} value={group} onChange={setSelectedGroup} />
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon="receipt-outline"
          tone="neutral"
          title={t('carrierImport.preview.emptyGroup')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.gap, paddingHorizontal: spacing.gutter, paddingVertical: spacing.gap },
});
