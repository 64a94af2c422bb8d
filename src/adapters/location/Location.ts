import type { PermissionDecision, PermissionStatus } from '@/adapters/permissionStatus';
import type { Position } from '@/domain/distance';

export interface LocationFix {
  position: Position;
  /** The error radius is so large that distances are estimates, as with approximate permission. */
  isApproximate: boolean;
}

export interface Location {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionDecision>;
  /** Whether the device-wide location switch is on. */
  isServiceEnabled(): Promise<boolean>;
  /** Resolves to the unsubscribe function. Without a signal, `listener` is never called. */
  subscribeToFixes(listener: (fix: LocationFix) => void): Promise<() => void>;
}
