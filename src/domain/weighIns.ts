import { median } from 'simple-statistics';

const NEIGHBOR_COUNT = 5;
// Shares of the body weight: for water and scale noise, and for real change among the neighbors.
const WEIGHT_TOLERANCE = 0.02;
const WEIGHT_TOLERANCE_PER_DAY = 0.001;

export interface WeighIn {
  daysAgo: number;
  weightKg: number;
}

/** Nearest to `daysAgo` first. Of two equally distant items, the more recent is first. */
export function sortByDistance<Item extends { daysAgo: number }>(
  items: readonly Item[],
  daysAgo: number,
): Item[] {
  return [...items].sort(
    (first, second) =>
      Math.abs(first.daysAgo - daysAgo) - Math.abs(second.daysAgo - daysAgo) ||
      first.daysAgo - second.daysAgo,
  );
}

/** A median filter: a weight far from the median of the weights around it is an outlier. */
function isOutlier(weighIn: WeighIn, weighIns: readonly WeighIn[]): boolean {
  const neighbors = sortByDistance(weighIns, weighIn.daysAgo).slice(0, NEIGHBOR_COUNT);
  const days = neighbors.map(({ daysAgo }) => daysAgo);
  const spanDayCount = Math.max(...days) - Math.min(...days);
  const medianKg = median(neighbors.map(({ weightKg }) => weightKg));
  const toleranceKg = medianKg * (WEIGHT_TOLERANCE + WEIGHT_TOLERANCE_PER_DAY * spanDayCount);
  return Math.abs(weighIn.weightKg - medianKg) > toleranceKg;
}

export function removeOutliers(weighIns: readonly WeighIn[]): WeighIn[] {
  return weighIns.filter((weighIn) => !isOutlier(weighIn, weighIns));
}
