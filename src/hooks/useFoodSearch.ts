import { useEffect, useState } from 'react';
import { usePreferences } from '../context/PreferencesContext';
import { useServices } from '../context/ServicesContext';
import { useStore } from '../context/StoreContext';
import { useToday } from '../context/TodayContext';
import type { Meal } from '../domain/types';
import { useAppNavigation } from '../navigation/routes';
import { loadFoodIndex } from '../services/search/indexLoader';
import {
  listRecentFoods,
  runLocalSearch,
  type SearchResult,
} from '../services/search/searchResult';
import { useStoreQuery } from './useStoreQuery';

// Longer than a screen transition, and shorter than the time until the first keystroke.
const INDEXING_DELAY_MS = 350;

interface FoodSearchState {
  text: string;
  setText(text: string): void;
  /** Belongs to an earlier text until the current one has been searched. */
  result: SearchResult | undefined;
}

/**
 * Returns a part of a ranking's query key, which changes when the screen regains the focus. A
 * write does not repeat a ranking, so no row moves while the user adds several foods.
 */
function useRankingId(): [string, () => void] {
  const { generateId } = useServices();
  const navigation = useAppNavigation();
  const [rankingId, setRankingId] = useState(generateId);
  useEffect(() => {
    let hasLostFocus = false;
    const unsubscribers = [
      navigation.addListener('blur', () => (hasLostFocus = true)),
      navigation.addListener('focus', () => hasLostFocus && setRankingId(generateId())),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [navigation, generateId]);
  return [rankingId, () => setRankingId(generateId())];
}

export function useFoodSearch(meal: Meal | null, initialText = ''): FoodSearchState {
  const { language } = usePreferences();
  const store = useStore();
  const [rankingId, renewRankingId] = useRankingId();
  const [text, setText] = useState(initialText);

  useEffect(() => {
    // The first search repeats a failed load and reports the error.
    const preloadIndex = (): void => void loadFoodIndex(store, language).catch(() => undefined);
    const timeout = setTimeout(preloadIndex, INDEXING_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [store, language]);

  const result = useStoreQuery({
    queryKey: ['foodSearch', text, meal, language, rankingId],
    tables: [],
    readData: () => runLocalSearch(store, text.trim(), language, meal),
    keepsPreviousData: true,
  });

  return {
    text,
    result,
    setText(nextText) {
      setText(nextText);
      renewRankingId();
    },
  };
}

export function useRecentFoods(): SearchResult | undefined {
  const today = useToday();
  const [rankingId] = useRankingId();
  return useStoreQuery({
    queryKey: ['recentFoods', today, rankingId],
    tables: [],
    readData: (database) => listRecentFoods(database, today),
    keepsPreviousData: true,
  });
}
