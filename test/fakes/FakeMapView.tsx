import type { MapViewProps } from '@/adapters/mapView/MapView';

/** Draws nothing. A test reads its props and calls their handlers as the map would. */
export function FakeMapView(_props: MapViewProps) {
  return null;
}
