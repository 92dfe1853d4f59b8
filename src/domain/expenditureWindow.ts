import { median } from 'simple-statistics';
import { countDaysBetween, DAYS_PER_WEEK } from './dates';
import type { LocalDate } from './types';
import { removeOutliers, type WeighIn } from './weighIns';

export const MAX_WINDOW_DAY_COUNT = 56;

const MIN_LOGGED_DAYS_PER_WEEK = 4;

/** The last three weeks must hold the data of this many weeks. */
const MIN_RECENT_WEEK_COUNT = 2;

/** A day below this share of its planned intake is treated as partly logged. */
const MIN_LOGGED_SHARE = 0.5;

export interface ExpenditureInput {
  /** A `targetKcal` of 0 means no target. */
  dailyIntakes: readonly { date: LocalDate; kcal: number; targetKcal?: number }[];
  weights: readonly { date: LocalDate; weightKg: number }[];
  today: LocalDate;
}

export interface IntakeSample {
  daysAgo: number;
  kcal: number;
  /** The date's target, or without one the median intake. */
  plannedKcal: number;
}

/** The data of the `dayCount` days before today. Today's weight is included. */
export interface ExpenditureWindow {
  dayCount: number;
  loggedDays: IntakeSample[];
  weighIns: WeighIn[];
}

export const COVERAGE_MEASURES = ['dayCount', 'loggedDayCount', 'weighedWeekCount'] as const;
export type DataCoverage = Record<(typeof COVERAGE_MEASURES)[number], number>;

/** What the shortest window must hold. */
export const REQUIRED_COVERAGE: DataCoverage = {
  dayCount: 21,
  loggedDayCount: 12,
  weighedWeekCount: 3,
};

function listLoggedDays({ dailyIntakes, today }: ExpenditureInput): IntakeSample[] {
  const days = dailyIntakes
    .map((intake) => ({ ...intake, daysAgo: countDaysBetween(intake.date, today) }))
    .filter(({ daysAgo, kcal }) => daysAgo > 0 && daysAgo <= MAX_WINDOW_DAY_COUNT && kcal > 0);
  if (days.length === 0) return [];
  const medianKcal = median(days.map(({ kcal }) => kcal));
  return days
    .map((day) => ({ ...day, plannedKcal: day.targetKcal || medianKcal }))
    .filter(({ kcal, plannedKcal }) => kcal >= plannedKcal * MIN_LOGGED_SHARE);
}

function listWeighIns({ weights, today }: ExpenditureInput): WeighIn[] {
  return weights
    .map(({ date, weightKg }) => ({ daysAgo: countDaysBetween(date, today), weightKg }))
    .filter(({ daysAgo }) => daysAgo >= 0 && daysAgo <= MAX_WINDOW_DAY_COUNT);
}

function limitWindow(
  { loggedDays, weighIns }: Omit<ExpenditureWindow, 'dayCount'>,
  dayCount: number,
): ExpenditureWindow {
  return {
    dayCount,
    loggedDays: loggedDays.filter(({ daysAgo }) => daysAgo <= dayCount),
    weighIns: weighIns.filter(({ daysAgo }) => daysAgo <= dayCount),
  };
}

/** Starts on the first fully logged day, because the intake behind earlier weights is unknown. */
function createLongestWindow(input: ExpenditureInput): ExpenditureWindow {
  const loggedDays = listLoggedDays(input);
  const dayCount = Math.max(0, ...loggedDays.map(({ daysAgo }) => daysAgo));
  return limitWindow({ loggedDays, weighIns: listWeighIns(input) }, dayCount);
}

function countWeighedWeeks(weighIns: readonly WeighIn[]): number {
  const weeks = removeOutliers(weighIns).map(({ daysAgo }) => Math.floor(daysAgo / DAYS_PER_WEEK));
  return new Set(weeks).size;
}

function hasEnoughData({ dayCount, loggedDays, weighIns }: ExpenditureWindow): boolean {
  const weekCount = dayCount / DAYS_PER_WEEK;
  return (
    loggedDays.length >= weekCount * MIN_LOGGED_DAYS_PER_WEEK &&
    weighIns.length >= Math.floor(weekCount) &&
    countWeighedWeeks(weighIns) >= REQUIRED_COVERAGE.weighedWeekCount
  );
}

/** Old data cannot represent a recent gap, in which the intake may have been very different. */
function hasRecentData(window: ExpenditureWindow): boolean {
  const { loggedDays, weighIns } = limitWindow(window, REQUIRED_COVERAGE.dayCount);
  return (
    loggedDays.length >= MIN_RECENT_WEEK_COUNT * MIN_LOGGED_DAYS_PER_WEEK &&
    countWeighedWeeks(weighIns) >= MIN_RECENT_WEEK_COUNT
  );
}

/** Returns the longest window that averages four logged days and one weight a week, or null. */
export function selectExpenditureWindow(input: ExpenditureInput): ExpenditureWindow | null {
  const longestWindow = createLongestWindow(input);
  if (longestWindow.dayCount < REQUIRED_COVERAGE.dayCount) return null;
  if (!hasRecentData(longestWindow)) return null;
  const candidates = longestWindow.loggedDays
    .map(({ daysAgo }) => limitWindow(longestWindow, Math.max(daysAgo, REQUIRED_COVERAGE.dayCount)))
    .sort((first, second) => second.dayCount - first.dayCount);
  return candidates.find(hasEnoughData) ?? null;
}

/** Measures the shortest window, for comparison with `REQUIRED_COVERAGE`. */
export function measureDataCoverage(input: ExpenditureInput): DataCoverage {
  const longestWindow = createLongestWindow(input);
  const { loggedDays, weighIns } = limitWindow(longestWindow, REQUIRED_COVERAGE.dayCount);
  return {
    dayCount: Math.min(longestWindow.dayCount, REQUIRED_COVERAGE.dayCount),
    loggedDayCount: Math.min(loggedDays.length, REQUIRED_COVERAGE.loggedDayCount),
    weighedWeekCount: Math.min(countWeighedWeeks(weighIns), REQUIRED_COVERAGE.weighedWeekCount),
  };
}
