import { listDailyTotals } from '../../database/entryRepository';
import type { Database } from '../../database/tables';
import { listTargetSets } from '../../database/targetSetRepository';
import { listTopFoods, type TopFood } from '../../database/topFoodsQuery';
import { findWeightInRange } from '../../database/weightRepository';
import { getRangeUntil, getTrailingRange } from '../../domain/dates';
import { buildIntakeSeries, type IntakeSeries } from '../../domain/intakeSeries';
import { summarizeIntake, type IntakeSummary } from '../../domain/intakeStatistics';
import { getTargetKcal } from '../../domain/targets';
import type { TrailingPeriod } from '../../domain/trailingPeriods';
import type { DateRange, LocalDate, WeightEntry } from '../../domain/types';
import { calculateRangeRate } from '../../domain/weightTrend';
import { readTrendSeries, type TrendSeries } from '../weight/weightReads';

const TOP_FOOD_COUNT = 8;
const WEIGHT_CHANGE_PERIODS: TrailingPeriod[] = [7, 30, 90, 365, 'all'];

export interface PeriodWeightChange {
  period: TrailingPeriod;
  /** Null if the period has fewer than two weights. */
  weights: { first: WeightEntry; last: WeightEntry } | null;
}

export interface StatisticsReport {
  intakeSummary: IntakeSummary;
  intakeSeries: IntakeSeries;
  topFoods: TopFood[];
  trendSeries: TrendSeries;
  weeklyRateKg: number | null;
  /** For the periods that end on the last date of the range. */
  weightChanges: PeriodWeightChange[];
}

async function listWeightChanges(
  database: Database,
  endDate: LocalDate,
): Promise<PeriodWeightChange[]> {
  const last = await findWeightInRange(database, getRangeUntil(endDate), 'last');
  return Promise.all(
    WEIGHT_CHANGE_PERIODS.map(async (period) => {
      const range = period === 'all' ? getRangeUntil(endDate) : getTrailingRange(endDate, period);
      const first = await findWeightInRange(database, range, 'first');
      return { period, weights: first && last && first.id !== last.id ? { first, last } : null };
    }),
  );
}

export async function readStatisticsReport(
  database: Database,
  range: DateRange,
  today: LocalDate,
): Promise<StatisticsReport> {
  const targetSets = await listTargetSets(database);
  const days = (await listDailyTotals(database, range)).map((total) => ({
    ...total,
    targetKcal: getTargetKcal(targetSets, total.date),
  }));
  const trendSeries = await readTrendSeries(database, range);
  return {
    intakeSummary: summarizeIntake(days, today),
    intakeSeries: buildIntakeSeries({ days, targetSets, range, today }),
    topFoods: await listTopFoods(database, range, TOP_FOOD_COUNT),
    trendSeries,
    weeklyRateKg: calculateRangeRate(trendSeries.points, range),
    weightChanges: await listWeightChanges(database, range.endDate),
  };
}
