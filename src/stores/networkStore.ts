import { createStore, type StoreApi } from 'zustand';

export type NetworkStore = StoreApi<{ isOffline: boolean }>;

export function createNetworkStore(): NetworkStore {
  return createStore(() => ({ isOffline: false }));
}
