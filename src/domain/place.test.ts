import { buildPlace } from '@test/factories/place';

import { buildMapsAppUrl, getPlaceNames, placeSchema } from './place';

test('unknown enum values become "other" and no certification', () => {
  const response = { ...buildPlace(), category: 'temple', halalCertification: 'halalKitchen' };

  expect(placeSchema.parse(response)).toMatchObject({
    category: 'other',
    halalCertification: 'none',
  });
});

test.each([
  ['id', 'Taipei Grand Mosque'],
  ['zh-Hant', '台北清真寺'],
] as const)('the primary name in %s is %s', (language, expectedName) => {
  expect(getPlaceNames(buildPlace(), language).primaryName).toBe(expectedName);
});

test.each([
  ['ios', 'https://maps.apple.com/?ll=25,121.5&q=A%26B%20%232'],
  ['android', 'geo:25,121.5?q=25,121.5(A%26B%20%232)'],
])('a name stays text in the maps URL on %s', (platform, expectedUrl) => {
  expect(buildMapsAppUrl(buildPlace({ name: 'A&B (#2)', lat: 25, lng: 121.5 }), platform)).toBe(
    expectedUrl,
  );
});
