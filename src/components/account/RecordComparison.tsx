import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { RECORD_LIST_NAMES, type RecordCounts } from '@/domain/backupDocument';
import { useFormatters } from '@/hooks/useFormatters';
import { colors, radii, spacing } from '@/theme';

const COLUMNS = [
  { side: 'phone', icon: 'phone-portrait-outline' },
  { side: 'cloud', icon: 'cloud-outline' },
] as const;

export interface RecordComparisonProps {
  counts: Record<'phone' | 'cloud', RecordCounts>;
}

export function RecordComparison({ counts }: RecordComparisonProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();

  return (
    <View style={styles.table}>
      <View aria-hidden style={styles.row}>
        <View style={styles.cell} />
        {COLUMNS.map(({ side, icon }) => (
          <View key={side} style={[styles.cell, styles.columnHeader]}>
            <Icon name={icon} size="small" color="textMuted" />
            <Text variant="label" color="textMuted" align="center">
              {t(`restore.${side}`)}
            </Text>
          </View>
        ))}
      </View>
      {RECORD_LIST_NAMES.map((name) => (
        <View
          key={name}
          accessible
          role="group"
          aria-label={t('restore.comparison', {
            records: t(`account.records.${name}`),
            phoneCount: counts.phone[name],
            cloudCount: counts.cloud[name],
          })}
          style={styles.row}
        >
          <Text variant="caption" color="textMuted" style={styles.cell}>
            {t(`account.records.${name}`)}
          </Text>
          {COLUMNS.map(({ side }) => (
            <Text key={side} font="bold" align="center" style={styles.cell}>
              {formatNumber(counts[side][name])}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: {
    gap: spacing.small,
    padding: spacing.gap,
    borderRadius: radii.image,
    backgroundColor: colors.background,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  cell: { flex: 1 },
  columnHeader: { alignItems: 'center', alignSelf: 'flex-start' },
});
