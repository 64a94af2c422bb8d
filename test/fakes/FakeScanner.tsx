import { useEffect } from 'react';

import type { PermissionDecision, PermissionStatus } from '@/adapters/permissionStatus';
import type { Scanner, ScannerPreviewProps } from '@/adapters/scanner/Scanner';

function createFakePreview(onPropsChange: (props: ScannerPreviewProps | null) => void) {
  return function FakePreview(props: ScannerPreviewProps) {
    useEffect(() => {
      onPropsChange(props);
      return () => onPropsChange(null);
    }, [props]);
    return null;
  };
}

export class FakeScanner implements Scanner {
  /** The user's answer to the system prompt. */
  promptDecision: PermissionDecision = 'granted';
  /** The props of the mounted preview, or null while the camera is off. */
  previewProps: ScannerPreviewProps | null = null;
  readonly Preview = createFakePreview((props) => {
    this.previewProps = props;
  });

  constructor(public permission: PermissionStatus = 'granted') {}

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    if (this.permission === 'undetermined') {
      this.permission = this.promptDecision;
    }
    return this.permission;
  }

  /** Reports one camera frame that holds `payload`. */
  emitScan(payload: string) {
    if (!this.previewProps) {
      throw new Error('emitScan was called while no scanner preview is mounted');
    }
    this.previewProps.onScan(payload);
  }
}
