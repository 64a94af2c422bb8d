import { useEffect, useState } from 'react';

import { useServices } from '@/context/ServicesContext';

interface MapAvailability {
  isMapAvailable: boolean;
  setIsMapAvailable(isAvailable: boolean): void;
  /** The map's React key: a map that failed to load is mounted again when connectivity returns. */
  loadAttemptCount: number;
}

export function useMapAvailability(): MapAvailability {
  const { subscribeToReconnect } = useServices();
  const [isMapAvailable, setIsMapAvailable] = useState(true);
  const [loadAttemptCount, setLoadAttemptCount] = useState(1);

  useEffect(() => {
    if (!isMapAvailable) {
      return subscribeToReconnect(() => setLoadAttemptCount((count) => count + 1));
    }
  }, [isMapAvailable, subscribeToReconnect]);

  return { isMapAvailable, setIsMapAvailable, loadAttemptCount };
}
