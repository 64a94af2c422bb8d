export interface Network {
  checkIsConnected(): Promise<boolean>;
  /** Calls `listener` on each connectivity change. Returns the unsubscribe function. */
  subscribeToConnectivity(listener: (isConnected: boolean) => void): () => void;
}
