import { useEffect } from 'react';
import type {
  BarcodeCameraProps,
  CameraPermission,
  CameraService,
} from '../src/services/device/CameraService';
import { PreviewBarcodeCamera } from './PreviewBarcodeCamera';

function UnavailableCamera({ onError }: BarcodeCameraProps): null {
  useEffect(() => onError(), [onError]);
  return null;
}

/** `scenario` is the URL's `camera` parameter. */
export function createPreviewCamera(scenario: string | null): CameraService {
  let permission: CameraPermission = 'granted';
  if (scenario === 'unasked') permission = 'undetermined';
  if (scenario === 'denied') permission = 'blocked';

  return {
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === 'undetermined') {
        permission = window.confirm('Allow Tarebook to use the camera?') ? 'granted' : 'blocked';
      }
      return permission;
    },
    async openSystemSettings() {
      const message = 'Allow the camera? Then switch tabs and return, as from the system settings.';
      if (window.confirm(message)) permission = 'granted';
    },
    BarcodeCamera: scenario === 'unavailable' ? UnavailableCamera : PreviewBarcodeCamera,
  };
}
