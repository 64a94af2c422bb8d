import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { InvoiceNumber } from '@/components/invoices/InvoiceNumber';
import { ResultBadge } from '@/components/invoices/ResultBadge';
import { Text } from '@/components/ui';
import type { InvoiceWithResult } from '@/domain/invoiceResult';
import { formatReceiptPeriod, getPeriodSchedule } from '@/domain/period';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatters } from '@/hooks/useFormatters';
import { useResultDescription } from '@/hooks/useResultDescription';
import { useToday } from '@/hooks/useToday';
import { spacing } from '@/theme';

function usePendingDescription(periodId: string): string {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatters();
  const { drawDate } = getPeriodSchedule(periodId);
  return useToday() > drawDate
    ? t('scan.numbersMissing')
    : t('scan.drawDate', { date: formatLongDate(drawDate) });
}

/** The number, period, total and result of a checked receipt. */
export function ReceiptSummary({ invoice, result }: InvoiceWithResult): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatPeriodMonths } = useFormatters();
  const { number, periodId, totalTwd } = invoice;
  const pendingDescription = usePendingDescription(periodId);
  const resultDescription = useResultDescription({ invoice, result });
  const description = result.status === 'pending' ? pendingDescription : resultDescription;
  const resultLabel =
    result.status === 'won' ? t(`prize.${result.prize}`) : t(`result.${result.status}`);
  useAnnouncement(`${description ?? resultLabel} · ${number}`);

  return (
    <View style={styles.summary}>
      <View style={styles.titleRow}>
        <InvoiceNumber number={number} result={result} variant="subtitle" />
        <ResultBadge invoice={invoice} result={result} />
      </View>
      <Text variant="caption" color="textMuted">
        {`${formatPeriodMonths(periodId)} · ${formatReceiptPeriod(periodId)}`}
        {totalTwd !== null && ` · ${formatMoney(totalTwd)}`}
      </Text>
      {description ? <Text variant="caption">{description}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.tiny },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.tiny,
  },
});
