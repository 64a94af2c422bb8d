import { getClaimState } from '@/domain/claim';
import type { Invoice } from '@/domain/invoice';
import { getInvoiceResult, type CloudPrizeOutcome, type Win } from '@/domain/invoiceResult';
import { findPeriod, type WinningPeriod } from '@/domain/period';

/** What saving a scan did to the stored invoice. */
type ScanChange =
  { kind: 'inserted' } | { kind: 'updated'; previous: Invoice } | { kind: 'unchanged' };

export interface SavedScan {
  invoice: Invoice;
  cloudOutcome: CloudPrizeOutcome | null;
  change: ScanChange;
}

/** Returns the wins among `scans` that are neither claimed nor past their claim window. */
export function listClaimableWins(
  scans: readonly SavedScan[],
  periods: readonly WinningPeriod[],
  today: string,
): Win[] {
  return scans.flatMap(({ invoice, cloudOutcome }) => {
    const period = findPeriod(periods, invoice.periodId);
    const result = getInvoiceResult(invoice, period, cloudOutcome);
    if (!period || result.status !== 'won') {
      return [];
    }
    const claimState = getClaimState(invoice, period, today);
    return claimState === 'open' || claimState === 'notOpen' ? [{ invoice, result }] : [];
  });
}
