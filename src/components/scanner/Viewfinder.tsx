import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { SPACING } from '../../constants/layout';
import { useAppTheme } from '../../context/AppThemeContext';
import { Button } from '../ui/Button';

const FRAME_WIDTH = 280;
const FRAME_HEIGHT = 170;

/** Four rounded corners, clockwise from the top left. */
const BRACKETS = {
  d: [
    'M4 38V22A18 18 0 0 1 22 4H38',
    'M242 4H258A18 18 0 0 1 276 22V38',
    'M276 132V148A18 18 0 0 1 258 166H242',
    'M38 166H22A18 18 0 0 1 4 148V132',
  ].join(''),
  fill: 'none',
  strokeLinecap: 'round',
} as const;

interface ViewfinderProps {
  hasControls: boolean;
  onType(): void;
  /** Offers to read the last barcode again. */
  onRepeat?(): void;
}

export function Viewfinder({ hasControls, onType, onRepeat }: ViewfinderProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <View style={styles.viewfinder}>
      {hasControls && <View style={styles.spacer} />}
      <View aria-hidden style={[styles.frame, !hasControls && styles.centeredFrame]}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${FRAME_WIDTH} ${FRAME_HEIGHT}`}>
          <Path {...BRACKETS} stroke={colors.backdrop} strokeOpacity={0.5} strokeWidth={6} />
          <Path {...BRACKETS} stroke={colors.text} strokeWidth={3.5} />
        </Svg>
      </View>
      {hasControls && (
        <View style={styles.controls}>
          <Button
            label={t('lookup.scanner.type')}
            icon="keypad"
            variant="secondary"
            size="compact"
            onPress={onType}
          />
          {onRepeat && (
            <Button
              label={t('lookup.scanner.repeat')}
              icon="refresh-outline"
              size="compact"
              onPress={onRepeat}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    alignItems: 'center',
    overflow: 'hidden',
    gap: SPACING.lg,
    padding: SPACING.lg,
    pointerEvents: 'box-none',
  },
  spacer: { flex: 1, pointerEvents: 'none' },
  frame: { width: FRAME_WIDTH, height: FRAME_HEIGHT, pointerEvents: 'none' },
  // Where the panel leaves too little height, it covers the lower part of the frame.
  centeredFrame: { marginVertical: 'auto' },
  controls: { flex: 2.5, alignItems: 'center', gap: SPACING.sm, pointerEvents: 'box-none' },
});
