import { render } from '@testing-library/react-native';
import { Camera, CameraView, type PermissionResponse } from 'expo-camera';
import { Linking } from 'react-native';
import { deviceCamera } from './camera';
import type { BarcodeCameraProps } from './CameraService';

jest.mock('expo-camera', () => ({
  CameraView: () => null,
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));

function renderCamera(props: Partial<BarcodeCameraProps> = {}) {
  const { BarcodeCamera } = deviceCamera;
  const view = render(
    <BarcodeCamera isTorchOn={false} onRead={jest.fn()} onError={jest.fn()} {...props} />,
  );
  return view.UNSAFE_getByType(CameraView).props;
}

test('scans EAN-13, EAN-8, UPC-A and UPC-E with the back camera', () => {
  expect(renderCamera()).toMatchObject({
    facing: 'back',
    barcodeScannerSettings: { barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e'] },
  });
});

test.each([true, false])('passes on a torch state of %s', (isTorchOn) => {
  expect(renderCamera({ isTorchOn }).enableTorch).toBe(isTorchOn);
});

test('reports the digits of a scanned barcode', () => {
  const onRead = jest.fn();
  renderCamera({ onRead }).onBarcodeScanned({ type: 'upc_e', data: '04252614' });

  expect(onRead).toHaveBeenCalledWith('04252614');
});

test('reports a mount error', () => {
  const onError = jest.fn();
  renderCamera({ onError }).onMountError({ message: 'Camera is in use' });

  expect(onError).toHaveBeenCalledTimes(1);
});

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'denied'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'blocked'],
])('the permission response %j is "%s"', async (response, expected) => {
  jest.mocked(Camera.getCameraPermissionsAsync).mockResolvedValue(response as PermissionResponse);

  expect(await deviceCamera.getPermission()).toBe(expected);
});

test('requesting the permission returns the answer to the system prompt', async () => {
  const response = { granted: true } as PermissionResponse;
  jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValue(response);

  expect(await deviceCamera.requestPermission()).toBe('granted');
});

test('opens the app’s page in the system settings', async () => {
  await deviceCamera.openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
