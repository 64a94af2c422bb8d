import { getDistanceMeters, type Position } from './distance';
import { NEARBY_RADIUS_METERS, type SearchArea, sortByDistance } from './searchArea';

export interface MapCamera {
  center: Position;
  /** Web Mercator zoom level with 512-point tiles. When omitted, the current level is kept. */
  zoom?: number;
}

export const DEFAULT_ZOOM = 13.5;
/** At 24 degrees north. */
export const METERS_PER_POINT_AT_ZOOM_0 = 71_500;

const MAX_FRAMING_ZOOM = 15.5;
const FRAMED_PLACE_COUNT = 6;
/** The radius that is visible between the chips and the sheet on a small phone. */
const FRAME_RADIUS_POINTS = 125;

/** Returns the camera at the area's center that shows its nearest places; one, in a wide area. */
export function framePlaces(area: SearchArea, places: readonly Position[]): MapCamera {
  const { center, radiusMeters } = area;
  const placeCount = radiusMeters > NEARBY_RADIUS_METERS ? 1 : FRAMED_PLACE_COUNT;
  const farthestPlace = sortByDistance(places, center).slice(0, placeCount).at(-1);
  if (!farthestPlace) {
    return { center, zoom: DEFAULT_ZOOM };
  }
  const metersPerPoint = getDistanceMeters(center, farthestPlace) / FRAME_RADIUS_POINTS;
  const zoom = Math.log2(METERS_PER_POINT_AT_ZOOM_0 / metersPerPoint);
  return { center, zoom: Math.min(zoom, MAX_FRAMING_ZOOM) };
}
