import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';
import type { Deal } from '@/domain/deal';
import type { Tone } from '@/theme';

const TONE_BY_KIND: Record<Deal['kind'], Tone> = {
  bogo: 'accent',
  discount: 'success',
  other: 'info',
};

interface DealBadgeProps {
  deal: Deal;
}

export function DealBadge({ deal: { kind, offer } }: DealBadgeProps): ReactElement {
  const { t } = useTranslation();
  const label = offer
    ? t(`deals.offers.${offer.type}`, { replace: offer })
    : t(`deals.kinds.${kind}`);

  return <Badge label={label} tone={TONE_BY_KIND[kind]} />;
}
