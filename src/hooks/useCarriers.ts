import { useStore } from 'zustand';

import { useServices } from '@/context/ServicesContext';
import type { Carrier } from '@/domain/carrier';

/** Returns the saved carriers, the default one first. */
export function useCarriers(): Carrier[] {
  return useStore(useServices().recordsStore, (state) => state.carriers);
}
