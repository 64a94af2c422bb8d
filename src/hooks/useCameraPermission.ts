import { useEffect, useState } from 'react';

import type { PermissionDecision, PermissionSource } from '@/adapters/permissionStatus';
import { useServices } from '@/context/ServicesContext';

/** On Android, a request can pause the activity even when the permission is already granted. */
async function ensurePermission(source: PermissionSource): Promise<PermissionDecision> {
  return (await source.getPermission()) === 'granted' ? 'granted' : source.requestPermission();
}

/** Requests the camera on mount, and checks again on return from Settings. Null until decided. */
export function useCameraPermission(): PermissionDecision | null {
  const { adapters, subscribeToForeground } = useServices();
  const { scanner } = adapters;
  const [decision, setDecision] = useState<PermissionDecision | null>(null);

  useEffect(() => {
    async function detectGrant(): Promise<void> {
      if ((await scanner.getPermission()) === 'granted') {
        setDecision('granted');
      }
    }

    ensurePermission(scanner).then(setDecision, () => setDecision('denied'));
    return subscribeToForeground(() => void detectGrant().catch(console.warn));
  }, [scanner, subscribeToForeground]);

  return decision;
}
