import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useAdapters } from '@/context/ServicesContext';
import { subscribeToUserLocation, type UserLocation } from '@/services/map/userLocation';

import { useIsAppActive } from './useIsAppActive';

interface UserLocationState {
  userLocation: UserLocation;
  /** Prompts for permission if it can, then locates again. */
  requestLocation(): Promise<void>;
}

/** Tracks the position while the screen is visible, and rereads the permission on foreground. */
export function useUserLocation(): UserLocationState {
  const { location } = useAdapters();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const [userLocation, setUserLocation] = useState<UserLocation>({ status: 'locating' });
  const [lastRequest, setLastRequest] = useState({ isDenied: false });

  useEffect(() => {
    if (isFocused && isAppActive) {
      return subscribeToUserLocation(location, (next) =>
        // The previous position stays while a new subscription waits for its first fix.
        setUserLocation((previous) =>
          next.status === 'locating' && previous.position ? previous : next,
        ),
      );
    }
  }, [location, isFocused, isAppActive, lastRequest]);

  async function requestLocation(): Promise<void> {
    const isDenied = (await location.requestPermission()) === 'denied';
    setUserLocation({ status: isDenied ? 'denied' : 'locating' });
    setLastRequest({ isDenied });
  }

  // After a first refusal, Android reports the same state as before the first prompt.
  const isRefused = lastRequest.isDenied && userLocation.status === 'notAsked';
  return { userLocation: isRefused ? { status: 'denied' } : userLocation, requestLocation };
}
