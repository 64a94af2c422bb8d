import type { ReactElement } from 'react';

import { Text } from '@/components/ui';
import type { Invoice } from '@/domain/invoice';
import { useFormatters } from '@/hooks/useFormatters';

interface PurchaseCaptionProps {
  invoice: Pick<Invoice, 'date' | 'store' | 'totalTwd'>;
}

export function PurchaseCaption({ invoice }: PurchaseCaptionProps): ReactElement | null {
  const { formatMoney, formatShortDate } = useFormatters();
  const { date, store, totalTwd } = invoice;
  const parts = [date && formatShortDate(date), store, totalTwd !== null && formatMoney(totalTwd)];
  const caption = parts.filter(Boolean).join(' · ');

  return caption ? (
    <Text variant="caption" color="textMuted">
      {caption}
    </Text>
  ) : null;
}
