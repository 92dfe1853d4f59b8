import { useMemo, useState } from 'react';
import type { AccessibilityActionEvent } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { SPACING } from '../../constants/layout';
import { useServices } from '../../context/ServicesContext';
import type { DateRange, LocalDate } from '../../domain/types';
import { findNearestIndex, type ChartScales } from './chartScales';

interface ChartSelection {
  /** −1 while nothing is selected. */
  selectedIndex: number;
  /** A tap selects the nearest item or clears it; a horizontal drag moves the selection. */
  gesture: ComposedGesture;
  /** Moves the selection by one item. The first step selects the last item. */
  stepSelection(event: AccessibilityActionEvent): void;
}

export function useChartSelection(
  items: readonly DateRange[],
  scales: ChartScales,
): ChartSelection {
  const { playHaptic } = useServices();
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  const selectedIndex = items.findIndex(({ startDate }) => startDate === selectedDate);
  const centers = useMemo(
    () => items.map((item) => scales.getExtent(item).center),
    [items, scales],
  );

  function selectItem(index: number): void {
    const item = items[index];
    if (!item || index === selectedIndex) return;
    playHaptic('selection');
    setSelectedDate(item.startDate);
  }

  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(SPACING.md)
    .onStart(({ x }) => {
      const index = findNearestIndex(centers, x);
      if (index === selectedIndex) setSelectedDate(null);
      else selectItem(index);
    });

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SPACING.md, SPACING.md])
    .failOffsetY([-SPACING.md, SPACING.md])
    .onUpdate(({ x }) => selectItem(findNearestIndex(centers, x)));

  return {
    selectedIndex,
    gesture: Gesture.Race(dragGesture, tapGesture),
    stepSelection({ nativeEvent }) {
      const step = nativeEvent.actionName === 'increment' ? 1 : -1;
      selectItem(selectedIndex === -1 ? items.length - 1 : selectedIndex + step);
    },
  };
}
