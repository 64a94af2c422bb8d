import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Text } from '@/components/ui';
import type { PeriodSummary } from '@/domain/periodSummary';
import { useFormatters } from '@/hooks/useFormatters';

interface PeriodTotalsProps {
  summary: PeriodSummary;
}

export function PeriodTotals({ summary }: PeriodTotalsProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const totals = [
    { label: t('invoiceList.invoices'), value: formatNumber(summary.invoiceCount) },
    { label: t('invoiceList.spent'), value: formatNumber(summary.spentTwd) },
    {
      label: t('invoiceList.won'),
      value: summary.hasWinningNumbers ? formatNumber(summary.wonTwd) : '–',
      isHighlighted: summary.unclaimedTwd > 0,
    },
  ];

  return (
    <Card style={styles.card}>
      {totals.map(({ label, value, isHighlighted }) => (
        <View key={label} accessible style={styles.total}>
          <Text variant="subtitle" font="bold" color={isHighlighted ? 'prize' : 'text'}>
            {value}
          </Text>
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap' },
  total: { flexGrow: 1, alignItems: 'center' },
});
