import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getTaiwanDate } from '@/domain/taiwanTime';

const POLL_INTERVAL_MS = 30_000;

function subscribeToClock(listener: () => void): () => void {
  const interval = setInterval(listener, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(interval);
    subscription.remove();
  };
}

/** Returns today's ISO date in Taiwan, and re-renders when it changes. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToClock, () => getTaiwanDate(new Date()));
}
