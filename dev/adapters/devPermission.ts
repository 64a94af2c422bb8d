import type { PermissionSource, PermissionStatus } from '@/adapters/permissionStatus';

/**
 * A permission that is granted on request and kept in `localStorage`. Set `storageKey` to "denied"
 * there to see the denied state.
 */
export function createDevPermission(storageKey: string): PermissionSource {
  async function getPermission(): Promise<PermissionStatus> {
    const value = localStorage.getItem(storageKey);
    return value === 'granted' || value === 'denied' ? value : 'undetermined';
  }

  return {
    getPermission,
    async requestPermission() {
      if ((await getPermission()) === 'denied') {
        return 'denied';
      }
      localStorage.setItem(storageKey, 'granted');
      return 'granted';
    },
  };
}
