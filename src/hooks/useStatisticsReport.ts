import { useToday } from '../context/TodayContext';
import type { DateRange } from '../domain/types';
import {
  readStatisticsReport,
  type StatisticsReport,
} from '../services/statistics/statisticsReport';
import { useStoreQuery } from './useStoreQuery';

/** Holds the previous range's report until `range` has been read. */
export function useStatisticsReport(range: DateRange): StatisticsReport | undefined {
  const today = useToday();
  return useStoreQuery({
    queryKey: ['statisticsReport', range, today],
    tables: ['entries', 'weights', 'targetSets'],
    readData: (database) => readStatisticsReport(database, range, today),
    keepsPreviousData: true,
  });
}
