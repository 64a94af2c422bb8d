import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ReceiptSummary } from '@/components/scan/ReceiptSummary';
import { Button, Card, Icon, ListRow, Text } from '@/components/ui';
import { getInvoiceResult } from '@/domain/invoiceResult';
import type { SavedScan } from '@/domain/scanResult';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useWinningPeriod } from '@/hooks/useWinningPeriod';
import { sizes, spacing } from '@/theme';

interface ScanCardProps {
  scan: SavedScan;
  onUndo(): void;
}

export function ScanCard({ scan, onUndo }: ScanCardProps): ReactElement {
  const { t } = useTranslation();
  const { invoice, cloudOutcome, change } = scan;
  const period = useWinningPeriod(invoice.periodId);
  const isLargeText = useIsLargeText();
  const isInserted = change.kind === 'inserted';
  const statusColor = isInserted ? 'success' : 'info';

  return (
    <Card style={styles.card}>
      <ReceiptSummary invoice={invoice} result={getInvoiceResult(invoice, period, cloudOutcome)} />
      <View style={[styles.statusRow, isLargeText && styles.wrappingRow]}>
        <Icon name={isInserted ? 'checkmark-circle' : 'copy'} size="small" color={statusColor} />
        <Text
          variant="caption"
          font="bold"
          color={statusColor}
          style={[styles.status, isLargeText && styles.wideStatus]}
        >
          {t(`scan.change.${change.kind}`)}
        </Text>
        {change.kind !== 'unchanged' && (
          <Button
            label={t('common.undo')}
            icon="arrow-undo-outline"
            variant="text"
            isCompact
            onPress={onUndo}
            style={styles.undo}
          />
        )}
      </View>
    </Card>
  );
}

/** Takes the position of `ScanCard` until the first scan. */
export function ScanCardPlaceholder(): ReactElement {
  const { t } = useTranslation();

  return (
    <Card style={styles.placeholder}>
      <ListRow
        icon="receipt-outline"
        tone="accent"
        title={t('scan.emptyTitle')}
        subtitle={t('scan.emptyMessage')}
      />
    </Card>
  );
}

/** Fits a description line, so that the camera preview is not resized between scans. */
const MIN_HEIGHT = 140;

const styles = StyleSheet.create({
  card: { justifyContent: 'space-between', gap: 0, minHeight: MIN_HEIGHT, paddingBottom: 0 },
  placeholder: { justifyContent: 'center', minHeight: MIN_HEIGHT },
  statusRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    minHeight: sizes.touchTarget,
  },
  wrappingRow: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  status: { flex: 1 },
  wideStatus: { minWidth: '80%' },
  undo: { marginRight: -spacing.card },
});
