import { addDays, countDaysBetween, DAYS_PER_WEEK } from './dates';
import type { LocalDate } from './types';
import { calculateWeeklyRate, isSteadyRate, type TrendPoint } from './weightTrend';

const GOAL_TOLERANCE_KG = 0.2;
const MAX_WEIGHT_AGE_DAYS = 30;
const MAX_PROJECTION_DAYS = 730;

export type GoalProjection =
  | { status: 'projected'; date: LocalDate }
  | { status: 'reached' }
  | { status: 'needsWeights' | 'notApproaching' | 'distant'; distanceKg: number };

interface GoalProjectionInput {
  latestPoint: TrendPoint;
  /** The points of the current rate, oldest first. */
  ratePoints: readonly TrendPoint[];
  goalWeightKg: number;
  today: LocalDate;
}

/** Extends the trend at the weekly rate. A date requires both to move toward the goal. */
export function projectGoal(input: GoalProjectionInput): GoalProjection {
  const { latestPoint, ratePoints, goalWeightKg, today } = input;
  const remainingKg = goalWeightKg - latestPoint.trendKg;
  const distanceKg = Math.abs(remainingKg);
  if (distanceKg <= GOAL_TOLERANCE_KG) return { status: 'reached' };

  const weeklyRateKg = calculateWeeklyRate(ratePoints);
  if (weeklyRateKg === null || countDaysBetween(latestPoint.date, today) > MAX_WEIGHT_AGE_DAYS) {
    return { status: 'needsWeights', distanceKg };
  }

  const trendChangeKg = latestPoint.trendKg - (ratePoints[0] ?? latestPoint).trendKg;
  const isApproaching = [weeklyRateKg, trendChangeKg].every((change) => change * remainingKg > 0);
  if (!isApproaching || isSteadyRate(weeklyRateKg)) return { status: 'notApproaching', distanceKg };

  const dayCount = Math.ceil((remainingKg / weeklyRateKg) * DAYS_PER_WEEK);
  if (dayCount > MAX_PROJECTION_DAYS) return { status: 'distant', distanceKg };
  const date = addDays(latestPoint.date, dayCount);
  return date < today ? { status: 'needsWeights', distanceKg } : { status: 'projected', date };
}
