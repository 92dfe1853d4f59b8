import type { ComponentType } from 'react';

/** After `denied` the system can still prompt; after `blocked` only its settings can grant. */
export type CameraPermission = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface BarcodeCameraProps {
  isTorchOn: boolean;
  /** Fires repeatedly while a barcode is in view. `text` is not normalized. */
  onRead(text: string): void;
  onError(): void;
}

export interface CameraService {
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  openSystemSettings(): Promise<void>;
  /** Fills its parent. The camera runs while this component is mounted. */
  BarcodeCamera: ComponentType<BarcodeCameraProps>;
}
