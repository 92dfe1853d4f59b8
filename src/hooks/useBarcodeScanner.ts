import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { normalizeBarcode } from '../domain/barcode';
import { useCameraStatus, type CameraAccess } from './useCameraStatus';
import { useIsAppInForeground } from './useIsAppInForeground';

interface BarcodeScannerOptions {
  /** Ignores what the camera reads. */
  isPaused?: boolean;
  /** Receives a scanned or typed barcode in normal form. */
  onBarcode(barcode: string): unknown;
}

export interface BarcodeScanner extends CameraAccess {
  isCameraOn: boolean;
  isTorchOn: boolean;
  toggleTorch(): void;
  handleRead(text: string): void;
  submitBarcode(barcode: string): void;
  /** True once the camera has seen the last barcode again and ignored it. */
  hasIgnoredRepeat: boolean;
  /** Lets the camera read the last barcode once more. */
  allowRepeat(): void;
}

/**
 * The camera reports a barcode many times a second, and again when a sheet closes with the
 * product still in view. So the last barcode is ignored until another one or `allowRepeat`.
 */
export function useBarcodeScanner({ isPaused, onBarcode }: BarcodeScannerOptions): BarcodeScanner {
  const { playHaptic } = useServices();
  const isFocused = useIsFocused();
  const isAppInForeground = useIsAppInForeground();
  const access = useCameraStatus(isAppInForeground);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasIgnoredRepeat, setHasIgnoredRepeat] = useState(false);
  const lastBarcode = useRef<string | null>(null);

  const isCameraOn = access.status === 'granted' && isFocused && isAppInForeground;
  if (isTorchOn && !isCameraOn) setIsTorchOn(false);

  function setLastBarcode(barcode: string | null): void {
    lastBarcode.current = barcode;
    setHasIgnoredRepeat(false);
  }

  function submitBarcode(barcode: string): void {
    setLastBarcode(barcode);
    onBarcode(barcode);
  }

  function handleRead(text: string): void {
    const barcode = normalizeBarcode(text);
    if (isPaused || barcode === null) return;
    if (barcode === lastBarcode.current) {
      setHasIgnoredRepeat(true);
    } else {
      playHaptic('success');
      submitBarcode(barcode);
    }
  }

  return {
    ...access,
    isCameraOn,
    isTorchOn,
    toggleTorch: () => setIsTorchOn(!isTorchOn),
    handleRead,
    submitBarcode,
    hasIgnoredRepeat,
    allowRepeat: () => setLastBarcode(null),
  };
}
