import { scaleLinear, type ScaleLinear } from 'd3-scale';
import { min } from 'simple-statistics';
import { toDayNumber } from '../../domain/dates';
import type { DateRange } from '../../domain/types';

export const PLOT_HEIGHT = 150;

/** Keeps strokes and markers at the edge of the plot inside the drawing. */
export const PLOT_INSET = 6;
const APPROXIMATE_TICK_COUNT = 3;

export type ValueDomain = readonly [min: number, max: number];

interface HorizontalExtent {
  left: number;
  center: number;
  right: number;
}

export interface ChartScales {
  /** Every day of the chart's range has the same width, whether or not it has data. */
  getExtent(range: DateRange): HorizontalExtent;
  getY(value: number): number;
  valueTicks: number[];
}

function createTimeScale(range: DateRange, width: number): ScaleLinear<number, number> {
  const domain = [toDayNumber(range.startDate), toDayNumber(range.endDate) + 1];
  return scaleLinear(domain, [PLOT_INSET, width - PLOT_INSET]);
}

export function createChartScales(
  range: DateRange,
  valueDomain: ValueDomain,
  width: number,
): ChartScales {
  const timeScale = createTimeScale(range, width);
  const valueScale = scaleLinear(valueDomain, [PLOT_HEIGHT - PLOT_INSET, PLOT_INSET]);
  valueScale.nice(APPROXIMATE_TICK_COUNT);
  return {
    getExtent({ startDate, endDate }) {
      const left = timeScale(toDayNumber(startDate));
      const right = timeScale(toDayNumber(endDate) + 1);
      return { left, center: (left + right) / 2, right };
    },
    getY: valueScale,
    valueTicks: valueScale.ticks(APPROXIMATE_TICK_COUNT),
  };
}

/** Returns the index of the value in `positions` that is closest to `position`. */
export function findNearestIndex(positions: readonly number[], position: number): number {
  const distances = positions.map((candidate) => Math.abs(candidate - position));
  return distances.indexOf(min(distances));
}
