import type { DateRange, JournalEntry } from '../domain/types';
import { selectEntries } from './entryRepository';
import { sql } from './kysely';
import type { Database } from './tables';

export interface TopFood {
  /** Names the food. */
  latestEntry: JournalEntry;
  totalKcal: number;
  entryCount: number;
}

/** Highest `totalKcal` first. Entries without a food are grouped by their normalized label. */
export async function listTopFoods(
  database: Database,
  range: DateRange,
  limit: number,
): Promise<TopFood[]> {
  // Grouping sorts every entry of the range, so the subquery carries as few columns as possible.
  const totals = database
    .selectFrom('entries')
    .select(({ fn }) => [
      fn.sum<number>('kcal').as('totalKcal'),
      fn.countAll<number>().as('entryCount'),
      // With a single max(), SQLite takes `id` from the row that holds the maximum.
      fn.max('createdAt').as('latestCreatedAt'),
      'id as latestEntryId',
    ])
    .where('date', '>=', range.startDate)
    .where('date', '<=', range.endDate)
    .where('kcal', '>', 0)
    .groupBy(sql`coalesce('food:' || foodId, 'label:' || searchText)`)
    .orderBy('totalKcal', 'desc')
    .limit(limit);
  const rows = await selectEntries(database)
    .innerJoin(totals.as('totals'), 'totals.latestEntryId', 'entries.id')
    .select(['totalKcal', 'entryCount'])
    .orderBy('totalKcal', 'desc')
    .execute();
  return rows.map(({ totalKcal, entryCount, ...latestEntry }) => ({
    latestEntry,
    totalKcal,
    entryCount,
  }));
}
