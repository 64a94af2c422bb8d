import type { PermissionResponse } from 'expo';

/** `undetermined`: the system prompt can be shown. `denied`: only Settings can grant access. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

/** The answer to a permission request. */
export type PermissionDecision = Exclude<PermissionStatus, 'undetermined'>;

/** Reads `canAskAgain`, because Android reports `status: 'denied'` before the first prompt. */
export function toPermissionStatus(
  response: Pick<PermissionResponse, 'granted' | 'canAskAgain'>,
): PermissionStatus {
  if (response.granted) {
    return 'granted';
  }
  return response.canAskAgain ? 'undetermined' : 'denied';
}
