import { usePreferences } from '../context/PreferencesContext';
import type { FoodWithServings } from '../domain/types';
import { readFoodListPage, type FoodListFilter } from '../services/journal/foodList';
import { usePagedStoreQuery, type PagedList } from './useStoreQuery';

export function useFoodList(filter: FoodListFilter): PagedList<FoodWithServings> {
  const { language } = usePreferences();
  return usePagedStoreQuery({
    queryKey: ['foodList', filter, language],
    tables: ['foods'],
    readPage: (database, page) => readFoodListPage(database, filter, language, page),
  });
}
