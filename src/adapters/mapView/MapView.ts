import type { ComponentType } from 'react';

import type { Position } from '@/domain/distance';
import type { MapCamera } from '@/domain/mapCamera';
import type { Place, PlaceCategory } from '@/domain/place';

export interface MapPinProps {
  category: PlaceCategory;
  isSelected?: boolean;
}

export interface MapViewProps {
  /** The map moves whenever this is a new object; in between, gestures move it freely. */
  camera: MapCamera;
  /** Heights covered by other views. The camera centers in the rest of the map. */
  insets: { top: number; bottom: number };
  places: readonly Place[];
  selectedPlace: Place | null;
  userPosition: Position | null;
  Pin: ComponentType<MapPinProps>;
  /** Called with null for a tap beside every pin. */
  onSelectPlace: (place: Place | null) => void;
  /** Called after a gesture or a press on a cluster, never after a change of `camera`. */
  onPan: (center: Position) => void;
  /** Called when the map cannot be drawn (no token or no tiles), and again once it can. */
  onAvailabilityChange: (isAvailable: boolean) => void;
}

export type MapView = ComponentType<MapViewProps>;

/** In points. */
export const MARKER_RADII = { pin: 17, selectedPin: 24, cluster: 17, userDot: 7, userHalo: 22 };
