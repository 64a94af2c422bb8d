import type { ComponentType } from 'react';

import type { PermissionSource } from '@/adapters/permissionStatus';

export interface ScannerPreviewProps {
  isTorchOn: boolean;
  /** Called for every camera frame that holds a QR code or a Code 39, so payloads repeat. */
  onScan: (payload: string) => void;
  /** Called when the camera fails to start. */
  onError: () => void;
}

export interface Scanner extends PermissionSource {
  /** The camera preview. It fills its parent and scans while it is mounted. */
  Preview: ComponentType<ScannerPreviewProps>;
}
