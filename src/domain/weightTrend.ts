import { linearRegression } from 'simple-statistics';
import {
  countDaysBetween,
  countDaysInRange,
  DAYS_PER_WEEK,
  getTrailingRange,
  toDayNumber,
} from './dates';
import type { DateRange, WeightEntry } from './types';

/** The share of the trend that remains after one day. */
const DAILY_RETENTION = 0.9;

/**
 * A weight this many days old has a factor of 0.9^365 = 2e-17 in the trend, which is below double
 * precision. A calculation that starts this early equals one over the whole history.
 */
export const TREND_WARM_UP_DAY_COUNT = 365;

/** The current rate uses the short window, or the long one if the short one has too few weights. */
export const RATE_WINDOW_DAY_COUNTS = { short: 30, long: 90 };

/** A smaller weekly rate rounds to 0.0 kg. */
const MIN_WEEKLY_RATE_KG = 0.05;

type WeightSample = Pick<WeightEntry, 'date' | 'weightKg'>;

export interface TrendPoint extends WeightSample {
  trendKg: number;
}

/** A time-aware exponential average that starts at the first of `weights`, sorted by date. */
export function calculateTrendPoints(weights: readonly WeightSample[]): TrendPoint[] {
  const points: TrendPoint[] = [];
  for (const { date, weightKg } of weights) {
    const previous = points.at(-1) ?? { date, trendKg: weightKg };
    const alpha = 1 - DAILY_RETENTION ** countDaysBetween(previous.date, date);
    const trendKg = previous.trendKg + alpha * (weightKg - previous.trendKg);
    points.push({ date, weightKg, trendKg });
  }
  return points;
}

/**
 * Returns the least-squares slope of `weights` in kg per week, or null if they cover less than
 * seven calendar days. It fits the weights, because the trend's slope is too flat at its start.
 */
export function calculateWeeklyRate(weights: readonly WeightSample[]): number | null {
  const [first, last] = [weights[0], weights.at(-1)];
  if (!first || !last || countDaysBetween(first.date, last.date) + 1 < DAYS_PER_WEEK) return null;
  const firstDayNumber = toDayNumber(first.date);
  const pairs = weights.map(({ date, weightKg }) => [toDayNumber(date) - firstDayNumber, weightKg]);
  return linearRegression(pairs).m * DAYS_PER_WEEK;
}

export function isSteadyRate(weeklyRateKg: number): boolean {
  return Math.abs(weeklyRateKg) < MIN_WEEKLY_RATE_KG;
}

/**
 * Returns the weekly rate of the weights in `range`. Null if it is steady over a long range,
 * where it would hide a large change: 0.04 kg a week is 21 kg in ten years.
 */
export function calculateRangeRate(
  weights: readonly WeightSample[],
  range: DateRange,
): number | null {
  const weeklyRateKg = calculateWeeklyRate(weights);
  const isLongRange = countDaysInRange(range) > RATE_WINDOW_DAY_COUNTS.long;
  return weeklyRateKg !== null && isLongRange && isSteadyRate(weeklyRateKg) ? null : weeklyRateKg;
}

/** Selects the points for the current rate from `points`, which cover the long window. */
export function selectRatePoints(points: readonly TrendPoint[]): readonly TrendPoint[] {
  const last = points.at(-1);
  if (!last) return [];
  const { startDate } = getTrailingRange(last.date, RATE_WINDOW_DAY_COUNTS.short);
  const recentPoints = points.filter(({ date }) => date >= startDate);
  return calculateWeeklyRate(recentPoints) === null ? points : recentPoints;
}
