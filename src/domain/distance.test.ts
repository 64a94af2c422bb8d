import { formatDistance, getDistanceMeters } from './distance';

test.each([
  ['the same position', { lat: 25, lng: 121 }, 0],
  ['a degree of latitude', { lat: 26, lng: 121 }, 111_195],
  ['a degree of longitude', { lat: 25, lng: 122 }, 100_777],
  ['the antipode', { lat: -25, lng: -59 }, 20_015_114],
])('getDistanceMeters measures %s', (_name, to, expectedMeters) => {
  expect(Math.round(getDistanceMeters({ lat: 25, lng: 121 }, to))).toBe(expectedMeters);
});

test.each([
  [0, '0 m'],
  [850, '850 m'],
  [999.4, '999 m'],
  [999.6, '1.0 km'],
  [1150, '1.2 km'],
  [3249, '3.2 km'],
])('formatDistance shows %d meters as "%s"', (meters, expectedText) => {
  expect(formatDistance(meters, 'en')).toBe(expectedText);
});

test.each(['id', 'vi'] as const)('formatDistance uses a decimal comma in %s', (language) => {
  expect(formatDistance(3200, language)).toBe('3,2 km');
});
