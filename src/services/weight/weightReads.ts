import type { Database, Page } from '../../database/tables';
import {
  findWeightInRange,
  listWeightPage,
  listWeightsInRange,
} from '../../database/weightRepository';
import { addDays, getRangeUntil, getTrailingRange, SUPPORTED_DATE_RANGE } from '../../domain/dates';
import type { DateRange, LocalDate, WeightEntry } from '../../domain/types';
import {
  calculateTrendPoints,
  calculateWeeklyRate,
  RATE_WINDOW_DAY_COUNTS,
  selectRatePoints,
  TREND_WARM_UP_DAY_COUNT,
  type TrendPoint,
} from '../../domain/weightTrend';

export interface TrendSeries {
  range: DateRange;
  /** Oldest first. */
  points: TrendPoint[];
}

export interface WeightOverview {
  firstDate: LocalDate;
  latestPoint: TrendPoint;
  ratePoints: readonly TrendPoint[];
  weeklyRateKg: number | null;
}

export interface WeightListItem {
  weight: WeightEntry;
  /** The next older weight. */
  previousWeight: WeightEntry | null;
}

/** Returns the last weight up to `date`, or the first one if all weights are later. */
export async function findWeightAsOf(
  database: Database,
  date: LocalDate,
): Promise<WeightEntry | null> {
  const earlierWeight = await findWeightInRange(database, getRangeUntil(date), 'last');
  return earlierWeight ?? findWeightInRange(database, SUPPORTED_DATE_RANGE, 'first');
}

/** The trend value of a date does not depend on `range`. */
export async function readTrendSeries(database: Database, range: DateRange): Promise<TrendSeries> {
  const startDate = addDays(range.startDate, -TREND_WARM_UP_DAY_COUNT);
  const weights = await listWeightsInRange(database, { ...range, startDate });
  const points = calculateTrendPoints(weights).filter(({ date }) => date >= range.startDate);
  return { range, points };
}

/** Null if there are no weights. */
export async function readWeightOverview(
  database: Database,
  today: LocalDate,
): Promise<WeightOverview | null> {
  const firstWeight = await findWeightInRange(database, SUPPORTED_DATE_RANGE, 'first');
  const latestWeight = await findWeightAsOf(database, today);
  const range = getTrailingRange(latestWeight?.date ?? today, RATE_WINDOW_DAY_COUNTS.long);
  const ratePoints = selectRatePoints((await readTrendSeries(database, range)).points);
  const latestPoint = ratePoints.at(-1);
  if (!firstWeight || !latestPoint) return null;
  const weeklyRateKg = calculateWeeklyRate(ratePoints);
  return { firstDate: firstWeight.date, latestPoint, ratePoints, weeklyRateKg };
}

/** Newest first. */
export async function listWeightItems(database: Database, page: Page): Promise<WeightListItem[]> {
  // The extra row is the previous weight of the page's last item.
  const weights = await listWeightPage(database, { ...page, limit: page.limit + 1 });
  return weights
    .slice(0, page.limit)
    .map((weight, index) => ({ weight, previousWeight: weights[index + 1] ?? null }));
}
