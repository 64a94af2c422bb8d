import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useCallback } from 'react';

import type { Place } from '@/domain/place';
import type { PlaceSearch } from '@/hooks/usePlaceSearch';
import type { UserLocation } from '@/services/map/userLocation';

import { PlaceListEmpty } from './PlaceListEmpty';
import { PlaceListHeader } from './PlaceListHeader';
import { PlaceRow } from './PlaceRow';

interface PlaceListProps {
  search: PlaceSearch;
  userLocation: UserLocation;
}

export function PlaceList({ search, userLocation }: PlaceListProps): ReactElement {
  const { areaId, category, sortedPlaces, dispatch } = search;
  const SheetScrollView = useBottomSheetScrollableCreator();
  const selectPlace = useCallback(
    (place: Place) => dispatch({ type: 'selectPlace', place }),
    [dispatch],
  );

  return (
    <>
      <PlaceListHeader search={search} hasUserPosition={userLocation.position !== undefined} />
      <FlashList
        // Each search starts at its nearest place.
        key={`${areaId}:${category}`}
        data={sortedPlaces}
        keyExtractor={(place) => place.id}
        renderItem={({ item }) => (
          <PlaceRow place={item} userLocation={userLocation} onSelect={selectPlace} />
        )}
        renderScrollComponent={SheetScrollView}
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={<PlaceListEmpty search={search} />}
      />
    </>
  );
}
