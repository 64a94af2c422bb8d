import { useBottomSheet } from '@gorhom/bottom-sheet';
import { type ReactElement, useCallback, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Place } from '@/domain/place';
import type { PlaceSearch } from '@/hooks/usePlaceSearch';
import type { UserLocation } from '@/services/map/userLocation';

import { PlaceCard } from './PlaceCard';
import { PlaceList } from './PlaceList';

interface MapSheetContentProps {
  search: PlaceSearch;
  userLocation: UserLocation;
}

/** The list stays mounted under a place's card, so closing the card returns to the same row. */
export function MapSheetContent({ search, userLocation }: MapSheetContentProps): ReactElement {
  const { selectedPlace, dispatch } = search;
  const { animatedIndex, snapToIndex } = useBottomSheet();
  const rowSelectionRef = useRef<{ place: Place; snapIndex: number }>(null);

  const selectRow = useCallback(
    (place: Place) => {
      rowSelectionRef.current = { place, snapIndex: Math.round(animatedIndex.get()) };
      dispatch({ type: 'selectPlace', place });
    },
    [animatedIndex, dispatch],
  );

  function closeCard(): void {
    if (rowSelectionRef.current?.place === selectedPlace) {
      snapToIndex(rowSelectionRef.current.snapIndex);
    }
    rowSelectionRef.current = null;
    dispatch({ type: 'selectPlace', place: null });
  }

  return (
    <>
      <View
        collapsable={false}
        aria-hidden={selectedPlace !== null}
        style={[StyleSheet.absoluteFill, selectedPlace && styles.hidden]}
      >
        <PlaceList search={search} userLocation={userLocation} onSelectPlace={selectRow} />
      </View>
      {selectedPlace && (
        <PlaceCard
          key={selectedPlace.id}
          place={selectedPlace}
          userLocation={userLocation}
          onClose={closeCard}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0, pointerEvents: 'none' },
});
