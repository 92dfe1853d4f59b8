import { useToday } from '../context/TodayContext';
import { findWeightByDate } from '../database/weightRepository';
import type { DateRange, LocalDate, WeightEntry } from '../domain/types';
import {
  findWeightAsOf,
  listWeightItems,
  readTrendSeries,
  readWeightOverview,
  type TrendSeries,
  type WeightListItem,
  type WeightOverview,
} from '../services/weight/weightReads';
import { usePagedStoreQuery, useStoreQuery, type PagedList } from './useStoreQuery';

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

/** Null if there are no weights. */
export function useWeightOverview(): WeightOverview | null | undefined {
  const today = useToday();
  return useStoreQuery({
    queryKey: ['weightOverview', today],
    tables: ['weights'],
    readData: (database) => readWeightOverview(database, today),
    keepsPreviousData: true,
  });
}

/** Holds the previous range's series until `range` has been read; `TrendSeries.range` tells which. */
export function useTrendSeries(range: DateRange): TrendSeries | undefined {
  return useStoreQuery({
    queryKey: ['trendSeries', range],
    tables: ['weights'],
    readData: (database) => readTrendSeries(database, range),
    keepsPreviousData: true,
  });
}

export function useWeightList(): PagedList<WeightListItem> {
  return usePagedStoreQuery({
    queryKey: ['weightList'],
    tables: ['weights'],
    readPage: listWeightItems,
  });
}
