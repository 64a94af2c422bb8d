import { BitArray, Code39Reader } from '@zxing/library';

/** Decodes one row of pixels with ZXing, a decoder independent of the app's encoder. */
export function decodeCode39(isBlackByPixel: boolean[]) {
  const row = new BitArray(isBlackByPixel.length);
  isBlackByPixel.forEach((isBlack, index) => isBlack && row.set(index));
  return new Code39Reader().decodeRow(0, row).getText();
}
