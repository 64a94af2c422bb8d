import { useStore } from 'zustand';

import { useServices } from '@/context/ServicesContext';

export function useIsOffline(): boolean {
  return useStore(useServices().networkStore, (state) => state.isOffline);
}
