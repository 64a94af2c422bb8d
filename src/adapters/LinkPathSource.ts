/** A device feature that opens the app at a link path, such as `scan` or `results/2026-09`. */
export interface LinkPathSource {
  /** The path that launched the app, or null after an ordinary launch. */
  getInitialPath(): Promise<string | null>;
  /** Reports the paths opened while the app runs. Returns the unsubscribe function. */
  subscribeToPaths(listener: (path: string) => void): () => void;
}
