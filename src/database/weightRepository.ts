import { weightSchema } from '../domain/schemas';
import type { DateRange, WeightEntry } from '../domain/types';
import type { Database } from './tables';
import { upsertRows } from './upsertRows';

/** Oldest first. */
export function listWeightsInRange(database: Database, range: DateRange): Promise<WeightEntry[]> {
  return database
    .selectFrom('weights')
    .selectAll()
    .where('date', '>=', range.startDate)
    .where('date', '<=', range.endDate)
    .orderBy('date')
    .execute();
}

/** Rejects a weight whose date belongs to a weight with another id. */
export async function upsertWeights(
  database: Database,
  weights: readonly WeightEntry[],
): Promise<void> {
  const rows = weights.map((weight) => weightSchema.parse(weight));
  await upsertRows(database, 'weights', 'id', rows);
}
