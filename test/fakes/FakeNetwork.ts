import type { Network } from '@/adapters/network/Network';

export class FakeNetwork implements Network {
  private readonly listeners = new Set<(isConnected: boolean) => void>();
  private isConnected = true;

  async checkIsConnected() {
    return this.isConnected;
  }

  subscribeToConnectivity(listener: (isConnected: boolean) => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  setConnected(isConnected: boolean) {
    this.isConnected = isConnected;
    this.listeners.forEach((listener) => listener(isConnected));
  }
}
