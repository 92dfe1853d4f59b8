import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { ANIMATION_DURATION_MS, RADII, SPACING } from '../../constants/layout';
import { useAppTheme } from '../../context/AppThemeContext';
import { useReducedMotion } from '../../context/ReducedMotionContext';
import { Icon } from '../ui/Icon';

const DELETE_DISTANCE = 88;

interface SwipeToDeleteProps extends PropsWithChildren {
  onDelete(): Promise<unknown>;
}

/** A long swipe to the left deletes the row; after a shorter one the row slides back. */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactNode {
  const { colors } = useAppTheme();
  const { width } = useWindowDimensions();
  const duration = useReducedMotion() ? 0 : ANIMATION_DURATION_MS;
  const [translateX] = useState(() => new Animated.Value(0));

  function slideRow(toValue: number, onEnd?: () => void): void {
    Animated.timing(translateX, { toValue, duration, useNativeDriver: false }).start(onEnd);
  }

  async function deleteRow(): Promise<void> {
    await onDelete();
    // The row stays after a failed write, and the list reuses it after a successful one.
    translateX.setValue(0);
  }

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX(-SPACING.lg)
    .failOffsetY([-SPACING.md, SPACING.md])
    .onUpdate(({ translationX }) => translateX.setValue(Math.min(0, translationX)))
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && translationX <= -DELETE_DISTANCE) slideRow(-width, deleteRow);
      else slideRow(0);
    });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View style={styles.container}>
        <Animated.View style={{ transform: [{ translateX }] }}>
          {children}
          <View style={[styles.action, { width, backgroundColor: colors.error }]}>
            <Icon name="trash-outline" color="inverseText" />
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  action: {
    position: 'absolute',
    left: '100%',
    top: SPACING.xs,
    bottom: SPACING.xs,
    justifyContent: 'center',
    marginLeft: SPACING.md,
    paddingLeft: SPACING.lg,
    borderRadius: RADII.field,
  },
});
