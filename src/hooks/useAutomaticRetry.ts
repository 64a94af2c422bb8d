import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/context/ServicesContext';

/**
 * While `hasFailed`, calls `onRetry` on reconnection and on foreground. A sign-in to a captive
 * portal changes no connectivity state, but ends with a return to the app.
 */
export function useAutomaticRetry(hasFailed: boolean, onRetry: () => void): void {
  const { subscribeToForeground, subscribeToReconnect } = useServices();
  const handleRetry = useEffectEvent(onRetry);

  useEffect(() => {
    if (hasFailed) {
      const unsubscribeFunctions = [
        subscribeToReconnect(() => handleRetry()),
        subscribeToForeground(() => handleRetry()),
      ];
      return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    }
  }, [hasFailed, subscribeToForeground, subscribeToReconnect]);
}
