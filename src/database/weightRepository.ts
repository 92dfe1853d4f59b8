import type { SelectQueryBuilder } from 'kysely';
import { weightSchema } from '../domain/schemas';
import type { DateRange, LocalDate, WeightEntry } from '../domain/types';
import type { Database, Page, Tables } from './tables';
import { upsertRows } from './upsertRows';
import { buildValueList } from './valueList';

function selectWeightsInRange(
  database: Database,
  range: DateRange,
): SelectQueryBuilder<Tables, 'weights', WeightEntry> {
  return database
    .selectFrom('weights')
    .selectAll()
    .where('date', '>=', range.startDate)
    .where('date', '<=', range.endDate);
}

/** Oldest first. */
export function listWeightsInRange(database: Database, range: DateRange): Promise<WeightEntry[]> {
  return selectWeightsInRange(database, range).orderBy('date').execute();
}

export async function findWeightInRange(
  database: Database,
  range: DateRange,
  position: 'first' | 'last',
): Promise<WeightEntry | null> {
  const weight = await selectWeightsInRange(database, range)
    .orderBy('date', position === 'first' ? 'asc' : 'desc')
    .limit(1)
    .executeTakeFirst();
  return weight ?? null;
}

export function findWeightByDate(database: Database, date: LocalDate): Promise<WeightEntry | null> {
  return findWeightInRange(database, { startDate: date, endDate: date }, 'first');
}

/** Newest first. */
export function listWeightPage(database: Database, page: Page): Promise<WeightEntry[]> {
  return database
    .selectFrom('weights')
    .selectAll()
    .orderBy('date', 'desc')
    .limit(page.limit)
    .offset(page.offset)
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

export async function deleteWeights(
  database: Database,
  weightIds: readonly string[],
): Promise<void> {
  await database.deleteFrom('weights').where('id', 'in', buildValueList(weightIds)).execute();
}
