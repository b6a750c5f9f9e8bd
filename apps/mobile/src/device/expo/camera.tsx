import {
  type BarcodeScanningResult,
  type BarcodeSettings,
  Camera as ExpoCamera,
  CameraView,
  type PermissionResponse,
} from 'expo-camera';
import { openSettings } from 'expo-linking';
import { type ReactNode, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type {
  Camera,
  CameraPermission,
  PhotoViewfinderProps,
  ScanViewfinderProps,
} from '../camera';

const BARCODE_SETTINGS: BarcodeSettings = {
  barcodeTypes: [
    'qr',
    'datamatrix',
    'aztec',
    'pdf417',
    'code128',
    'code39',
    'code93',
    'codabar',
    'ean13',
    'ean8',
    'upc_a',
    'upc_e',
    'itf14',
  ],
};

function toCameraPermission(response: PermissionResponse): CameraPermission {
  if (response.granted) return 'granted';
  if (!response.canAskAgain) return 'blocked';
  return response.status === 'undetermined' ? 'undetermined' : 'denied';
}

/** On Android `data` is a display value, and a missing value arrives as the string "null". */
function getScannedCode({ raw, data }: BarcodeScanningResult): string | undefined {
  return [raw, data].find((value) => value && value !== 'null');
}

function ScanViewfinder({ isTorchOn, onScan, onError }: ScanViewfinderProps): ReactNode {
  function handleBarcode(result: BarcodeScanningResult): void {
    const code = getScannedCode(result);
    if (code !== undefined) onScan(code);
  }

  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={handleBarcode}
      onMountError={onError}
    />
  );
}

function PhotoViewfinder({ ref, isTorchOn, onReady, onError }: PhotoViewfinderProps): ReactNode {
  const cameraViewRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const picture = await cameraViewRef.current?.takePictureAsync();
      if (!picture) throw new Error('takePhoto was called while CameraView was unmounted.');
      return picture.uri;
    },
  }));

  return (
    <CameraView
      ref={cameraViewRef}
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

export const camera: Camera = {
  ScanViewfinder,
  PhotoViewfinder,
  getPermission: async () => toCameraPermission(await ExpoCamera.getCameraPermissionsAsync()),
  requestPermission: async () =>
    toCameraPermission(await ExpoCamera.requestCameraPermissionsAsync()),
  openSystemSettings: openSettings,
};
