import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { MapViewProps } from '@/adapters/mapView/MapView';
import { DEFAULT_ZOOM } from '@/domain/mapCamera';

import { getPointsPerDegree } from './projection';
import { SchematicDrawing } from './SchematicDrawing';
import { SchematicMarkers } from './SchematicMarkers';

/** A stand-in for Mapbox that needs no token, no network and no native code. */
export function SchematicMapView({
  camera,
  insets,
  userPosition,
  onPan,
  ...markerProps
}: MapViewProps): ReactElement {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [view, setView] = useState({ center: camera.center, zoom: camera.zoom ?? DEFAULT_ZOOM });
  const [appliedCamera, setAppliedCamera] = useState(camera);
  if (camera !== appliedCamera) {
    setAppliedCamera(camera);
    setView({ center: camera.center, zoom: camera.zoom ?? view.zoom });
  }
  const anchor = { x: size.width / 2, y: (insets.top + size.height - insets.bottom) / 2 };
  const projection = { ...view, anchor };

  const panGesture = Gesture.Pan()
    .runOnJS(true)
    .onChange(({ changeX, changeY }) =>
      setView(({ center, zoom }) => {
        const scale = getPointsPerDegree(zoom);
        return {
          center: { lat: center.lat + changeY / scale.y, lng: center.lng - changeX / scale.x },
          zoom,
        };
      }),
    )
    .onEnd(() => onPan(view.center));
  const pinchGesture = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) =>
      setView(({ center, zoom }) => ({ center, zoom: zoom + Math.log2(scaleChange) })),
    );
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .onStart(() => markerProps.onSelectPlace(null));

  return (
    <View
      testID="schematic-map"
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <GestureDetector gesture={Gesture.Race(panGesture, pinchGesture, tapGesture)}>
        <View style={StyleSheet.absoluteFill} collapsable={false} aria-hidden>
          <SchematicDrawing projection={projection} userPosition={userPosition} />
        </View>
      </GestureDetector>
      <SchematicMarkers
        {...markerProps}
        projection={projection}
        topInset={insets.top}
        onExpandCluster={(center) => {
          setView({ center, zoom: view.zoom + 1.5 });
          onPan(center);
        }}
      />
    </View>
  );
}
