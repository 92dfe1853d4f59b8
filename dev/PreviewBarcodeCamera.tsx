import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../src/components/ui/Button';
import { SPACING } from '../src/constants/layout';
import { useBottomInset } from '../src/hooks/useBottomInset';
import type { BarcodeCameraProps } from '../src/services/device/CameraService';
import { BARCODES } from '../test/fakes/products';

const SAMPLE_BARCODES = {
  Known: BARCODES.granola,
  Incomplete: BARCODES.flapjack,
  Unknown: BARCODES.unknown,
};

/** Stands in for the camera image. Each button reports one barcode. */
export function PreviewBarcodeCamera({ isTorchOn, onRead }: BarcodeCameraProps): ReactNode {
  const paddingBottom = useBottomInset() + SPACING.lg;
  return (
    <LinearGradient
      colors={['#2E2B26', isTorchOn ? '#8C8272' : '#554E45', '#1E1C19']}
      style={[StyleSheet.absoluteFill, styles.samples, { paddingBottom }]}
    >
      {Object.entries(SAMPLE_BARCODES).map(([label, barcode]) => (
        <Button
          key={label}
          label={label}
          variant="surface"
          size="compact"
          onPress={() => onRead(barcode)}
        />
      ))}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  samples: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
});
