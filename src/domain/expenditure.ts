import {
  linearRegression,
  mean,
  sampleVariance,
  sum,
  sumNthPowerDeviations,
} from 'simple-statistics';
import { DAYS_PER_WEEK } from './dates';
import {
  selectExpenditureWindow,
  type ExpenditureInput,
  type ExpenditureWindow,
  type IntakeSample,
} from './expenditureWindow';
import { isInRange } from './limits';
import { roundHalfUp } from './rounding';
import { removeOutliers, sortByDistance, type WeighIn } from './weighIns';

/** The energy that a kilogram of body weight stores. */
export const KCAL_PER_KG = 7_700;

/** Estimates are shown in steps of this size, because their last digit has no meaning. */
export const KCAL_STEP = 10;

/** A result outside this range means that the intakes or the weights are wrong. */
const PLAUSIBLE_KCAL_RANGE = { min: 800, max: 8_000 };

// The standard normal quantile of a two-sided 90% interval.
const INTERVAL_Z_SCORE = 1.645;

// A few weights cannot show their own noise, so it is pooled with a typical value.
const PRIOR_SCALE_NOISE_KG = 0.5;
const PRIOR_DEGREES_OF_FREEDOM = 4;

/** The standard deviation of today's expenditure around the window's mean. */
const DRIFT_KCAL = 50;

export interface ExpenditureEstimate {
  kcalPerDay: number;
  lowerBoundKcal: number;
  upperBoundKcal: number;
  meanIntakeKcal: number;
  weeklyChangeKg: number;
  dayCount: number;
  loggedDayCount: number;
  weighInCount: number;
}

export function roundEstimatedKcal(kcal: number): number {
  return roundHalfUp(kcal / KCAL_STEP) * KCAL_STEP;
}

function listPlanDeviations(loggedDays: readonly IntakeSample[]): number[] {
  return loggedDays.map(({ kcal, plannedKcal }) => kcal - plannedKcal);
}

/**
 * Returns one intake per day, yesterday first. A missing day takes the planned intake of the
 * nearest logged day on the same weekday, plus the mean deviation from the plan.
 */
function imputeIntakes({ dayCount, loggedDays }: ExpenditureWindow): number[] {
  const meanDeviationKcal = mean(listPlanDeviations(loggedDays));
  const meanKcal = mean(loggedDays.map(({ kcal }) => kcal));
  return Array.from({ length: dayCount }, (_, index) => {
    const daysAgo = index + 1;
    const sameWeekdays = loggedDays.filter((day) => (day.daysAgo - daysAgo) % DAYS_PER_WEEK === 0);
    const [nearest] = sortByDistance(sameWeekdays, daysAgo);
    if (!nearest) return meanKcal;
    return nearest.daysAgo === daysAgo ? nearest.kcal : nearest.plannedKcal + meanDeviationKcal;
  });
}

/** The least-squares change per day of a value that is known at each weigh-in. */
function fitSlope(weighIns: readonly WeighIn[], getValue: (weighIn: WeighIn) => number): number {
  return linearRegression(weighIns.map((weighIn) => [-weighIn.daysAgo, getValue(weighIn)])).m;
}

/** In (kg/day)². */
function calculateSlopeVariance(
  weighIns: readonly WeighIn[],
  slope: number,
  dayCount: number,
): number {
  const days = weighIns.map(({ daysAgo }) => daysAgo);
  const detrendedWeights = weighIns.map(({ daysAgo, weightKg }) => weightKg + slope * daysAgo);
  const priorSumOfSquares = PRIOR_DEGREES_OF_FREEDOM * PRIOR_SCALE_NOISE_KG ** 2;
  const noiseVariance =
    (sumNthPowerDeviations(detrendedWeights, 2) + priorSumOfSquares) /
    (weighIns.length - 2 + PRIOR_DEGREES_OF_FREEDOM);
  // Water weight lasts for days: at a lag-1 correlation of 0.5, daily weights triple the variance.
  const correlationFactor = 1 + (2 * weighIns.length) / dayCount;
  return (correlationFactor * noiseVariance) / sumNthPowerDeviations(days, 2);
}

/** The sampling variance of the mean intake. It is 0 if every day is logged. */
function calculateIntakeVariance({ dayCount, loggedDays }: ExpenditureWindow): number {
  return sampleVariance(listPlanDeviations(loggedDays)) * (1 / loggedDays.length - 1 / dayCount);
}

/**
 * Returns the mean intake minus the energy of the weight slope, with a 90% interval. Returns null
 * if there is too little data or the result is implausible. See docs/calculations.md.
 */
export function estimateExpenditure(input: ExpenditureInput): ExpenditureEstimate | null {
  const window = selectExpenditureWindow(input);
  if (!window) return null;
  const weighIns = removeOutliers(window.weighIns);

  // A morning weight reflects the intake up to the day before. The slope of that cumulative intake
  // is a mean that weights each day as the weight slope does, so a change of diet adds no bias.
  const intakes = imputeIntakes(window);
  const meanIntakeKcal = fitSlope(weighIns, ({ daysAgo }) => sum(intakes.slice(daysAgo)));
  const slopeKgPerDay = fitSlope(weighIns, ({ weightKg }) => weightKg);
  const kcalPerDay = roundHalfUp(meanIntakeKcal - slopeKgPerDay * KCAL_PER_KG);
  if (!isInRange(kcalPerDay, PLAUSIBLE_KCAL_RANGE)) return null;

  const variance =
    calculateSlopeVariance(weighIns, slopeKgPerDay, window.dayCount) * KCAL_PER_KG ** 2 +
    calculateIntakeVariance(window) +
    DRIFT_KCAL ** 2;
  const marginKcal = roundHalfUp(INTERVAL_Z_SCORE * Math.sqrt(variance));
  return {
    kcalPerDay,
    lowerBoundKcal: Math.max(0, kcalPerDay - marginKcal),
    upperBoundKcal: kcalPerDay + marginKcal,
    meanIntakeKcal: roundHalfUp(meanIntakeKcal),
    weeklyChangeKg: slopeKgPerDay * DAYS_PER_WEEK,
    dayCount: window.dayCount,
    loggedDayCount: window.loggedDays.length,
    weighInCount: weighIns.length,
  };
}
