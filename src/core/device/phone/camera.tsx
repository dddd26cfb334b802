import { useImperativeHandle, useRef } from 'react';
import {
  Camera as CameraView,
  CommonResolutions,
  usePhotoOutput,
  VisionCamera,
} from 'react-native-vision-camera';
import {
  type TargetBarcodeFormat,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner';
import { useIsAppActive } from '@/core/useAppState';
import type { Camera, PhotoCameraProps, QrScannerProps } from '../types';

// A new array on each render would recreate the scanner and restart the capture session.
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

const PERMISSION_STATUSES = {
  authorized: 'granted',
  'not-determined': 'undetermined',
  denied: 'denied',
  restricted: 'denied',
} as const;

function PhotoCamera({ ref, facing, style, onError }: PhotoCameraProps) {
  const isActive = useIsAppActive();
  const output = usePhotoOutput({
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.FHD_4_3,
  });

  useImperativeHandle(
    ref,
    () => ({
      async capturePhoto() {
        const { filePath } = await output.capturePhotoToFile({}, {});
        return { uri: `file://${filePath}` };
      },
    }),
    [output],
  );

  return (
    <CameraView
      device={facing}
      outputs={[output]}
      isActive={isActive}
      // The sensor's orientation is arbitrary while the phone is held flat above a document.
      orientationSource="interface"
      enableNativeTapToFocusGesture
      style={style}
      onError={onError}
    />
  );
}

function QrScanner({ style, onScan, onError }: QrScannerProps) {
  const isActive = useIsAppActive();
  const previousText = useRef<string>(undefined);
  const output = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned([barcode]) {
      const text = barcode?.rawValue;
      if (text !== undefined && text !== previousText.current) {
        previousText.current = text;
        onScan(text);
      }
    },
    onError,
  });

  return (
    <CameraView
      device="back"
      outputs={[output]}
      isActive={isActive}
      style={style}
      onError={onError}
    />
  );
}

export const camera: Camera = {
  getPermission: async () => PERMISSION_STATUSES[VisionCamera.cameraPermissionStatus],
  async requestPermission() {
    // On Android even a needless request pauses the app, which closes the stream and can lock it.
    const isGranted =
      VisionCamera.cameraPermissionStatus === 'authorized' ||
      (await VisionCamera.requestCameraPermission());
    return isGranted ? 'granted' : 'denied';
  },
  PhotoCamera,
  QrScanner,
};
