import * as ExpoLocation from 'expo-location';

import { deviceLocation } from './deviceLocation';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const expoLocation = jest.mocked(ExpoLocation);
const ANDROID_NOT_GRANTED = { status: 'denied', granted: false, canAskAgain: true } as never;

function buildLocation(accuracy: number) {
  return { coords: { latitude: 25, longitude: 121.5, accuracy } } as ExpoLocation.LocationObject;
}

async function subscribeToFixes(lastKnown: ExpoLocation.LocationObject | null) {
  const listener = jest.fn();
  const remove = jest.fn();
  expoLocation.getLastKnownPositionAsync.mockResolvedValue(lastKnown);
  expoLocation.watchPositionAsync.mockResolvedValue({ remove });
  return { listener, remove, unsubscribe: await deviceLocation.subscribeToFixes(listener) };
}

test('a permission that can still be asked for is undetermined', async () => {
  expoLocation.getForegroundPermissionsAsync.mockResolvedValue(ANDROID_NOT_GRANTED);

  expect(await deviceLocation.getPermission()).toBe('undetermined');
});

test('a refused prompt is denied, even if it can be shown again', async () => {
  expoLocation.requestForegroundPermissionsAsync.mockResolvedValue(ANDROID_NOT_GRANTED);

  expect(await deviceLocation.requestPermission()).toBe('denied');
});

test('starts with the last known position if it is recent', async () => {
  const { listener } = await subscribeToFixes(buildLocation(20));

  expect(expoLocation.getLastKnownPositionAsync).toHaveBeenCalledWith({ maxAge: 120_000 });
  expect(listener).toHaveBeenCalledWith({
    position: { lat: 25, lng: 121.5 },
    isApproximate: false,
  });
});

test('a fix with a large error radius is approximate', async () => {
  const { listener } = await subscribeToFixes(null);

  expoLocation.watchPositionAsync.mock.lastCall?.[1](buildLocation(2000));

  expect(listener.mock.calls).toMatchObject([[{ isApproximate: true }]]);
});

test('unsubscribing stops the updates', async () => {
  const { remove, unsubscribe } = await subscribeToFixes(null);

  unsubscribe();

  expect(remove).toHaveBeenCalled();
});
