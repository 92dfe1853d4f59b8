import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { CARD_GAP, SPACING } from '../../constants/layout';
import { useJournalDate } from '../../context/JournalDateContext';
import { useServices } from '../../context/ServicesContext';
import { addDays } from '../../domain/dates';

const MIN_SWIPE_DISTANCE = 56;
const DRAG_DAMPING = 0.25;

interface DaySwipeProps extends PropsWithChildren {
  /** The days that one swipe moves the Journal by. */
  dayCount?: number;
}

/** A swipe to the left shows a later date, and a swipe to the right an earlier one. */
export function DaySwipe({ dayCount = 1, children }: DaySwipeProps): ReactNode {
  const { date, showDate } = useJournalDate();
  const { playHaptic } = useServices();
  const [translateX] = useState(() => new Animated.Value(0));

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SPACING.xl, SPACING.xl])
    .failOffsetY([-SPACING.lg, SPACING.lg])
    .onUpdate(({ translationX }) => translateX.setValue(translationX * DRAG_DAMPING))
    .onEnd(({ translationX }, isCompleted) => {
      translateX.setValue(0);
      if (!isCompleted || Math.abs(translationX) < MIN_SWIPE_DISTANCE) return;
      playHaptic('selection');
      showDate(addDays(date, translationX < 0 ? dayCount : -dayCount));
    });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View>
        <Animated.View style={[styles.content, { transform: [{ translateX }] }]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  content: { gap: CARD_GAP },
});
