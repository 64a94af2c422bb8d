import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui';
import { calculateNetPayout } from '@/domain/prize';
import { useFormatters } from '@/hooks/useFormatters';

import { ValueRow } from './ValueRow';

interface PayoutRowsProps {
  amountTwd: number;
}

export function PayoutRows({ amountTwd }: PayoutRowsProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const payoutTwd = calculateNetPayout(amountTwd);

  return (
    <>
      <ValueRow label={t('claim.tax')}>
        <Text>{formatMoney(amountTwd - payoutTwd)}</Text>
      </ValueRow>
      <ValueRow label={t('claim.payout')}>
        <Text font="bold" color="prize">
          {formatMoney(payoutTwd)}
        </Text>
      </ValueRow>
    </>
  );
}
