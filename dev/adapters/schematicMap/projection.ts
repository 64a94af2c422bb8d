import { EARTH_RADIUS_METERS, type Position, toRadians } from '@/domain/distance';
import { METERS_PER_POINT_AT_ZOOM_0 } from '@/domain/mapCamera';

export interface Point {
  x: number;
  y: number;
}

/** An equirectangular projection that draws `center` at the screen point `anchor`. */
export interface Projection {
  center: Position;
  zoom: number;
  anchor: Point;
}

const LNG_TO_LAT_RATIO = Math.cos(toRadians(25));

export function getPointsPerDegree(zoom: number): Point {
  const y = (EARTH_RADIUS_METERS * toRadians(1) * 2 ** zoom) / METERS_PER_POINT_AT_ZOOM_0;
  return { x: y * LNG_TO_LAT_RATIO, y };
}

export function projectPosition({ center, zoom, anchor }: Projection, position: Position): Point {
  const scale = getPointsPerDegree(zoom);
  return {
    x: anchor.x + (position.lng - center.lng) * scale.x,
    y: anchor.y - (position.lat - center.lat) * scale.y,
  };
}
