import type { Language } from './language';

export interface Position {
  lat: number;
  lng: number;
}

export const EARTH_RADIUS_METERS = 6_371_008.8;

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Great-circle distance by the haversine formula. */
export function getDistanceMeters(from: Position, to: Position): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

const DECIMAL_COMMA_LANGUAGES: readonly Language[] = ['id', 'vi'];

/** Returns "850 m" or "3.2 km". The unit is chosen after rounding, so 999.6 gives "1.0 km". */
export function formatDistance(meters: number, language: Language): string {
  const wholeMeters = Math.round(meters);
  if (wholeMeters < 1000) {
    return `${wholeMeters} m`;
  }
  const kilometers = (Math.round(meters / 100) / 10).toFixed(1);
  return `${DECIMAL_COMMA_LANGUAGES.includes(language) ? kilometers.replace('.', ',') : kilometers} km`;
}
