import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui';
import type { WonResult } from '@/domain/invoiceResult';
import { useFormatters } from '@/hooks/useFormatters';

interface PrizeLabelProps {
  result: WonResult;
}

export function PrizeLabel({ result: { prize, amountTwd } }: PrizeLabelProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();

  return (
    <Text variant="caption">
      {t('result.prizeWithAmount', { prize: t(`prize.${prize}`), amount: formatMoney(amountTwd) })}
    </Text>
  );
}
