import { act, screen } from '@testing-library/react-native';
import { openSettings, openURL } from 'expo-linking';

import type { MapViewProps } from '@/adapters/mapView/MapView';
import { TAIPEI_MAIN_STATION } from '@/domain/searchArea';
import type { FakeLocationState } from '@dev/adapters/FakeLocation';
import { changeAppState } from '@test/appState';
import { createTestApp } from '@test/createTestApp';
import { buildPlace } from '@test/factories/place';
import { FakeMapView } from '@test/fakes/FakeMapView';
import { renderApp } from '@test/renderApp';
import { flushUpdates, pressButton, pressControl } from '@test/userActions';

import { MapScreen } from './MapScreen';

const MOSQUE = buildPlace();
const HOT_POT = buildPlace({
  name: 'Hot Pot',
  chineseName: '',
  category: 'halalFood',
  halalCertification: 'muslimFriendly',
  lat: 25.034,
  lng: 121.529,
});
const DISTANCE_PATTERN = /^~?[\d.]+ k?m$/;

async function openMap(locationState: Partial<FakeLocationState> = {}) {
  const app = await createTestApp();
  app.adapters.location.setState(locationState);
  app.server.setHandler('GET /places', ({ query }) => ({
    body: [MOSQUE, HOT_POT].filter(({ category }) => category === (query.category ?? category)),
  }));
  await renderApp(app);
  await pressControl('tab', 'Map');
  await screen.findByText(MOSQUE.name);
  return app;
}

function getMapProps() {
  return screen.UNSAFE_getByType(FakeMapView).props as MapViewProps;
}

async function navigateToMap(params: object) {
  await act(async () =>
    screen.UNSAFE_getByType(MapScreen).props.navigation.navigate('Map', params),
  );
  await flushUpdates();
}

async function returnToApp() {
  await act(async () => changeAppState('background'));
  await act(async () => changeAppState('active'));
  await flushUpdates();
}

function listDistances() {
  return screen.queryAllByText(DISTANCE_PATTERN).map(({ props }) => props.children);
}

test('lists places by their distance from the exact position', async () => {
  await openMap({ position: { lat: 25.0334, lng: 121.529 } });

  expect(listDistances()).toEqual(['67 m', '803 m']);
});

test('marks distances from an approximate position', async () => {
  await openMap({ isApproximate: true });

  expect(listDistances()).toEqual(['~111 m', '~770 m']);
});

test('with location denied, centers on Taipei Main Station without distances', async () => {
  await openMap({ permission: 'denied' });

  expect(getMapProps().camera.center).toEqual(TAIPEI_MAIN_STATION);
  expect(listDistances()).toEqual([]);
});

test('shows distances once the user allows location', async () => {
  await openMap({ permission: 'undetermined' });

  await pressButton('Use my location');

  expect(await screen.findByText('770 m')).toBeOnTheScreen();
});

test('offers Settings after a refused prompt', async () => {
  await openMap({ permission: 'undetermined', promptDecision: 'denied' });

  await pressButton('Use my location');
  await pressButton('Open settings');

  expect(openSettings).toHaveBeenCalled();
});

test('recovers on return from Settings', async () => {
  const { adapters } = await openMap({ permission: 'denied' });

  adapters.location.setState({ permission: 'granted' });
  await returnToApp();

  expect(await screen.findByText('770 m')).toBeOnTheScreen();
});

test('replaces the denied banner before the first fix arrives', async () => {
  const { adapters } = await openMap({ permission: 'denied', position: null });

  adapters.location.setState({ permission: 'granted' });
  await returnToApp();

  expect(screen.getByText('Finding your location…')).toBeOnTheScreen();
});

test('keeps the distances while it waits for a new fix', async () => {
  const { adapters } = await openMap();

  adapters.location.setState({ position: null });
  await returnToApp();

  expect(listDistances()).toEqual(['111 m', '770 m']);
});

test('stops reading the location on another tab', async () => {
  const { adapters } = await openMap();

  await pressControl('tab', 'More');

  expect(adapters.location.listeners.size).toBe(0);
});

test('a row selects its pin', async () => {
  await openMap();

  await pressButton(/Taipei Grand Mosque/);

  expect(getMapProps()).toMatchObject({ selectedPlace: MOSQUE, camera: { center: MOSQUE } });
});

test('an open card hides the list from screen readers', async () => {
  await openMap();

  await pressButton(/Taipei Grand Mosque/);

  expect(screen.queryByText(HOT_POT.name)).not.toBeOnTheScreen();
});

test('the card of a Muslim-friendly place says that only part of the menu is halal', async () => {
  await openMap();

  await act(async () => getMapProps().onSelectPlace(HOT_POT));

  expect(screen.getByText(/Only part of the menu is halal/)).toBeOnTheScreen();
});

test('says so when the phone has no maps app', async () => {
  await openMap();
  jest.mocked(openURL).mockRejectedValueOnce(new Error('No activity found'));

  await pressButton(/Taipei Grand Mosque/);
  await pressButton('Open in Maps');

  expect(await screen.findByText('No maps app was found on this phone.')).toBeOnTheScreen();
});

test('the category parameter selects its chip', async () => {
  await openMap();

  await navigateToMap({ category: 'store' });

  expect(screen.getByRole('radio', { name: 'Store' })).toBeChecked();
});

test('the placeId parameter fetches a place that has no snapshot', async () => {
  const { server } = await openMap();
  const place = buildPlace({ name: 'Kaohsiung Mosque', lat: 22.627883, lng: 120.34198 });
  server.setHandler(`GET /places/${place.id}`, () => ({ body: place }));

  await navigateToMap({ placeId: place.id });

  expect(await screen.findByRole('heading', { name: place.name })).toBeOnTheScreen();
});

test('the list works without a map', async () => {
  await openMap();

  await act(async () => getMapProps().onAvailabilityChange(false));

  expect(screen.getByText(/The map could not load/)).toBeOnTheScreen();
  expect(listDistances()).toEqual(['111 m', '770 m']);
});

test('mounts a map that failed to load again on return to the app', async () => {
  await openMap();
  await act(async () => getMapProps().onAvailabilityChange(false));
  const failedMap = screen.UNSAFE_getByType(FakeMapView);

  await returnToApp();

  expect(screen.UNSAFE_getByType(FakeMapView)).not.toBe(failedMap);
});

test('replaces the last results when connectivity returns', async () => {
  const { adapters, server } = await openMap();
  server.isReachable = false;
  await act(async () => adapters.network.setConnected(false));
  await pressControl('radio', 'Mosque');
  await screen.findByText('Last results');

  server.isReachable = true;
  await act(async () => adapters.network.setConnected(true));

  expect(await screen.findByText('1 place within 5 km')).toBeOnTheScreen();
});
