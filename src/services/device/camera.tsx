import { Camera, CameraView, type BarcodeSettings, type PermissionResponse } from 'expo-camera';
import type { ReactNode } from 'react';
import { Linking, StyleSheet } from 'react-native';
import type { BarcodeCameraProps, CameraPermission, CameraService } from './CameraService';

// UPC-E is passed on unexpanded, as it is printed on the package and stored by Open Food Facts.
const SCANNER_SETTINGS: BarcodeSettings = { barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e'] };

function toCameraPermission({
  status,
  granted,
  canAskAgain,
}: PermissionResponse): CameraPermission {
  if (granted) return 'granted';
  if (status === 'undetermined') return 'undetermined';
  return canAskAgain ? 'denied' : 'blocked';
}

function NativeBarcodeCamera({ isTorchOn, onRead, onError }: BarcodeCameraProps): ReactNode {
  return (
    <CameraView
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={({ data }) => onRead(data)}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const deviceCamera: CameraService = {
  getPermission: async () => toCameraPermission(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => toCameraPermission(await Camera.requestCameraPermissionsAsync()),
  openSystemSettings: () => Linking.openSettings(),
  BarcodeCamera: NativeBarcodeCamera,
};
