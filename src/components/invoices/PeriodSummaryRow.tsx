import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type IconName, ListRow, Text } from '@/components/ui';
import { getPeriodStatus, type PeriodStatus, type PeriodSummary } from '@/domain/periodSummary';
import { useFormatters } from '@/hooks/useFormatters';
import type { Tone } from '@/theme';

const STATUS_TILES: Record<PeriodStatus, { icon: IconName; tone: Tone }> = {
  pending: { icon: 'time-outline', tone: 'info' },
  unclaimed: { icon: 'trophy', tone: 'prize' },
  claimed: { icon: 'checkmark-circle-outline', tone: 'success' },
  expired: { icon: 'hourglass-outline', tone: 'neutral' },
  noRegularPrize: { icon: 'cloud-outline', tone: 'info' },
  notWon: { icon: 'receipt-outline', tone: 'neutral' },
};

interface PeriodSummaryRowProps {
  summary: PeriodSummary;
}

export function PeriodSummaryRow({ summary }: PeriodSummaryRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatPeriod } = useFormatters();
  const { periodId, invoiceCount, unclaimedTwd } = summary;
  const status = getPeriodStatus(summary);

  return (
    <ListRow
      {...STATUS_TILES[status]}
      title={formatPeriod(periodId)}
      subtitle={
        <>
          {status === 'unclaimed' ? (
            <Text color="prize">
              {t('claim.amountToClaim', { amount: formatMoney(unclaimedTwd) })}
            </Text>
          ) : (
            t(`result.${status}`)
          )}
          {` · ${t('invoicesHome.invoiceCount', { count: invoiceCount })}`}
        </>
      }
      onPress={() => navigation.navigate('InvoiceList', { periodId })}
    />
  );
}
