import { skipToken, useQuery } from '@tanstack/react-query';
import { type Dispatch, useEffect, useId, useMemo, useReducer } from 'react';

import { useServices } from '@/context/ServicesContext';
import {
  INITIAL_MAP_STATE,
  type MapAction,
  type MapState,
  reduceMapState,
} from '@/domain/mapState';
import type { Place } from '@/domain/place';
import { sortByDistance, TAIPEI_MAIN_STATION } from '@/domain/searchArea';
import { type PlaceResults, searchPlaces } from '@/services/map/placeSearch';
import type { UserLocation } from '@/services/map/userLocation';

import { useAutomaticRetry } from './useAutomaticRetry';

export interface PlaceSearch extends MapState {
  dispatch: Dispatch<MapAction>;
  /** Undefined while loading, and after a failure with nothing cached. */
  results: PlaceResults | undefined;
  /** The results by distance from the user, or else from the center of the area. */
  sortedPlaces: readonly Place[];
  hasFailed: boolean;
  retrySearch(): void;
}

export function usePlaceSearch({ status, position }: UserLocation): PlaceSearch {
  const services = useServices();
  const [state, dispatch] = useReducer(reduceMapState, INITIAL_MAP_STATE);
  const { area, areaId, category } = state;
  const instanceId = useId();
  const {
    data: results,
    isError,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['places', instanceId, areaId, category],
    queryFn: area ? () => searchPlaces(services, area, category) : skipToken,
  });

  // A lost signal leaves the search where the user last was.
  const shouldKeepOrigin =
    status === 'locating' || (status === 'timedOut' && state.origin !== null);
  useEffect(() => {
    if (!shouldKeepOrigin) {
      dispatch({ type: 'setOrigin', origin: position ?? TAIPEI_MAIN_STATION });
    }
  }, [position, shouldKeepOrigin]);

  const places = results?.places;
  useEffect(() => {
    if (places) {
      dispatch({ type: 'frameResults', places });
    }
  }, [places]);

  useAutomaticRetry(isError || results?.isFromCache === true, refetch);

  const sortOrigin = position ?? area?.center;
  const sortedPlaces = useMemo(
    () => (places && sortOrigin ? sortByDistance(places, sortOrigin) : []),
    [places, sortOrigin],
  );

  return {
    ...state,
    dispatch,
    results,
    sortedPlaces,
    hasFailed: isError && !isFetching,
    retrySearch: () => void refetch(),
  };
}
