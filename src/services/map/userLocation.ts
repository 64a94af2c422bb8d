import type { Location, LocationFix } from '@/adapters/location/Location';
import type { Position } from '@/domain/distance';
import { isInTaiwan } from '@/domain/searchArea';

export const FIX_TIMEOUT_MS = 15_000;

export type UserLocation =
  | { status: 'precise' | 'approximate'; position: Position }
  | {
      status: 'locating' | 'notAsked' | 'denied' | 'disabled' | 'timedOut' | 'outsideTaiwan';
      position?: undefined;
    };

function toUserLocation({ position, isApproximate }: LocationFix): UserLocation {
  return isInTaiwan(position)
    ? { status: isApproximate ? 'approximate' : 'precise', position }
    : { status: 'outsideTaiwan' };
}

/**
 * Reports each fix, or why there is none, without prompting. A fix that arrives after the timeout
 * is still reported. Returns the unsubscribe function.
 */
export function subscribeToUserLocation(
  location: Location,
  listener: (userLocation: UserLocation) => void,
): () => void {
  let isSubscribed = true;
  const timeoutId = setTimeout(() => reportLocation({ status: 'timedOut' }), FIX_TIMEOUT_MS);

  function notifyListener(userLocation: UserLocation): void {
    if (isSubscribed) {
      listener(userLocation);
    }
  }

  function reportLocation(userLocation: UserLocation): void {
    clearTimeout(timeoutId);
    notifyListener(userLocation);
  }

  async function startUpdates(): Promise<(() => void) | void> {
    const permission = await location.getPermission();
    if (permission !== 'granted') {
      return reportLocation({ status: permission === 'denied' ? 'denied' : 'notAsked' });
    }
    if (!(await location.isServiceEnabled())) {
      return reportLocation({ status: 'disabled' });
    }
    notifyListener({ status: 'locating' });
    return location.subscribeToFixes((fix) => reportLocation(toUserLocation(fix)));
  }

  const startPromise = startUpdates().catch(() => reportLocation({ status: 'timedOut' }));
  return () => {
    isSubscribed = false;
    clearTimeout(timeoutId);
    void startPromise.then((stopUpdates) => stopUpdates?.());
  };
}
