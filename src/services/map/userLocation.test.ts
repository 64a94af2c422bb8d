import { FakeLocation } from '@dev/adapters/FakeLocation';

import { FIX_TIMEOUT_MS, subscribeToUserLocation } from './userLocation';

function subscribeWithState(state: Parameters<FakeLocation['setState']>[0]) {
  const location = new FakeLocation();
  location.setState(state);
  const statuses: string[] = [];
  const unsubscribe = subscribeToUserLocation(location, ({ status }) => statuses.push(status));
  return { location, statuses, unsubscribe };
}

beforeEach(() => jest.useFakeTimers());

test.each([
  [['locating', 'precise'], {}],
  [['locating', 'approximate'], { isApproximate: true }],
  [['notAsked'], { permission: 'undetermined' }],
  [['denied'], { permission: 'denied' }],
  [['disabled'], { isServiceEnabled: false }],
  [['locating', 'outsideTaiwan'], { position: { lat: -6.2, lng: 106.8 } }],
  [['locating', 'timedOut'], { position: null }],
] as const)('reports %j', async (expectedStatuses, state) => {
  const { statuses } = subscribeWithState(state);

  await jest.advanceTimersByTimeAsync(FIX_TIMEOUT_MS);

  expect(statuses).toEqual(expectedStatuses);
});

test('reports a fix that arrives after the timeout', async () => {
  const { location, statuses } = subscribeWithState({ position: null });
  await jest.advanceTimersByTimeAsync(FIX_TIMEOUT_MS);

  location.setState({ position: { lat: 25, lng: 121.5 } });

  expect(statuses).toEqual(['locating', 'timedOut', 'precise']);
});

test('unsubscribing during the start leaves no location updates running', async () => {
  const { location, statuses, unsubscribe } = subscribeWithState({});

  unsubscribe();
  await jest.advanceTimersByTimeAsync(FIX_TIMEOUT_MS);

  expect(location.listeners.size).toBe(0);
  expect(statuses).toEqual([]);
});
