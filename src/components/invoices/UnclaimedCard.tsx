import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, ListRow, Text } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { useFormatters } from '@/hooks/useFormatters';
import { useInvoiceQuery } from '@/hooks/useInvoiceQuery';
import { tones } from '@/theme';

import { ClaimDeadline } from './ClaimDeadline';

/** The unclaimed total of all periods, with the nearest deadline. Absent if the total is 0. */
export function UnclaimedCard(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const { data: summaries = [] } = useInvoiceQuery(
    ['unclaimed'],
    useServices().listUnclaimedPeriods,
  );
  const [nearestSummary] = summaries;

  if (!nearestSummary) {
    return null;
  }
  const unclaimedTwd = summaries.reduce((sum, summary) => sum + summary.unclaimedTwd, 0);
  return (
    <Card isList style={styles.card}>
      <ListRow
        icon="cash-outline"
        tone="prize"
        title={
          <Text color="prize">
            {t('claim.amountToClaim', { amount: formatMoney(unclaimedTwd) })}
          </Text>
        }
        subtitle={<ClaimDeadline schedule={nearestSummary.schedule} color="text" />}
        onPress={() => navigation.navigate('Results', { periodId: nearestSummary.periodId })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: tones.prize.background },
});
