import type { JournalEntry, LocalDate, Meal } from '../domain/types';
import { INSERTION_ORDER, selectEntries } from './entryRepository';
import { sql } from './kysely';
import type { Database, FoodRow } from './tables';
import { buildValueList } from './valueList';

// About two months of logging. The limit makes the cost independent of the journal's size.
const RECENT_ENTRY_COUNT = 1_000;

// An entry of this age counts half as much as today's.
const HALF_WEIGHT_AGE_DAYS = 7;

export interface FoodUsage {
  foodId: string;
  /** The number of recent entries, in which older ones count less. */
  weight: number;
  /** The part of `weight` that belongs to the requested meal. */
  mealWeight: number;
}

export type FoodNameRow = Pick<FoodRow, 'id' | 'source' | 'name' | 'brand' | 'isFavorite'>;

/** Summarizes the latest entries per food. The food that was logged last comes first. */
export function listFoodUsage(
  database: Database,
  today: LocalDate,
  meal: Meal | null,
): Promise<FoodUsage[]> {
  const ageDays = sql`abs(julianday(${today}) - julianday(date))`;
  const recentEntries = database
    .selectFrom('entries')
    .select(['foodId', 'meal', 'createdAt'])
    .select(sql<number>`1 / (1 + ${ageDays} / ${HALF_WEIGHT_AGE_DAYS})`.as('entryWeight'))
    .orderBy('date', 'desc')
    .orderBy('createdAt', 'desc')
    .limit(RECENT_ENTRY_COUNT);
  return database
    .selectFrom(recentEntries.as('recentEntries'))
    .select('foodId')
    .select(sql<number>`sum(entryWeight)`.as('weight'))
    .select(sql<number>`sum(entryWeight * (meal IS ${meal}))`.as('mealWeight'))
    .where('foodId', 'is not', null)
    .groupBy('foodId')
    .orderBy(({ fn }) => fn.max('createdAt'), 'desc')
    .$narrowType<{ foodId: string }>()
    .execute();
}

/** One entry for each of `foodIds` that has any. */
export function listLatestEntriesOfFoods(
  database: Database,
  foodIds: readonly string[],
): Promise<JournalEntry[]> {
  const latestRowIds = sql`(
    SELECT (
      SELECT rowid FROM entries WHERE foodId = value ORDER BY createdAt DESC, rowid DESC LIMIT 1
    ) FROM ${buildValueList(foodIds)}
  )`;
  return selectEntries(database).where(INSERTION_ORDER, 'in', latestRowIds).execute();
}

/** In alphabetical order. */
export async function listFavoriteFoodIds(database: Database): Promise<string[]> {
  const rows = await database
    .selectFrom('foods')
    .select('id')
    // A literal lets SQLite use the partial index.
    .where('isFavorite', '=', sql.lit(1))
    .where('deleted', '=', 0)
    .orderBy('searchText')
    .execute();
  return rows.map((row) => row.id);
}

/** Newest first. */
export async function listLatestOwnFoodIds(database: Database, limit: number): Promise<string[]> {
  const rows = await database
    .selectFrom('foods')
    .select('id')
    // The unary plus rules out an index on `source`, which would need a sort of all own foods.
    .where(sql`+source`, '=', 'own')
    .where('deleted', '=', 0)
    .orderBy(INSERTION_ORDER, 'desc')
    .limit(limit)
    .execute();
  return rows.map((row) => row.id);
}

export function listFoodNames(database: Database): Promise<FoodNameRow[]> {
  return database
    .selectFrom('foods')
    .select(['id', 'source', 'name', 'brand', 'isFavorite'])
    .where('deleted', '=', 0)
    .execute();
}
