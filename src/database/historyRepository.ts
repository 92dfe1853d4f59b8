import type { DateRange, JournalEntry } from '../domain/types';
import { INSERTION_ORDER, selectEntries } from './entryRepository';
import type { Database } from './tables';

const IDENTITY_COLUMNS = ['id', 'date', 'meal', 'foodId', 'label', 'kcal'] as const;

/** The columns by which a CSV row is matched to a stored entry. */
export type EntryIdentity = Pick<JournalEntry, (typeof IDENTITY_COLUMNS)[number]>;

export function listEntryIdentities(
  database: Database,
  range: DateRange,
): Promise<EntryIdentity[]> {
  return database
    .selectFrom('entries')
    .select(IDENTITY_COLUMNS)
    .where('date', '>=', range.startDate)
    .where('date', '<=', range.endDate)
    .execute();
}

/** A range of ids uses the primary key, which `LIKE` does not. */
export function listEntriesByIdPrefix(
  database: Database,
  idPrefix: string,
): Promise<JournalEntry[]> {
  return selectEntries(database)
    .where('id', '>=', idPrefix)
    .where('id', '<', `${idPrefix}\uffff`)
    .execute();
}

/** By date, and within a date in the order of the Journal. */
export function listEntriesInJournalOrder(database: Database): Promise<JournalEntry[]> {
  return selectEntries(database)
    .orderBy('date')
    .orderBy('createdAt')
    .orderBy(INSERTION_ORDER)
    .execute();
}
