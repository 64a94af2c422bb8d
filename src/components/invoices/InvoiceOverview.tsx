import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui';
import type { InvoiceWithResult } from '@/domain/invoiceResult';
import { useFormatters } from '@/hooks/useFormatters';
import { useResultDescription } from '@/hooks/useResultDescription';
import { spacing } from '@/theme';

import { InvoiceNumber } from './InvoiceNumber';
import { PrizeLabel } from './PrizeLabel';
import { ResultBadge } from './ResultBadge';

/** The width of an invoice number at a font scale of 1. The badge wraps rather than the number. */
const MIN_TEXT_WIDTH = 112;

export function InvoiceOverview({ invoice, result }: InvoiceWithResult): ReactElement {
  const { formatMoney, formatShortDate } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const description = useResultDescription({ invoice, result });
  const { number, date, store, totalTwd } = invoice;
  const purchase = [
    date && formatShortDate(date),
    store,
    totalTwd !== null && formatMoney(totalTwd),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <View>
      <View style={styles.row}>
        <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <InvoiceNumber number={number} result={result} />
          {result.status === 'won' && <PrizeLabel result={result} />}
          {purchase ? (
            <Text variant="caption" color="textMuted" numberOfLines={2}>
              {purchase}
            </Text>
          ) : null}
        </View>
        <ResultBadge invoice={invoice} result={result} />
      </View>
      {description ? (
        <Text variant="caption" color="textMuted">
          {description}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.small },
  texts: { flexGrow: 1 },
});
