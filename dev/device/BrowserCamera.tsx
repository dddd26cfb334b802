import { useEffect, useImperativeHandle, useMemo } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { PhotoCameraProps, QrScannerProps } from '@/core/device';
import { drawPhoto } from './drawPhoto';

const SCAN_INTERVAL_MS = 100;

export function BrowserPhotoCamera({ ref, facing, style }: PhotoCameraProps) {
  const photo = useMemo(() => drawPhoto(facing), [facing]);
  useImperativeHandle(ref, () => ({ capturePhoto: async () => photo }), [photo]);

  return (
    <View style={style}>
      <Image source={photo} resizeMode="cover" style={StyleSheet.absoluteFill} />
    </View>
  );
}

export function BrowserQrScanner({ style, onScan }: QrScannerProps) {
  useEffect(() => {
    const interval = setInterval(() => {
      const { scannedText } = window.sternaDevice;
      if (scannedText !== null) {
        window.sternaDevice.scannedText = null;
        onScan(scannedText);
      }
    }, SCAN_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [onScan]);

  return <View style={[{ backgroundColor: '#33383F' }, style]} />;
}
