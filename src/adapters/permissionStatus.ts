import type { PermissionResponse } from 'expo';

/** `undetermined`: the system prompt can be shown. `denied`: only Settings can grant access. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

/** The answer to a permission request. */
export type PermissionDecision = Exclude<PermissionStatus, 'undetermined'>;

/** An adapter whose capability needs a runtime permission. */
export interface PermissionSource {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionDecision>;
}

/**
 * No single field suffices on Android: `status` is `denied` before the first prompt, and `granted`
 * stays true after the user has disabled notifications in Settings.
 */
export function toPermissionStatus(response: PermissionResponse): PermissionStatus {
  if (response.status === 'granted') {
    return 'granted';
  }
  return response.canAskAgain && !response.granted ? 'undetermined' : 'denied';
}

export function toPermissionDecision(response: PermissionResponse): PermissionDecision {
  return response.status === 'granted' ? 'granted' : 'denied';
}
