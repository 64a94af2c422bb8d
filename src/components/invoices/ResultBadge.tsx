import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';
import type { InvoiceWithResult } from '@/domain/invoiceResult';
import { useClaimState } from '@/hooks/useClaimState';

const STATUS_TONES = {
  pending: 'info',
  noRegularPrize: 'info',
  notWon: 'neutral',
  ineligible: 'neutral',
} as const;

export function ResultBadge({ invoice, result }: InvoiceWithResult): ReactElement {
  const { t } = useTranslation();
  const claimState = useClaimState({ invoice, result });

  if (result.status !== 'won') {
    return <Badge label={t(`result.${result.status}`)} tone={STATUS_TONES[result.status]} />;
  }
  if (claimState === 'claimed') {
    return <Badge label={t('result.claimed')} tone="success" />;
  }
  if (claimState === 'closed') {
    return <Badge label={t('result.expired')} />;
  }
  return <Badge label={t(`prize.${result.prize}`)} tone="prize" />;
}
