import { type ClaimState, getClaimState } from '@/domain/claim';
import type { InvoiceWithResult } from '@/domain/invoiceResult';
import { useToday } from '@/hooks/useToday';
import { useWinningPeriod } from '@/hooks/useWinningPeriod';

/** Returns `null` unless `result` is a win. */
export function useClaimState({ invoice, result }: InvoiceWithResult): ClaimState | null {
  const period = useWinningPeriod(invoice.periodId);
  const today = useToday();
  return period && result.status === 'won' ? getClaimState(invoice, period, today) : null;
}
