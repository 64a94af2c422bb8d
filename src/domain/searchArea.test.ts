import * as fc from 'fast-check';

import { getDistanceMeters } from './distance';
import {
  formatBoundingBox,
  isInTaiwan,
  NEARBY_RADIUS_METERS,
  WIDE_RADIUS_METERS,
} from './searchArea';

const areas = fc.record({
  center: fc.record({
    lat: fc.double({ min: 21.7, max: 26.4, noNaN: true }),
    lng: fc.double({ min: 118.2, max: 122.2, noNaN: true }),
  }),
  radiusMeters: fc.constantFrom(NEARBY_RADIUS_METERS, WIDE_RADIUS_METERS),
});

test('the box reveals no more than three decimals of the center', () => {
  const roundDegrees = (degrees: number) => Math.round(degrees * 1000) / 1000;

  fc.assert(
    fc.property(areas, (area) => {
      const center = { lat: roundDegrees(area.center.lat), lng: roundDegrees(area.center.lng) };

      expect(formatBoundingBox(area)).toBe(formatBoundingBox({ ...area, center }));
    }),
  );
});

test('the box covers the radius around the exact center', () => {
  fc.assert(
    fc.property(areas, (area) => {
      const edgeDistances = formatBoundingBox(area)
        .split(',')
        .map((degrees, index) => ({ ...area.center, [index % 2 ? 'lat' : 'lng']: Number(degrees) }))
        .map((edge) => getDistanceMeters(area.center, edge));

      expect(Math.min(...edgeDistances)).toBeGreaterThanOrEqual(area.radiusMeters);
    }),
  );
});

test.each([
  ['Kaohsiung', 22.63, 120.3, true],
  ['Penghu', 23.57, 119.57, true],
  ['Kinmen', 24.43, 118.32, true],
  ['Matsu', 26.16, 119.95, true],
  ['Xiamen', 24.48, 118.09, false],
  ['Jakarta', -6.2, 106.8, false],
])('isInTaiwan classifies %s', (_name, lat, lng, expected) => {
  expect(isInTaiwan({ lat, lng })).toBe(expected);
});
