import { usePreferences } from '../context/PreferencesContext';
import { useStore } from '../context/StoreContext';
import type { FoodWithServings } from '../domain/types';
import { readFoodListPage, type FoodListFilter } from '../services/journal/foodList';
import { usePagedStoreQuery, type PagedList } from './useStoreQuery';

export function useFoodList(filter: FoodListFilter): PagedList<FoodWithServings> {
  const { language } = usePreferences();
  const store = useStore();
  return usePagedStoreQuery({
    queryKey: ['foodList', filter, language],
    tables: ['foods'],
    readPage: (_database, page) => readFoodListPage(store, filter, language, page),
  });
}
