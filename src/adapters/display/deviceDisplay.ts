import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

import { createTaskQueue } from '@/domain/taskQueue';

import type { Display } from './Display';

const KEEP_AWAKE_TAG = 'barcode';
const MAX_BRIGHTNESS = 1;

/** iOS has one brightness value, and `restoreSystemBrightnessAsync` does nothing there. */
function restoreBrightness(brightness: number): Promise<void> {
  return Platform.OS === 'ios' ? setBrightnessAsync(brightness) : restoreSystemBrightnessAsync();
}

export function createDeviceDisplay(): Display {
  // Calls are queued so that the raised value is never saved as `originalBrightness`.
  const enqueueTask = createTaskQueue();
  let originalBrightness: number | null = null;

  return {
    enableBarcodeMode: () =>
      enqueueTask(async () => {
        originalBrightness ??= await getBrightnessAsync();
        await Promise.all([
          setBrightnessAsync(MAX_BRIGHTNESS),
          activateKeepAwakeAsync(KEEP_AWAKE_TAG),
        ]);
      }),
    disableBarcodeMode: () =>
      enqueueTask(async () => {
        if (originalBrightness === null) {
          return;
        }
        await Promise.all([
          restoreBrightness(originalBrightness),
          deactivateKeepAwake(KEEP_AWAKE_TAG),
        ]);
        originalBrightness = null;
      }),
  };
}
