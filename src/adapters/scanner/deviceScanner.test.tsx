import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';

import { deviceScanner } from './deviceScanner';

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn() },
  CameraView: 'CameraView',
}));

function renderPreview() {
  const onScan = jest.fn();
  render(<deviceScanner.Preview isTorchOn onScan={onScan} onError={jest.fn()} />);
  return onScan;
}

describe('deviceScanner', () => {
  it('configures the barcode types and the torch', () => {
    renderPreview();
    expect(screen.root.props).toMatchObject({
      barcodeScannerSettings: { barcodeTypes: ['qr', 'code39'] },
      enableTorch: true,
    });
  });

  it.each([
    ['data when there is no raw value', { data: 'payload' }],
    ['the raw value when data is undecodable', { data: 'null', raw: 'payload' }],
  ])('reports %s', (_name, scanningResult) => {
    const onScan = renderPreview();
    fireEvent(screen.root, 'barcodeScanned', scanningResult);
    expect(onScan).toHaveBeenCalledWith('payload');
  });

  it('reports a permanent refusal as denied', async () => {
    const response = { status: 'denied', granted: false, canAskAgain: false };
    jest.mocked(Camera.getCameraPermissionsAsync).mockResolvedValue(response as never);
    expect(await deviceScanner.getPermission()).toBe('denied');
  });
});
