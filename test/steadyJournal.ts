import { getTrailingRange, listDates } from '../src/domain/dates';
import { buildQuickEntry, buildWeight, YESTERDAY } from './builders';

/** `kcal` a day and a loss of 0.5 kg a week from 80 kg: an expenditure of `kcal` + 550. */
export function buildSteadyJournal(dayCount: number, kcal = 2000) {
  const dates = listDates(getTrailingRange(YESTERDAY, dayCount));
  return {
    entries: dates.map((date) => buildQuickEntry({ date, kcal })),
    weights: dates.map((date, index) => buildWeight(date, 80 - (0.5 * index) / 7)),
  };
}
