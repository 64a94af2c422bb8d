import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui';
import { type Deal, type DealStatus, getDealStatus } from '@/domain/deal';
import { useFormatters } from '@/hooks/useFormatters';
import type { ColorName } from '@/theme';

const COLOR_BY_STATUS: Record<DealStatus, ColorName> = {
  upcoming: 'info',
  active: 'textMuted',
  endsTomorrow: 'prize',
  endsToday: 'prize',
  expired: 'error',
};

interface DealStatusTextProps {
  deal: Deal;
  today: string;
}

export function DealStatusText({ deal, today }: DealStatusTextProps): ReactElement {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const status = getDealStatus(deal, today);
  const date = formatShortDate(status === 'upcoming' ? deal.validFrom : deal.validTo);

  return (
    <Text variant="caption" color={COLOR_BY_STATUS[status]}>
      {t(`deals.status.${status}`, { date })}
    </Text>
  );
}
