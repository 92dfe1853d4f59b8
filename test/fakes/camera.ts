import { useEffect } from 'react';
import type {
  BarcodeCameraProps,
  CameraPermission,
  CameraService,
} from '../../src/services/device/CameraService';

export interface FakeCamera extends CameraService {
  permission: CameraPermission;
  /** The user's answer to the system prompt. */
  promptResult: CameraPermission;
  /** The props of the running camera, or null while it is off. */
  session: BarcodeCameraProps | null;
}

export function createFakeCamera(): FakeCamera {
  function startSession(props: BarcodeCameraProps) {
    camera.session = props;
    return () => {
      camera.session = null;
    };
  }

  function FakeBarcodeCamera(props: BarcodeCameraProps) {
    useEffect(() => startSession(props), [props]);
    return null;
  }

  const camera: FakeCamera = {
    permission: 'granted',
    promptResult: 'granted',
    session: null,
    getPermission: async () => camera.permission,
    async requestPermission() {
      camera.permission = camera.promptResult;
      return camera.permission;
    },
    openSystemSettings: jest.fn(),
    BarcodeCamera: FakeBarcodeCamera,
  };
  return camera;
}
