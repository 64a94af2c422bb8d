import type { Display } from '@/adapters/display/Display';

/** A browser cannot set the brightness, so this only records the mode. */
export class FakeDisplay implements Display {
  isBarcodeModeEnabled = false;

  async enableBarcodeMode(): Promise<void> {
    this.isBarcodeModeEnabled = true;
  }

  async disableBarcodeMode(): Promise<void> {
    this.isBarcodeModeEnabled = false;
  }
}
