import type { LocalDate } from '../domain/types';
import {
  readExpenditureReport,
  type ExpenditureReport,
} from '../services/journal/expenditureReport';
import { useStoreQuery } from './useStoreQuery';

export function useExpenditureReport(today: LocalDate): ExpenditureReport | undefined {
  return useStoreQuery({
    queryKey: ['expenditureReport', today],
    tables: ['entries', 'weights', 'targetSets'],
    readData: (database) => readExpenditureReport(database, today),
  });
}
