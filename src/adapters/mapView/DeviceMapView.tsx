import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { type ReactElement, useEffect, useState } from 'react';

import { MapboxMap } from './MapboxMap';
import type { MapViewProps } from './MapView';

/** On Android a map without a token crashes the app, and `setTelemetryEnabled` creates a map. */
async function configureMapbox(): Promise<void> {
  const accessToken = process.env.EXPO_PUBLIC_MAPBOX_TOKEN;
  if (!accessToken) {
    throw new Error('EXPO_PUBLIC_MAPBOX_TOKEN is not set.');
  }
  await setAccessToken(accessToken);
  setTelemetryEnabled(false);
}

export function DeviceMapView(props: MapViewProps): ReactElement | null {
  const { onAvailabilityChange } = props;
  const [isConfigured, setIsConfigured] = useState(false);

  useEffect(() => {
    configureMapbox().then(
      () => setIsConfigured(true),
      () => onAvailabilityChange(false),
    );
  }, [onAvailabilityChange]);

  return isConfigured ? <MapboxMap {...props} /> : null;
}
