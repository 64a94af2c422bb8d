import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { LocationBanner } from '@/components/map/LocationBanner';
import { MapControls } from '@/components/map/MapControls';
import { getSheetHeight, MapSheet } from '@/components/map/MapSheet';
import { MapSheetContent } from '@/components/map/MapSheetContent';
import { PlacePin } from '@/components/map/PlacePin';
import { Banner, IconButton } from '@/components/ui';
import { useAdapters } from '@/context/ServicesContext';
import { useMapAvailability } from '@/hooks/useMapAvailability';
import { useMapRouteParams } from '@/hooks/useMapRouteParams';
import { usePlaceSearch } from '@/hooks/usePlaceSearch';
import { useUserLocation } from '@/hooks/useUserLocation';
import type { TabScreenProps } from '@/navigation/types';
import { colors, sizes } from '@/theme';

export function MapScreen(screenProps: TabScreenProps<'Map'>): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useAdapters();
  const { userLocation, requestLocation } = useUserLocation();
  const search = usePlaceSearch(userLocation);
  const { selectedPlace, dispatch } = search;
  const { isMapAvailable, setIsMapAvailable, loadAttemptCount } = useMapAvailability();
  const windowHeight = useWindowDimensions().height;
  const [measuredHeight, setMeasuredHeight] = useState(0);
  const [controlsHeight, setControlsHeight] = useState(0);
  const [isSheetCollapsed, setIsSheetCollapsed] = useState(false);
  const height = measuredHeight || windowHeight;
  useMapRouteParams(screenProps, dispatch);

  function recenterMap(): void {
    dispatch({ type: 'recenter' });
    if (!userLocation.position) {
      void requestLocation();
    }
  }

  return (
    <View
      style={styles.screen}
      onLayout={({ nativeEvent }) => setMeasuredHeight(nativeEvent.layout.height)}
    >
      <MapView
        key={loadAttemptCount}
        camera={search.camera}
        insets={{
          top: controlsHeight,
          bottom: getSheetHeight(height, isSheetCollapsed && !selectedPlace),
        }}
        places={search.sortedPlaces}
        selectedPlace={selectedPlace}
        userPosition={userLocation.position ?? null}
        Pin={PlacePin}
        onSelectPlace={(place) => dispatch({ type: 'selectPlace', place })}
        onPan={(center) => dispatch({ type: 'pan', center })}
        onAvailabilityChange={setIsMapAvailable}
      />
      <MapControls search={search} onHeightChange={setControlsHeight}>
        <LocationBanner status={userLocation.status} onRequestLocation={requestLocation} />
        {!isMapAvailable && <Banner icon="map-outline" message={t('map.unavailable')} />}
      </MapControls>
      <MapSheet
        containerHeight={height}
        topInset={controlsHeight}
        restingSnap={isMapAvailable ? 'half' : 'expanded'}
        selectedPlaceId={selectedPlace?.id}
        floatingButton={
          <IconButton
            icon="locate"
            label={t('map.recenter')}
            color="text"
            hasBackground
            onPress={recenterMap}
          />
        }
        onCollapsedChange={setIsSheetCollapsed}
      >
        <MapSheetContent search={search} userLocation={userLocation} />
      </MapSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    overflow: 'hidden',
    // Separates the sheet from the tab bar, which has the same color.
    borderBottomWidth: sizes.border,
    borderColor: colors.background,
    backgroundColor: colors.background,
  },
});
