import type { SelectQueryBuilder } from 'kysely';
import { buildNutrients } from '../domain/nutrients';
import { entrySchema } from '../domain/schemas';
import { buildSearchColumn } from '../domain/searchText';
import {
  ALL_NUTRIENTS,
  type DailyTotal,
  type DateRange,
  type JournalEntry,
  type LocalDate,
} from '../domain/types';
import { sql } from './kysely';
import type { Database, EntryRow, Tables } from './tables';
import { upsertRows } from './upsertRows';
import { buildValueList } from './valueList';

const ENTRY_COLUMNS = entrySchema.keyof().options;

// Breaks ties between entries that were created in the same millisecond.
export const INSERTION_ORDER = sql`rowid`;

export function toEntryRow(entry: JournalEntry): EntryRow {
  return { ...entry, searchText: buildSearchColumn(entry.label ?? '') };
}

export function selectEntries(
  database: Database,
): SelectQueryBuilder<Tables, 'entries', JournalEntry> {
  return database.selectFrom('entries').select(ENTRY_COLUMNS);
}

/** Oldest first. */
export function listEntriesByDate(database: Database, date: LocalDate): Promise<JournalEntry[]> {
  return selectEntries(database)
    .where('date', '=', date)
    .orderBy('createdAt')
    .orderBy(INSERTION_ORDER)
    .execute();
}

/** One total per date that has entries, oldest first. */
export async function listDailyTotals(database: Database, range: DateRange): Promise<DailyTotal[]> {
  const rows = await database
    .selectFrom('entries')
    .select('date')
    .select(({ fn }) => ALL_NUTRIENTS.map((column) => fn.sum<number | null>(column).as(column)))
    .where('date', '>=', range.startDate)
    .where('date', '<=', range.endDate)
    .groupBy('date')
    .orderBy('date')
    .execute();
  return rows.map((row) => ({ date: row.date, ...buildNutrients((nutrient) => row[nutrient]) }));
}

export async function upsertEntries(
  database: Database,
  entries: readonly JournalEntry[],
): Promise<void> {
  const rows = entries.map((entry) => toEntryRow(entrySchema.parse(entry)));
  await upsertRows(database, 'entries', 'id', rows);
}

export async function deleteEntries(
  database: Database,
  entryIds: readonly string[],
): Promise<void> {
  await database.deleteFrom('entries').where('id', 'in', buildValueList(entryIds)).execute();
}
