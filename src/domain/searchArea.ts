import { EARTH_RADIUS_METERS, getDistanceMeters, type Position, toRadians } from './distance';

export const TAIPEI_MAIN_STATION: Position = { lat: 25.0478, lng: 121.517 };
export const NEARBY_RADIUS_METERS = 5_000;
/** Reaches a mosque from anywhere on the main island. */
export const WIDE_RADIUS_METERS = 150_000;
export const MAX_PLACE_COUNT = 200;

export interface SearchArea {
  center: Position;
  radiusMeters: number;
}

/** The main island, Penghu, Kinmen, Wuqiu and Matsu. */
const TAIWAN_REGIONS = [
  { minLat: 21.7, maxLat: 25.7, minLng: 120, maxLng: 122.2 },
  { minLat: 23.1, maxLat: 23.9, minLng: 119.2, maxLng: 120 },
  { minLat: 24.36, maxLat: 24.53, minLng: 118.2, maxLng: 118.5 },
  { minLat: 24.95, maxLat: 25.02, minLng: 119.42, maxLng: 119.5 },
  { minLat: 25.9, maxLat: 26.4, minLng: 119.9, maxLng: 120.55 },
];

export function isInTaiwan({ lat, lng }: Position): boolean {
  return TAIWAN_REGIONS.some(
    ({ minLat, maxLat, minLng, maxLng }) =>
      lat >= minLat && lat <= maxLat && lng >= minLng && lng <= maxLng,
  );
}

const METERS_PER_MILLIDEGREE_LAT = EARTH_RADIUS_METERS * toRadians(0.001);
/** At Taiwan's northern end, where a degree of longitude is shortest. */
const METERS_PER_MILLIDEGREE_LNG = METERS_PER_MILLIDEGREE_LAT * Math.cos(toRadians(26.5));

/**
 * Returns "minLng,minLat,maxLng,maxLat" around the center rounded to three decimals, so that the
 * exact position cannot be recovered. Each side has one millidegree more to cover that rounding.
 */
export function formatBoundingBox({ center, radiusMeters }: SearchArea): string {
  const lat = Math.round(center.lat * 1000);
  const lng = Math.round(center.lng * 1000);
  const halfHeight = Math.ceil(radiusMeters / METERS_PER_MILLIDEGREE_LAT) + 1;
  const halfWidth = Math.ceil(radiusMeters / METERS_PER_MILLIDEGREE_LNG) + 1;
  return [lng - halfWidth, lat - halfHeight, lng + halfWidth, lat + halfHeight]
    .map((millidegrees) => (millidegrees / 1000).toFixed(3))
    .join(',');
}

export function sortByDistance<Item extends Position>(
  items: readonly Item[],
  origin: Position,
): Item[] {
  return items
    .map((item) => ({ item, distance: getDistanceMeters(origin, item) }))
    .sort((first, second) => first.distance - second.distance)
    .map(({ item }) => item);
}
