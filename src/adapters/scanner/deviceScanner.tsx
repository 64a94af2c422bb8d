import { Camera, CameraView, type BarcodeSettings } from 'expo-camera';
import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { toPermissionDecision, toPermissionStatus } from '@/adapters/permissionStatus';
import type { Scanner, ScannerPreviewProps } from '@/adapters/scanner/Scanner';

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr', 'code39'] };

function CameraPreview({ isTorchOn, onScan, onError }: ScannerPreviewProps): ReactElement {
  // Scanning involves no touch, so the screen would otherwise lock partway through.
  useKeepAwake();
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SETTINGS}
      // On Android, `data` is the string "null" when the item names are not valid UTF-8.
      onBarcodeScanned={({ raw, data }) => onScan(raw ?? data)}
      onMountError={onError}
    />
  );
}

export const deviceScanner: Scanner = {
  getPermission: async () => toPermissionStatus(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => toPermissionDecision(await Camera.requestCameraPermissionsAsync()),
  Preview: CameraPreview,
};
