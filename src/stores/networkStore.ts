import { createStore, type StoreApi } from 'zustand';

import type { Network } from '@/adapters/network/Network';

export type NetworkStore = StoreApi<{ isOffline: boolean }>;

export function createNetworkStore(): NetworkStore {
  return createStore(() => ({ isOffline: false }));
}

/** Mirrors `network` into `networkStore` until the returned function is called. */
export function startNetworkSync(networkStore: NetworkStore, network: Network): () => void {
  function publishConnectivity(isConnected: boolean): void {
    if (networkStore.getState().isOffline === isConnected) {
      networkStore.setState({ isOffline: !isConnected });
    }
  }

  network.checkIsConnected().then(publishConnectivity, console.warn);
  return network.subscribeToConnectivity(publishConnectivity);
}
