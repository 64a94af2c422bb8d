import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Text } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';

interface TotalsCardProps {
  /** A null `value` is not known yet. */
  totals: { label: string; value: number | null; isHighlighted?: boolean }[];
}

export function TotalsCard({ totals }: TotalsCardProps): ReactElement {
  const { formatNumber } = useFormatters();

  return (
    <Card style={styles.card}>
      {totals.map(({ label, value, isHighlighted }) => (
        <View key={label} accessible style={styles.total}>
          <Text variant="subtitle" font="bold" color={isHighlighted ? 'prize' : 'text'}>
            {value === null ? '–' : formatNumber(value)}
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
