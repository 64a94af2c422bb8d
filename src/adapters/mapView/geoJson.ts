import type { Position } from '@/domain/distance';

export function toCoordinates({ lat, lng }: Position): GeoJSON.Position {
  return [lng, lat];
}

export function toPosition(coordinates: GeoJSON.Position): Position {
  const [lng, lat] = coordinates as [number, number];
  return { lat, lng };
}

export function toPointFeature(
  position: Position,
  properties: GeoJSON.GeoJsonProperties = {},
): GeoJSON.Feature<GeoJSON.Point> {
  return {
    type: 'Feature',
    properties,
    geometry: { type: 'Point', coordinates: toCoordinates(position) },
  };
}
