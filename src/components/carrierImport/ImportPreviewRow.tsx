import type { TFunction } from 'i18next';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { InvoiceNumber } from '@/components/invoices/InvoiceNumber';
import { PurchaseCaption } from '@/components/invoices/PurchaseCaption';
import { Card, Text } from '@/components/ui';
import type { CarrierImportEntry } from '@/domain/carrierImport';
import { spacing } from '@/theme';

interface ImportPreviewRowProps {
  entry: CarrierImportEntry;
}

/** Returns why `entry` is skipped or cannot win, or `null`. */
function describeEntry(entry: CarrierImportEntry, t: TFunction): string | null {
  const reason = 'reason' in entry ? entry.reason : entry.invoice.ineligibleReason;
  switch (reason) {
    case null:
      return null;
    case 'buyerTaxId':
    case 'zeroTotal':
    case 'voided':
    case 'donated':
      return t(`result.ineligibleReason.${reason}`);
    default:
      return t(`carrierImport.skipReason.${reason}`);
  }
}

export const ImportPreviewRow = memo(function ImportPreviewRow({
  entry,
}: ImportPreviewRowProps): ReactElement {
  const { t } = useTranslation();
  const description = describeEntry(entry, t);

  return (
    <Card style={styles.card}>
      {entry.invoice && (
        <InvoiceNumber number={entry.invoice.number} result={{ status: 'pending' }} />
      )}
      {entry.invoice && <PurchaseCaption invoice={entry.invoice} />}
      {!entry.invoice && 'rowNumber' in entry && (
        <Text font="bold">{t('carrierImport.preview.row', { rowNumber: entry.rowNumber })}</Text>
      )}
      {description ? (
        <Text variant="caption" color="accentText">
          {description}
        </Text>
      ) : null}
      {'previous' in entry && entry.invoice !== entry.previous && (
        <Text variant="caption" color="info">
          {t('carrierImport.preview.willUpdate')}
        </Text>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, marginHorizontal: spacing.gutter, marginBottom: spacing.small },
});
