import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import type { Place } from '@/domain/place';
import type { PlaceSearch } from '@/hooks/usePlaceSearch';
import type { UserLocation } from '@/services/map/userLocation';

import { PlaceListEmpty } from './PlaceListEmpty';
import { PlaceListHeader } from './PlaceListHeader';
import { PlaceRow } from './PlaceRow';

interface PlaceListProps {
  search: PlaceSearch;
  userLocation: UserLocation;
  onSelectPlace(place: Place): void;
}

export function PlaceList({ search, userLocation, onSelectPlace }: PlaceListProps): ReactElement {
  const { areaId, category, sortedPlaces } = search;
  const SheetScrollView = useBottomSheetScrollableCreator();

  return (
    <>
      <PlaceListHeader search={search} hasUserPosition={userLocation.position !== undefined} />
      <FlashList
        // Each search starts at its nearest place.
        key={`${areaId}:${category}`}
        data={sortedPlaces}
        keyExtractor={(place) => place.id}
        renderItem={({ item }) => (
          <PlaceRow place={item} userLocation={userLocation} onSelect={onSelectPlace} />
        )}
        renderScrollComponent={SheetScrollView}
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={<PlaceListEmpty search={search} />}
      />
    </>
  );
}
