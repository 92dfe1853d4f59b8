import { addDays } from '../../domain/dates';
import type { IntakeBucket, TargetStep } from '../../domain/intakeSeries';
import type { ChartScales } from './chartScales';

const BAR_WIDTH_SHARE = 0.66;
const MIN_BAR_WIDTH = 1;
const MAX_BAR_WIDTH = 26;
const MAX_CORNER_RADIUS = 7;

// A logged day with 0 kcal must look different from a day without entries.
const MIN_BAR_HEIGHT = 2;

function buildBarPath(bucket: IntakeBucket, scales: ChartScales): string {
  const { left, center, right } = scales.getExtent(bucket);
  const width = Math.max(MIN_BAR_WIDTH, Math.min((right - left) * BAR_WIDTH_SHARE, MAX_BAR_WIDTH));
  const bottom = scales.getY(0);
  const height = Math.max(bottom - scales.getY(bucket.kcal), MIN_BAR_HEIGHT);
  const radius = Math.min(width / 2, height, MAX_CORNER_RADIUS);
  const arc = `a${radius},${radius} 0 0 1`;
  return [
    `M${center - width / 2},${bottom}`,
    `v${radius - height}`,
    `${arc} ${radius},${-radius}`,
    `h${width - 2 * radius}`,
    `${arc} ${radius},${radius}`,
    `V${bottom}Z`,
  ].join('');
}

/** Returns one SVG path with a bar for each bucket. */
export function buildBarsPath(buckets: readonly IntakeBucket[], scales: ChartScales): string {
  return buckets.map((bucket) => buildBarPath(bucket, scales)).join('');
}

/** Returns a step line that joins adjacent steps and breaks where there is no target. */
export function buildTargetPath(steps: readonly TargetStep[], scales: ChartScales): string {
  const segments = steps.map((step, index) => {
    const { left, right } = scales.getExtent(step);
    const isAdjacent = steps[index - 1]?.endDate === addDays(step.startDate, -1);
    return `${isAdjacent ? 'L' : 'M'}${left},${scales.getY(step.targetKcal)}H${right}`;
  });
  return segments.join('');
}
