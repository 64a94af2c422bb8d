import { createDeviceDisplay } from './deviceDisplay';

const USER_BRIGHTNESS = 0.3;
const mockDevice = { brightness: USER_BRIGHTNESS, isAwake: false };

jest.mock('expo-brightness', () => ({
  getBrightnessAsync: async () => mockDevice.brightness,
  setBrightnessAsync: async (brightness: number) => (mockDevice.brightness = brightness),
  async restoreSystemBrightnessAsync() {
    if (require('react-native').Platform.OS === 'android') {
      mockDevice.brightness = USER_BRIGHTNESS;
    }
  },
}));

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async () => (mockDevice.isAwake = true),
  deactivateKeepAwake: async () => (mockDevice.isAwake = false),
}));

beforeEach(() => {
  Object.assign(mockDevice, { brightness: USER_BRIGHTNESS, isAwake: false });
});

test('raises the brightness and keeps the screen awake', async () => {
  await createDeviceDisplay().enableBarcodeMode();

  expect(mockDevice).toEqual({ brightness: 1, isAwake: true });
});

test('restores the display after overlapping calls', async () => {
  const display = createDeviceDisplay();

  await Promise.all([
    display.enableBarcodeMode(),
    display.disableBarcodeMode(),
    display.enableBarcodeMode(),
    display.enableBarcodeMode(),
    display.disableBarcodeMode(),
  ]);

  expect(mockDevice).toEqual({ brightness: USER_BRIGHTNESS, isAwake: false });
});
