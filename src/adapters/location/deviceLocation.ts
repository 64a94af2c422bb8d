import {
  Accuracy,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  hasServicesEnabledAsync,
  type LocationObject,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
} from 'expo-location';

import { toPermissionDecision, toPermissionStatus } from '@/adapters/permissionStatus';

import type { Location, LocationFix } from './Location';

const MAX_LAST_KNOWN_AGE_MS = 120_000;
const MAX_PRECISE_ERROR_METERS = 500;
const UPDATE_DISTANCE_METERS = 20;

/** An approximate permission reports `granted`; only the error radius reveals it. */
function toLocationFix({ coords }: LocationObject): LocationFix {
  return {
    position: { lat: coords.latitude, lng: coords.longitude },
    isApproximate: (coords.accuracy ?? 0) > MAX_PRECISE_ERROR_METERS,
  };
}

export const deviceLocation: Location = {
  async getPermission() {
    return toPermissionStatus(await getForegroundPermissionsAsync());
  },

  async requestPermission() {
    return toPermissionDecision(await requestForegroundPermissionsAsync());
  },

  isServiceEnabled: hasServicesEnabledAsync,

  async subscribeToFixes(listener) {
    const lastKnown = await getLastKnownPositionAsync({ maxAge: MAX_LAST_KNOWN_AGE_MS });
    if (lastKnown) {
      listener(toLocationFix(lastKnown));
    }
    const subscription = await watchPositionAsync(
      {
        accuracy: Accuracy.High,
        distanceInterval: UPDATE_DISTANCE_METERS,
        // Android's dialog pauses the app. Each dismissal would subscribe again and reopen it.
        mayShowUserSettingsDialog: false,
      },
      (location) => listener(toLocationFix(location)),
    );
    return () => subscription.remove();
  },
};
