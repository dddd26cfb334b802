import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import { VisionCamera } from 'react-native-vision-camera';
import { type Barcode, useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';
import type { PhotoCameraHandle } from '../types';
import { camera } from './camera';

jest.mock('react-native-vision-camera', () => ({
  Camera: require('react-native').View,
  CommonResolutions: {},
  VisionCamera: { cameraPermissionStatus: 'restricted', requestCameraPermission: jest.fn() },
  usePhotoOutput: () => ({ capturePhotoToFile: async () => ({ filePath: '/cache/1.jpg' }) }),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

function emitFrame(...texts: string[]) {
  const barcodes = texts.map((rawValue) => ({ rawValue }) as Barcode);
  jest.mocked(useBarcodeScannerOutput).mock.lastCall?.[0].onBarcodeScanned(barcodes);
}

it('reports a restricted camera as denied', async () => {
  expect(await camera.getPermission()).toBe('denied');
});

it('reports a refused request as denied', async () => {
  jest.mocked(VisionCamera.requestCameraPermission).mockResolvedValue(false);

  expect(await camera.requestPermission()).toBe('denied');
});

it('does not request a permission that it has', async () => {
  const status = jest.replaceProperty(VisionCamera, 'cameraPermissionStatus', 'authorized');
  jest.mocked(VisionCamera.requestCameraPermission).mockClear();

  await camera.requestPermission();
  status.restore();

  expect(VisionCamera.requestCameraPermission).not.toHaveBeenCalled();
});

it('returns a captured photo as a file URL', async () => {
  const ref = createRef<PhotoCameraHandle>();
  render(<camera.PhotoCamera ref={ref} facing="front" onError={jest.fn()} />);

  expect(await ref.current?.capturePhoto()).toEqual({ uri: 'file:///cache/1.jpg' });
});

it('reports a QR code once across frames', () => {
  const onScan = jest.fn();
  render(<camera.QrScanner onScan={onScan} onError={jest.fn()} />);
  emitFrame('first');
  emitFrame();
  emitFrame('first');
  emitFrame('second');

  expect(onScan.mock.calls).toEqual([['first'], ['second']]);
});
