import { getTrailingRange, listDates } from '../src/domain/dates';
import { buildWeight, TODAY } from './builders';

/** One weight a day for `dayCount` days, on a straight line that ends at `lastKg` today. */
export function buildLinearWeights({ dayCount = 60, lastKg = 75, dailyChangeKg = -0.1 } = {}) {
  return listDates(getTrailingRange(TODAY, dayCount)).map((date, index) =>
    buildWeight(date, lastKg - dailyChangeKg * (dayCount - 1 - index)),
  );
}
