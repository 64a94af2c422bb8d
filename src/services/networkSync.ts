import { combineSubscriptions } from '@/domain/subscriptions';

import type { CoreServices } from './coreServices';

/** Mirrors the device's connectivity into `networkStore` until the returned function is called. */
export function startNetworkSync(services: CoreServices): () => void {
  const { adapters, networkStore, subscribeToForeground } = services;

  function publishConnectivity(isConnected: boolean): void {
    const isOffline = !isConnected;
    if (networkStore.getState().isOffline !== isOffline) {
      networkStore.setState({ isOffline });
    }
  }

  function checkConnectivity(): void {
    adapters.network.checkIsConnected().then(publishConnectivity, console.warn);
  }

  checkConnectivity();
  return combineSubscriptions([
    adapters.network.subscribeToConnectivity(publishConnectivity),
    // Android reports no network while it blocks background data, and emits no event afterwards.
    subscribeToForeground(checkConnectivity),
  ]);
}
