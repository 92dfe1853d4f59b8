import { countDaysBetween, DAYS_PER_WEEK, getLaterDate, getTrailingRange } from './dates';
import type { DateRange, LocalDate } from './types';

/** A number of days that end on a given date, or all days up to it. */
export type TrailingPeriod = 7 | 30 | 90 | 365 | 'all';

/** Selects a period that shows weights. `history` runs from the first to the latest weight. */
export function selectInitialPeriod(history: DateRange, today: LocalDate): TrailingPeriod {
  if (countDaysBetween(history.startDate, today) < 30) return 30;
  return countDaysBetween(history.endDate, today) < 90 ? 90 : 'all';
}

/** The range ends today, or on the latest weight if that is later, and covers at least a week. */
export function getWeightChartRange(
  period: TrailingPeriod,
  history: DateRange,
  today: LocalDate,
): DateRange {
  const endDate = getLaterDate(history.endDate, today);
  const dayCount = period === 'all' ? countDaysBetween(history.startDate, endDate) + 1 : period;
  return getTrailingRange(endDate, Math.max(dayCount, DAYS_PER_WEEK));
}
