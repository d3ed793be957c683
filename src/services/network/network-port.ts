export interface Network {
  /**
   * Calls `listener` with the current connectivity, then on each change.
   * Returns the unsubscribe function.
   */
  subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void;
}
