import { groupByKey } from './collections';
import {
  countDaysInRange,
  getEarlierDate,
  getLaterDate,
  getMonthRange,
  getWeekRange,
  listDates,
} from './dates';
import { summarizeIntake, type LoggedDay } from './intakeStatistics';
import { getTargetKcal } from './targets';
import type { DateRange, LocalDate, TargetSet } from './types';

const MAX_DAILY_RANGE_DAYS = 120;
const MAX_WEEKLY_RANGE_DAYS = 731;

type BucketSize = 'day' | 'week' | 'month';

export interface TargetStep extends DateRange {
  /** Zero means no target. */
  targetKcal: number;
}

/** One logged day, or the daily average of a week or a month. */
export interface IntakeBucket extends TargetStep {
  kcal: number;
  countedDayCount: number;
}

export interface IntakeSeries {
  range: DateRange;
  bucketSize: BucketSize;
  /** Oldest first. A period without entries has no bucket. */
  buckets: IntakeBucket[];
  /** Oldest first. A period without a target has no step. */
  targetSteps: TargetStep[];
}

interface IntakeSeriesInput {
  /** The logged days in `range`, oldest first. */
  days: readonly LoggedDay[];
  targetSets: readonly TargetSet[];
  range: DateRange;
  today: LocalDate;
}

function selectBucketSize(range: DateRange): BucketSize {
  const dayCount = countDaysInRange(range);
  if (dayCount <= MAX_DAILY_RANGE_DAYS) return 'day';
  return dayCount <= MAX_WEEKLY_RANGE_DAYS ? 'week' : 'month';
}

function getPeriod(date: LocalDate, bucketSize: BucketSize): DateRange {
  if (bucketSize === 'day') return { startDate: date, endDate: date };
  return bucketSize === 'week' ? getWeekRange(date) : getMonthRange(date);
}

function intersectRanges(first: DateRange, second: DateRange): DateRange {
  return {
    startDate: getLaterDate(first.startDate, second.startDate),
    endDate: getEarlierDate(first.endDate, second.endDate),
  };
}

function listDailyTargets(targetSets: readonly TargetSet[], range: DateRange): TargetStep[] {
  return listDates(range).map((date) => ({
    ...getPeriod(date, 'day'),
    targetKcal: getTargetKcal(targetSets, date),
  }));
}

export function buildIntakeSeries(input: IntakeSeriesInput): IntakeSeries {
  const { days, targetSets, range, today } = input;
  const bucketSize = selectBucketSize(range);
  const daysByPeriodStart = groupByKey(days, ({ date }) => getPeriod(date, bucketSize).startDate);
  const buckets = [...daysByPeriodStart].map(([periodStart, periodDays]) => {
    const summary = summarizeIntake(periodDays, today);
    return {
      ...intersectRanges(getPeriod(periodStart, bucketSize), range),
      kcal: summary.dailyAverage.kcal,
      targetKcal: summary.averageTargetKcal,
      countedDayCount: summary.countedDayCount,
    };
  });
  const steps = bucketSize === 'day' ? listDailyTargets(targetSets, range) : buckets;
  return { range, bucketSize, buckets, targetSteps: steps.filter((step) => step.targetKcal > 0) };
}
