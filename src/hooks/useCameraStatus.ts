import { useEffect, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import type { CameraPermission } from '../services/device/CameraService';

export type CameraStatus = CameraPermission | 'unavailable';

export interface CameraAccess {
  /** Undefined until the permission has been read. */
  status: CameraStatus | undefined;
  /** Also starts an unavailable camera again. */
  requestAccess(): Promise<void>;
  reportError(): void;
}

function toCameraStatus(permission: Promise<CameraPermission>): Promise<CameraStatus> {
  return permission.catch(() => 'unavailable');
}

/** Reads the permission again on each return to the foreground, as from the system settings. */
export function useCameraStatus(isAppInForeground: boolean): CameraAccess {
  const { camera } = useServices();
  const [status, setStatus] = useState<CameraStatus>();

  useEffect(() => {
    if (isAppInForeground) void toCameraStatus(camera.getPermission()).then(setStatus);
  }, [camera, isAppInForeground]);

  return {
    status,
    requestAccess: () => toCameraStatus(camera.requestPermission()).then(setStatus),
    reportError: () => setStatus('unavailable'),
  };
}
