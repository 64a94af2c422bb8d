import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/context/ServicesContext';
import { combineSubscriptions } from '@/domain/subscriptions';

/**
 * While `hasFailed`, calls `onRetry` on reconnection and on foreground. A sign-in to a captive
 * portal changes no connectivity state, but ends with a return to the app.
 */
export function useAutomaticRetry(hasFailed: boolean, onRetry: () => void): void {
  const { subscribeToForeground, subscribeToReconnect } = useServices();
  const handleRetry = useEffectEvent(onRetry);

  useEffect(() => {
    if (hasFailed) {
      return combineSubscriptions([
        subscribeToReconnect(() => handleRetry()),
        subscribeToForeground(() => handleRetry()),
      ]);
    }
  }, [hasFailed, subscribeToForeground, subscribeToReconnect]);
}
