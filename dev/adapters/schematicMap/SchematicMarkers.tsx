import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type MapViewProps, MARKER_RADII } from '@/adapters/mapView/MapView';
import { Text, Touchable } from '@/components/ui';
import type { Position } from '@/domain/distance';
import type { Place } from '@/domain/place';
import { colors, radii, sizes } from '@/theme';

import { type Point, type Projection, projectPosition } from './projection';

interface SchematicMarkersProps extends Pick<
  MapViewProps,
  'places' | 'selectedPlace' | 'Pin' | 'onSelectPlace'
> {
  projection: Projection;
  topInset: number;
  onExpandCluster(center: Position): void;
}

interface Marker extends Point {
  place: Place;
  placeCount: number;
}

const TARGET_RADIUS = sizes.touchTarget / 2;

export function SchematicMarkers({
  places,
  selectedPlace,
  Pin,
  projection,
  topInset,
  onSelectPlace,
  onExpandCluster,
}: SchematicMarkersProps): ReactElement[] {
  const { t } = useTranslation();
  const { anchor } = projection;
  const markers = clusterPlaces(
    places.filter(({ id }) => id !== selectedPlace?.id),
    projection,
  );
  if (selectedPlace) {
    markers.push(...clusterPlaces([selectedPlace], projection));
  }

  return markers
    .filter(({ x }) => Math.abs(x - anchor.x) <= anchor.x - TARGET_RADIUS)
    .filter(({ y }) => Math.abs(y - anchor.y) <= anchor.y - topInset)
    .map(({ x, y, place, placeCount }) => (
      <Touchable
        key={place.id}
        aria-label={placeCount > 1 ? t('map.count', { count: placeCount }) : place.name}
        aria-expanded={place === selectedPlace}
        onPress={() => (placeCount > 1 ? onExpandCluster(place) : onSelectPlace(place))}
        style={[styles.marker, { left: x - TARGET_RADIUS, top: y - TARGET_RADIUS }]}
      >
        {placeCount > 1 ? (
          <View style={styles.cluster}>
            <Text variant="caption" font="bold" color="onAccent" language="en">
              {placeCount}
            </Text>
          </View>
        ) : (
          <Pin category={place.category} isSelected={place === selectedPlace} />
        )}
      </Touchable>
    ));
}

/** Adds each place to the first marker that it would overlap. */
function clusterPlaces(places: readonly Place[], projection: Projection): Marker[] {
  const markers: Marker[] = [];
  for (const place of places) {
    const point = projectPosition(projection, place);
    const marker = markers.find(
      ({ x, y }) => Math.hypot(x - point.x, y - point.y) < 2 * MARKER_RADII.cluster,
    );
    if (marker) {
      marker.placeCount += 1;
    } else {
      markers.push({ ...point, place, placeCount: 1 });
    }
  }
  return markers;
}

const styles = StyleSheet.create({
  marker: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  cluster: {
    minWidth: 2 * MARKER_RADII.cluster,
    minHeight: 2 * MARKER_RADII.cluster,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.text,
  },
});
