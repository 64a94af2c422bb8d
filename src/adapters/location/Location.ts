import type { PermissionStatus } from '@/adapters/permissionStatus';
import type { Position } from '@/domain/distance';

export interface LocationFix {
  position: Position;
  /** The error radius is so large that distances are estimates, as with approximate permission. */
  isApproximate: boolean;
}

export interface Location {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Whether the device-wide location switch is on. */
  isServiceEnabled(): Promise<boolean>;
  /** Has no timeout: it stays pending for as long as the device has no fix. */
  getFix(): Promise<LocationFix>;
}
