import { useStore } from 'zustand';

import { useServices } from '@/context/ServicesContext';
import type { Win } from '@/domain/invoiceResult';
import { listClaimableWins, type SavedScan } from '@/domain/scanResult';
import { useToday } from '@/hooks/useToday';

/** Follows the stored periods, so a scan also wins when its numbers arrive after it. */
export function useClaimableWins(scans: readonly SavedScan[]): Win[] {
  const periods = useStore(useServices().recordsStore, (state) => state.periods);
  return listClaimableWins(scans, periods, useToday());
}
