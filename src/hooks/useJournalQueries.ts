import { listDailyTotals } from '../database/entryRepository';
import type { DailyTotal, DateRange, LocalDate } from '../domain/types';
import { readJournalDay, type JournalDay } from '../services/journal/journalDay';
import { useStoreQuery } from './useStoreQuery';

/** Holds the previous date's day until `date` has been read; `JournalDay.date` tells which. */
export function useJournalDay(date: LocalDate): JournalDay | undefined {
  return useStoreQuery({
    queryKey: ['journalDay', date],
    tables: ['entries', 'foods'],
    readData: (database) => readJournalDay(database, date),
    keepsPreviousData: true,
  });
}

export function useDailyTotals(range: DateRange): DailyTotal[] | undefined {
  return useStoreQuery({
    queryKey: ['dailyTotals', range],
    tables: ['entries'],
    readData: (database) => listDailyTotals(database, range),
  });
}
