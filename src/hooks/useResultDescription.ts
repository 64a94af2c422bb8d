import { useTranslation } from 'react-i18next';

import type { InvoiceWithResult } from '@/domain/invoiceResult';
import { useClaimState } from '@/hooks/useClaimState';
import { useFormatters } from '@/hooks/useFormatters';
import { useWinningPeriod } from '@/hooks/useWinningPeriod';

/** Returns the sentence that qualifies a result badge, or `null` if the badge is sufficient. */
export function useResultDescription({ invoice, result }: InvoiceWithResult): string | null {
  const { t } = useTranslation();
  const { formatDateWithYear } = useFormatters();
  const period = useWinningPeriod(invoice.periodId);
  const claimState = useClaimState({ invoice, result });

  if (result.status === 'ineligible') {
    return result.reason && t(`result.ineligibleReason.${result.reason}`);
  }
  if (period && claimState === 'closed') {
    return t('result.windowClosed', { date: formatDateWithYear(period.claimEnd) });
  }
  const isCloudUnchecked =
    result.status === 'noRegularPrize' || (result.status === 'won' && result.isCloudUnchecked);
  return isCloudUnchecked ? t('result.cloudUnchecked') : null;
}
