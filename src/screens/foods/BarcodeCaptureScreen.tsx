import { StackActions } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScannerLayout } from '../../components/scanner/ScannerLayout';
import { useBarcodeScanner } from '../../hooks/useBarcodeScanner';
import type { AppScreenProps } from '../../navigation/routes';

/** Reads one barcode for Food Edit's field, without a lookup. */
export function BarcodeCaptureScreen({ navigation }: AppScreenProps<'BarcodeCapture'>): ReactNode {
  const scanner = useBarcodeScanner({
    onBarcode: (scannedBarcode) =>
      navigation.dispatch(StackActions.popTo('FoodEdit', { scannedBarcode }, { merge: true })),
  });
  return <ScannerLayout scanner={scanner} />;
}
