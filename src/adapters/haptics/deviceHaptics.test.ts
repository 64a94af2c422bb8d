import { waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';

import { deviceHaptics } from './deviceHaptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
}));

test.each([
  ['notifySuccess', 'success'],
  ['notifyWarning', 'warning'],
] as const)('%s plays the %s pattern', (method, expectedPattern) => {
  deviceHaptics[method]();

  expect(notificationAsync).toHaveBeenLastCalledWith(expectedPattern);
});

test('only logs the failure of a device without a vibrator', async () => {
  const warnSpy = jest.spyOn(console, 'warn').mockImplementation();
  const error = new Error('Haptics is not available');
  jest.mocked(notificationAsync).mockRejectedValueOnce(error);

  deviceHaptics.notifySuccess();

  await waitFor(() => expect(warnSpy).toHaveBeenCalledWith(error));
});
