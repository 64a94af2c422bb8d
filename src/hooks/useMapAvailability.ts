import { useState } from 'react';

import { useAutomaticRetry } from './useAutomaticRetry';

interface MapAvailability {
  isMapAvailable: boolean;
  setIsMapAvailable(isAvailable: boolean): void;
  /** The map's React key: a map that failed to load is mounted again for each retry. */
  loadAttemptCount: number;
}

export function useMapAvailability(): MapAvailability {
  const [isMapAvailable, setIsMapAvailable] = useState(true);
  const [loadAttemptCount, setLoadAttemptCount] = useState(1);

  useAutomaticRetry(!isMapAvailable, () => setLoadAttemptCount((count) => count + 1));

  return { isMapAvailable, setIsMapAvailable, loadAttemptCount };
}
