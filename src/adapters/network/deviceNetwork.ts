import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { Network } from './Network';

/** An undetermined state counts as connected, so that requests are still attempted. */
function isConnected(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export const deviceNetwork: Network = {
  async checkIsConnected() {
    return isConnected(await getNetworkStateAsync());
  },
  subscribeToConnectivity(listener) {
    const subscription = addNetworkStateListener((state) => listener(isConnected(state)));
    return () => subscription.remove();
  },
};
