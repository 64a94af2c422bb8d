import { Camera, type MapState, MapView } from '@rnmapbox/maps';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { DEFAULT_ZOOM, type MapCamera } from '@/domain/mapCamera';
import { spacing } from '@/theme';

import { toCoordinates, toPosition } from './geoJson';
import { MapboxLayers } from './MapboxLayers';
import type { MapViewProps } from './MapView';

const STYLE_URL = 'mapbox://styles/mapbox/dark-v11';
const PAN_BOUNDS = { sw: [116, 19], ne: [124, 29] };
const CAMERA_ANIMATION_MS = 400;
const LOGO_WIDTH = 88;

export function MapboxMap({
  camera,
  insets,
  onPan,
  onAvailabilityChange,
  ...layerProps
}: MapViewProps): ReactElement {
  const cameraRef = useRef<Camera>(null);
  const isPanPendingRef = useRef(false);
  const [isStyleLoaded, setIsStyleLoaded] = useState(false);
  const isMotionReduced = useReducedMotion();

  function moveCamera({ center, zoom }: MapCamera): void {
    cameraRef.current?.setCamera({
      centerCoordinate: toCoordinates(center),
      zoomLevel: zoom,
      padding: {
        paddingTop: insets.top,
        paddingBottom: insets.bottom,
        paddingLeft: 0,
        paddingRight: 0,
      },
      animationMode: 'easeTo',
      animationDuration: isMotionReduced ? 0 : CAMERA_ANIMATION_MS,
    });
  }

  const applyCamera = useEffectEvent(moveCamera);
  // The native camera may not exist before the style has loaded, so the move is repeated then.
  useEffect(() => {
    isPanPendingRef.current = false;
    applyCamera(camera);
  }, [camera, isStyleLoaded]);

  /** After a fling, the idle event no longer says that a gesture moved the map. */
  function recordGesture({ gestures }: MapState): void {
    isPanPendingRef.current ||= gestures.isGestureActive;
  }

  function reportPan({ properties }: MapState): void {
    if (isPanPendingRef.current) {
      isPanPendingRef.current = false;
      onPan(toPosition(properties.center));
    }
  }

  function expandCluster(clusterCamera: MapCamera): void {
    moveCamera(clusterCamera);
    onPan(clusterCamera.center);
  }

  const ornamentBottom = insets.bottom + spacing.small;
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      styleURL={STYLE_URL}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{ bottom: ornamentBottom, left: spacing.small }}
      attributionPosition={{ bottom: ornamentBottom, left: spacing.small + LOGO_WIDTH }}
      onPress={() => layerProps.onSelectPlace(null)}
      onCameraChanged={recordGesture}
      onMapIdle={reportPan}
      onDidFinishLoadingStyle={() => {
        setIsStyleLoaded(true);
        onAvailabilityChange(true);
      }}
      // With a loaded style, an error is a missing tile, and the pins are still drawn.
      onMapLoadingError={() => onAvailabilityChange(isStyleLoaded)}
    >
      <Camera
        ref={cameraRef}
        maxBounds={PAN_BOUNDS}
        defaultSettings={{
          centerCoordinate: toCoordinates(camera.center),
          zoomLevel: DEFAULT_ZOOM,
        }}
      />
      <MapboxLayers {...layerProps} onExpandCluster={expandCluster} />
    </MapView>
  );
}
