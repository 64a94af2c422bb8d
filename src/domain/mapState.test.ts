import { buildPlace } from '@test/factories/place';

import { DEFAULT_ZOOM } from './mapCamera';
import { INITIAL_MAP_STATE, type MapAction, reduceMapState } from './mapState';
import { NEARBY_RADIUS_METERS } from './searchArea';

const ORIGIN = { lat: 25, lng: 121.5 };
const NEAR_POSITION = { lat: 25.001, lng: 121.5 };
const FAR_POSITION = { lat: 25.04, lng: 121.5 };

function applyActions(...actions: MapAction[]) {
  return actions.reduce(
    reduceMapState,
    reduceMapState(INITIAL_MAP_STATE, { type: 'setOrigin', origin: ORIGIN }),
  );
}

test('a move below MIN_MOVE_METERS starts no new search', () => {
  expect(applyActions({ type: 'setOrigin', origin: NEAR_POSITION }).areaId).toBe(
    applyActions().areaId,
  );
});

test('the area follows a longer move of the user', () => {
  expect(applyActions({ type: 'setOrigin', origin: FAR_POSITION }).area?.center).toBe(FAR_POSITION);
});

test('an area that the user chose ignores later fixes', () => {
  const state = applyActions(
    { type: 'pan', center: FAR_POSITION },
    { type: 'searchPannedArea' },
    { type: 'setOrigin', origin: NEAR_POSITION },
  );

  expect(state.area?.center).toBe(FAR_POSITION);
});

test('recentering returns the area to the user', () => {
  const state = applyActions(
    { type: 'pan', center: FAR_POSITION },
    { type: 'searchPannedArea' },
    { type: 'recenter' },
  );

  expect(state).toMatchObject({ area: { center: ORIGIN }, camera: { center: ORIGIN } });
});

test('a short pan offers no search', () => {
  expect(applyActions({ type: 'pan', center: NEAR_POSITION }).pannedCenter).toBeNull();
});

test('selecting a place discards the panned center that the camera leaves', () => {
  const state = applyActions(
    { type: 'pan', center: FAR_POSITION },
    { type: 'selectPlace', place: buildPlace(NEAR_POSITION) },
  );

  expect(state.pannedCenter).toBeNull();
});

test('closing the card of a distant saved place offers a search around it', () => {
  const place = buildPlace(FAR_POSITION);

  const state = applyActions(
    { type: 'openSavedPlace', place },
    { type: 'selectPlace', place: null },
  );

  expect(state.pannedCenter).toBe(place);
});

test('choosing a category ends the wider search', () => {
  const state = applyActions({ type: 'widenArea' }, { type: 'selectCategory', category: 'store' });

  expect(state.area?.radiusMeters).toBe(NEARBY_RADIUS_METERS);
});

test('the camera zooms out to a distant result', () => {
  const state = applyActions({ type: 'frameResults', places: [buildPlace(FAR_POSITION)] });

  expect(state.camera.zoom).toBeLessThan(DEFAULT_ZOOM);
});

test('a late fix and its results leave the camera on an open place', () => {
  const place = buildPlace();

  const state = applyActions(
    { type: 'openSavedPlace', place },
    { type: 'setOrigin', origin: FAR_POSITION },
    { type: 'frameResults', places: [] },
  );

  expect(state.camera.center).toBe(place);
});
