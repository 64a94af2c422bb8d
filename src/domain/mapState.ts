import { getDistanceMeters, type Position } from './distance';
import { DEFAULT_ZOOM, framePlaces, type MapCamera } from './mapCamera';
import type { Place, PlaceCategory } from './place';
import {
  NEARBY_RADIUS_METERS,
  type SearchArea,
  TAIPEI_MAIN_STATION,
  WIDE_RADIUS_METERS,
} from './searchArea';

/** A shorter move of the user or the map would return nearly the same places. */
const MIN_MOVE_METERS = 400;

export interface MapState {
  category: PlaceCategory | null;
  /** The user's position or its substitute. Null, like `area`, until the first is known. */
  origin: Position | null;
  area: SearchArea | null;
  /** Identifies `area` in query keys, which must hold no position. */
  areaId: number;
  isAreaAroundOrigin: boolean;
  camera: MapCamera;
  /** The center that "Search this area" would use, once the map has left `area`. */
  pannedCenter: Position | null;
  selectedPlace: Place | null;
}

export type MapAction =
  | { type: 'setOrigin'; origin: Position }
  | { type: 'recenter' }
  | { type: 'pan'; center: Position }
  | { type: 'searchPannedArea' }
  | { type: 'widenArea' }
  | { type: 'frameResults'; places: readonly Place[] }
  | { type: 'selectCategory'; category: PlaceCategory | null }
  | { type: 'selectPlace'; place: Place | null }
  | { type: 'openSavedPlace'; place: Place };

export const INITIAL_MAP_STATE: MapState = {
  category: null,
  origin: null,
  area: null,
  areaId: 0,
  isAreaAroundOrigin: true,
  camera: { center: TAIPEI_MAIN_STATION, zoom: DEFAULT_ZOOM },
  pannedCenter: null,
  selectedPlace: null,
};

function setArea(state: MapState, center: Position, radiusMeters = NEARBY_RADIUS_METERS): MapState {
  return { ...state, area: { center, radiusMeters }, areaId: state.areaId + 1 };
}

function isAwayFromArea({ area }: MapState, position: Position): boolean {
  return !area || getDistanceMeters(area.center, position) > MIN_MOVE_METERS;
}

/** Moves the camera unless the user is looking at something else. */
function suggestCamera(state: MapState, camera: MapCamera): MapState {
  return state.selectedPlace || state.pannedCenter ? state : { ...state, camera };
}

export function reduceMapState(state: MapState, action: MapAction): MapState {
  const { area, origin, pannedCenter } = state;
  switch (action.type) {
    case 'setOrigin': {
      const nextState = { ...state, origin: action.origin };
      return state.isAreaAroundOrigin && isAwayFromArea(state, action.origin)
        ? suggestCamera(setArea(nextState, action.origin, area?.radiusMeters), {
            center: action.origin,
          })
        : nextState;
    }
    case 'recenter': {
      const nextState = {
        ...state,
        isAreaAroundOrigin: true,
        pannedCenter: null,
        selectedPlace: null,
      };
      return origin ? { ...setArea(nextState, origin), camera: { center: origin } } : nextState;
    }
    case 'pan':
      return {
        ...state,
        pannedCenter: isAwayFromArea(state, action.center) ? action.center : null,
      };
    case 'searchPannedArea':
      return pannedCenter
        ? { ...setArea(state, pannedCenter), isAreaAroundOrigin: false, pannedCenter: null }
        : state;
    case 'widenArea':
      return area
        ? { ...setArea(state, area.center, WIDE_RADIUS_METERS), pannedCenter: null }
        : state;
    case 'frameResults':
      return area ? suggestCamera(state, framePlaces(area, action.places)) : state;
    case 'selectCategory': {
      const nextState = { ...state, category: action.category, selectedPlace: null };
      return area?.radiusMeters === WIDE_RADIUS_METERS
        ? setArea(nextState, area.center)
        : nextState;
    }
    case 'selectPlace':
      return action.place
        ? {
            ...state,
            selectedPlace: action.place,
            camera: { center: action.place },
            pannedCenter: null,
          }
        : { ...state, selectedPlace: null };
    case 'openSavedPlace':
      return {
        ...reduceMapState(state, { type: 'pan', center: action.place }),
        selectedPlace: action.place,
        camera: { center: action.place, zoom: DEFAULT_ZOOM },
      };
  }
}
