export interface Display {
  /** Raises the brightness to its maximum and keeps the screen awake. Idempotent. */
  enableBarcodeMode(): Promise<void>;
  /** Reverts `enableBarcodeMode`. Idempotent. */
  disableBarcodeMode(): Promise<void>;
}
