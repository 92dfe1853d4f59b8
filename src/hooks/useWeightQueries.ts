import { findWeightByDate } from '../database/weightRepository';
import type { LocalDate, WeightEntry } from '../domain/types';
import { findWeightAsOf } from '../services/weight/weightReads';
import { useStoreQuery } from './useStoreQuery';

/** Holds the previous date's weight until `date` has been read. */
export function useWeightOnDate(date: LocalDate): WeightEntry | null | undefined {
  return useStoreQuery({
    queryKey: ['weightOnDate', date],
    tables: ['weights'],
    readData: (database) => findWeightByDate(database, date),
    keepsPreviousData: true,
  });
}

export function useWeightAsOf(date: LocalDate): WeightEntry | null | undefined {
  return useStoreQuery({
    queryKey: ['weightAsOf', date],
    tables: ['weights'],
    readData: (database) => findWeightAsOf(database, date),
  });
}
