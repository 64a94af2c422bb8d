import { CircleLayer, Image, Images, MarkerView, ShapeSource, SymbolLayer } from '@rnmapbox/maps';
import { type ReactElement, useMemo, useRef } from 'react';

import type { MapCamera } from '@/domain/mapCamera';
import { PLACE_CATEGORIES } from '@/domain/place';
import { colors, fontSizes, sizes } from '@/theme';

import { toCoordinates, toPointFeature, toPosition } from './geoJson';
import { MARKER_RADII, type MapViewProps } from './MapView';

interface MapboxLayersProps extends Pick<
  MapViewProps,
  'places' | 'selectedPlace' | 'userPosition' | 'Pin' | 'onSelectPlace'
> {
  onExpandCluster(camera: MapCamera): void;
}

const MAX_CLUSTER_ZOOM = 17;

export function MapboxLayers({
  places,
  selectedPlace,
  userPosition,
  Pin,
  onSelectPlace,
  onExpandCluster,
}: MapboxLayersProps): ReactElement {
  const sourceRef = useRef<ShapeSource>(null);
  const placeShape = useMemo(
    (): GeoJSON.FeatureCollection => ({
      type: 'FeatureCollection',
      features: places
        .filter(({ id }) => id !== selectedPlace?.id)
        .map((place) =>
          toPointFeature(place, { placeId: place.id, icon: `pin-${place.category}` }),
        ),
    }),
    [places, selectedPlace],
  );

  async function selectFeature(feature: GeoJSON.Feature | undefined): Promise<void> {
    if (feature?.properties?.cluster && feature.geometry.type === 'Point') {
      const zoom = await sourceRef.current?.getClusterExpansionZoom(feature);
      onExpandCluster({ center: toPosition(feature.geometry.coordinates), zoom });
    } else {
      onSelectPlace(places.find(({ id }) => id === feature?.properties?.placeId) ?? null);
    }
  }

  return (
    <>
      <Images>
        {PLACE_CATEGORIES.map((category) => (
          <Image key={category} name={`pin-${category}`}>
            <Pin category={category} />
          </Image>
        ))}
      </Images>
      <ShapeSource
        ref={sourceRef}
        id="places"
        shape={placeShape}
        cluster
        clusterRadius={2 * MARKER_RADII.cluster}
        clusterMaxZoomLevel={MAX_CLUSTER_ZOOM}
        hitbox={{ width: sizes.touchTarget, height: sizes.touchTarget }}
        onPress={({ features }) => selectFeature(features[0]).catch(console.warn)}
      >
        <CircleLayer id="clusters" filter={['has', 'point_count']} style={layerStyles.cluster} />
        <SymbolLayer
          id="cluster-counts"
          filter={['has', 'point_count']}
          style={layerStyles.count}
        />
        <SymbolLayer id="pins" filter={['has', 'placeId']} style={layerStyles.pin} />
      </ShapeSource>
      {/* Not LocationPuck, which would give the Mapbox SDK its own access to the location. */}
      {userPosition && (
        <ShapeSource id="user" shape={toPointFeature(userPosition)}>
          <CircleLayer id="user-halo" style={layerStyles.userHalo} />
          <CircleLayer id="user-dot" style={layerStyles.userDot} />
        </ShapeSource>
      )}
      {selectedPlace && (
        <MarkerView coordinate={toCoordinates(selectedPlace)} allowOverlap>
          <Pin category={selectedPlace.category} isSelected />
        </MarkerView>
      )}
    </>
  );
}

const layerStyles = {
  cluster: { circleRadius: MARKER_RADII.cluster, circleColor: colors.text },
  count: {
    textField: ['get', 'point_count_abbreviated'],
    textSize: fontSizes.caption,
    textColor: colors.onAccent,
    textAllowOverlap: true,
  },
  pin: { iconImage: ['get', 'icon'], iconAllowOverlap: true },
  userHalo: { circleRadius: MARKER_RADII.userHalo, circleColor: colors.info, circleOpacity: 0.2 },
  userDot: {
    circleRadius: MARKER_RADII.userDot,
    circleColor: colors.info,
    circleStrokeColor: colors.paper,
    circleStrokeWidth: 3,
  },
} as const;
