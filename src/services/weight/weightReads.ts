import type { Database } from '../../database/tables';
import { findWeightInRange } from '../../database/weightRepository';
import { getRangeUntil, SUPPORTED_DATE_RANGE } from '../../domain/dates';
import type { LocalDate, WeightEntry } from '../../domain/types';

/** Returns the last weight up to `date`, or the first one if all weights are later. */
export async function findWeightAsOf(
  database: Database,
  date: LocalDate,
): Promise<WeightEntry | null> {
  const earlierWeight = await findWeightInRange(database, getRangeUntil(date), 'last');
  return earlierWeight ?? findWeightInRange(database, SUPPORTED_DATE_RANGE, 'first');
}
