import { useState } from 'react';
import { useToday } from '../context/TodayContext';
import { getTrailingRange } from '../domain/dates';
import type { DateRange } from '../domain/types';

export const RANGE_OPTIONS = [7, 30, 90, 'custom'] as const;

type RangeOption = (typeof RANGE_OPTIONS)[number];
type PresetDayCount = Exclude<RangeOption, 'custom'>;

interface StatisticsRange {
  option: RangeOption;
  range: DateRange;
  /** "custom" starts from the range that is shown. */
  selectOption(option: RangeOption): void;
  setCustomRange(range: DateRange): void;
}

/** A preset ends today and follows the clock; a custom range keeps its dates. */
export function useStatisticsRange(): StatisticsRange {
  const today = useToday();
  const [selection, setSelection] = useState<PresetDayCount | DateRange>(30);
  const isPreset = typeof selection === 'number';
  const range = isPreset ? getTrailingRange(today, selection) : selection;
  return {
    option: isPreset ? selection : 'custom',
    range,
    selectOption: (option) => setSelection(option === 'custom' ? range : option),
    setCustomRange: setSelection,
  };
}
