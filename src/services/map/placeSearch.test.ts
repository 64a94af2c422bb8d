import { writeValue } from '@/db/keyValueRepository';
import { keyValues } from '@/db/schema/keyValues';
import type { Place } from '@/domain/place';
import { TEST_INSTANT } from '@test/clock';
import { createTestApp } from '@test/createTestApp';
import { buildPlace } from '@test/factories/place';

import { searchPlaces } from './placeSearch';

const AREA = { center: { lat: 25.033217, lng: 121.529384 }, radiusMeters: 5000 };
const MOSQUE = buildPlace({ id: 'ffffffff-0000-4000-8000-000000000000' });
const STORE = buildPlace({ id: '00000000-0000-4000-8000-000000000000', category: 'store' });

async function createAppAfterSearch(places: Place[]) {
  const app = await createTestApp();
  app.server.setHandler('GET /places', () => ({ body: places }));
  return { ...app, results: await searchPlaces(app.services, AREA, null) };
}

test('sends only the box around the rounded center, and the limit', async () => {
  const { server } = await createAppAfterSearch([]);

  expect(server.requests.map(({ query }) => query)).toEqual([
    { bbox: '121.477,24.987,121.581,25.079', limit: '200' },
  ]);
});

test('drops a place in a corner of the box, beyond the radius', async () => {
  const { results } = await createAppAfterSearch([MOSQUE, buildPlace({ lat: 25.07, lng: 121.57 })]);

  expect(results.places).toEqual([MOSQUE]);
});

test('stores neither the position, the box nor the distance order', async () => {
  const { services } = await createAppAfterSearch([MOSQUE, STORE]);

  const rows = await services.database.read((executor) => executor.select().from(keyValues));

  expect(rows.filter(({ key }) => key !== 'settings')).toEqual([
    {
      key: 'lastPlaces.all',
      json: JSON.stringify({ places: [STORE, MOSQUE], fetchedAt: new Date(TEST_INSTANT) }),
    },
  ]);
});

test('offline, a category is filtered from the last unfiltered results', async () => {
  const { server, services } = await createAppAfterSearch([MOSQUE, STORE]);
  server.isReachable = false;

  expect(await searchPlaces(services, AREA, 'store')).toMatchObject({
    places: [STORE],
    isFromCache: true,
  });
});

test('the HTML of a captive portal gives the last results', async () => {
  const { server, services } = await createAppAfterSearch([MOSQUE]);
  server.setHandler('GET /places', () => ({ body: '<html>Sign in to Wi-Fi</html>' }));

  expect(await searchPlaces(services, AREA, null)).toMatchObject({
    places: [MOSQUE],
    isFromCache: true,
  });
});

test('offline, a category without cached places fails instead of appearing empty', async () => {
  const { server, services } = await createAppAfterSearch([STORE]);
  server.isReachable = false;

  await expect(searchPlaces(services, AREA, 'mosque')).rejects.toThrow('Network Error');
});

test('a search that finds nothing keeps the last results for offline use', async () => {
  const { server, services } = await createAppAfterSearch([MOSQUE]);
  server.setHandler('GET /places', () => ({ body: [] }));
  await searchPlaces(services, AREA, null);
  server.isReachable = false;

  expect((await searchPlaces(services, AREA, null)).places).toEqual([MOSQUE]);
});

test('offline, corrupt last results count as none', async () => {
  const { server, services } = await createAppAfterSearch([MOSQUE]);
  await services.database.transaction((executor) =>
    writeValue(executor, 'lastPlaces.all', { places: [{ id: 1 }] }),
  );
  server.isReachable = false;

  await expect(searchPlaces(services, AREA, null)).rejects.toThrow('Network Error');
});

test('a response with an unknown category lists that place as "other"', async () => {
  const { server, services } = await createTestApp();
  server.setHandler('GET /places', () => ({ body: [{ ...MOSQUE, category: 'temple' }] }));

  expect((await searchPlaces(services, AREA, null)).places).toMatchObject([{ category: 'other' }]);
});
