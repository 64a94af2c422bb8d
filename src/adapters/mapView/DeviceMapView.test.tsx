import { MapView, setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';

import { buildPlace } from '@test/factories/place';

import { DeviceMapView } from './DeviceMapView';
import { toPointFeature } from './geoJson';

const mockSetCamera = jest.fn();

jest.mock('@rnmapbox/maps', () => {
  const { useImperativeHandle } = require('react');
  const createComponent = (methods = {}) =>
    function MapboxComponent({ ref, children }: { ref: unknown; children: unknown }) {
      useImperativeHandle(ref, () => methods);
      return children;
    };
  return {
    setAccessToken: jest.fn(),
    setTelemetryEnabled: jest.fn(),
    Camera: createComponent({ setCamera: (stop: unknown) => mockSetCamera(stop) }),
    ShapeSource: createComponent({ getClusterExpansionZoom: async () => 16 }),
    ...Object.fromEntries(
      ['MapView', 'CircleLayer', 'SymbolLayer', 'Image', 'Images', 'MarkerView'].map((name) => [
        name,
        name,
      ]),
    ),
  };
});

const PLACE = buildPlace();
const CLUSTER = toPointFeature({ lat: 24, lng: 121 }, { cluster: true });

async function renderMap(accessToken = 'pk.test') {
  process.env.EXPO_PUBLIC_MAPBOX_TOKEN = accessToken;
  const handlers = { onSelectPlace: jest.fn(), onPan: jest.fn(), onAvailabilityChange: jest.fn() };
  await renderAsync(
    <DeviceMapView
      camera={{ center: { lat: 25, lng: 121.5 }, zoom: 14 }}
      insets={{ top: 100, bottom: 300 }}
      places={[PLACE]}
      selectedPlace={null}
      userPosition={null}
      Pin={() => null}
      {...handlers}
    />,
  );
  return handlers;
}

function emitMapEvent(name: string, payload?: unknown) {
  fireEvent(screen.UNSAFE_getByType(MapView), name, payload);
}

function getPlaceSourceProps() {
  return screen.UNSAFE_getByProps({ id: 'places' }).props;
}

beforeEach(() => jest.clearAllMocks());

test('without a token it calls no native code and reports the map unavailable', async () => {
  const { onAvailabilityChange } = await renderMap('');

  expect(screen.toJSON()).toBeNull();
  expect(setTelemetryEnabled).not.toHaveBeenCalled();
  expect(onAvailabilityChange).toHaveBeenCalledWith(false);
});

test('mounts no map until the token is set', async () => {
  jest.mocked(setAccessToken).mockReturnValueOnce(new Promise(() => {}));

  await renderMap();

  expect(screen.toJSON()).toBeNull();
});

test('turns telemetry off', async () => {
  await renderMap();

  expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
});

test('keeps the logo and the attribution above the sheet', async () => {
  await renderMap();

  const { logoPosition, attributionPosition } = screen.UNSAFE_getByType(MapView).props;
  expect(Math.min(logoPosition.bottom, attributionPosition.bottom)).toBeGreaterThan(300);
});

test('a style that fails to load makes the map unavailable', async () => {
  const { onAvailabilityChange } = await renderMap();

  emitMapEvent('mapLoadingError');

  expect(onAvailabilityChange).toHaveBeenLastCalledWith(false);
});

test.each([
  ['a gesture', true, [[{ lat: 24, lng: 121 }]]],
  ['an animation', false, []],
])('reports only gestures as pans: %s', async (_name, isGestureActive, expectedCalls) => {
  const { onPan } = await renderMap();

  emitMapEvent('cameraChanged', { gestures: { isGestureActive } });
  emitMapEvent('cameraChanged', { gestures: { isGestureActive: false } });
  emitMapEvent('mapIdle', { properties: { center: [121, 24] } });

  expect(onPan.mock.calls).toEqual(expectedCalls);
});

test('a press on a pin selects its place', async () => {
  const { onSelectPlace } = await renderMap();
  const { onPress, shape } = getPlaceSourceProps();

  await act(() => onPress({ features: shape.features }));

  expect(onSelectPlace).toHaveBeenCalledWith(PLACE);
});

test('a press on a cluster zooms in until it splits', async () => {
  await renderMap();

  await act(() => getPlaceSourceProps().onPress({ features: [CLUSTER] }));

  expect(mockSetCamera.mock.lastCall).toMatchObject([
    { centerCoordinate: [121, 24], zoomLevel: 16 },
  ]);
});

test('a press on a cluster counts as a pan', async () => {
  const { onPan } = await renderMap();

  await act(() => getPlaceSourceProps().onPress({ features: [CLUSTER] }));

  expect(onPan).toHaveBeenCalledWith({ lat: 24, lng: 121 });
});
