import { useState } from 'react';
import { usePreferences } from '../context/PreferencesContext';
import {
  paginateSections,
  readFoodSections,
  type FoodSection,
  type SectionId,
} from '../services/search/foodSections';
import type { SearchResult } from '../services/search/searchResult';
import { useStoreQuery } from './useStoreQuery';

interface LoadedSections extends Pick<SearchResult, 'query' | 'foodText' | 'amount'> {
  sections: FoodSection[];
}

interface FoodSectionsState {
  /** Holds the previous result's sections until the current ones have been read. */
  loadedSections: LoadedSections | undefined;
  expandSection(sectionId: SectionId): void;
}

/** Reads the current foods and last amounts for the rows of `result` that are shown. */
export function useFoodSections(result: SearchResult): FoodSectionsState {
  const { query, foodText, amount, sections } = result;
  const { language } = usePreferences();
  const [expansion, setExpansion] = useState({ query, sectionIds: [] as SectionId[] });
  const expandedIds = expansion.query === query ? expansion.sectionIds : [];
  const pages = paginateSections(sections, expandedIds);
  const loadedSections = useStoreQuery({
    queryKey: ['foodSections', query, foodText, amount, pages, language],
    tables: ['foods', 'entries'],
    readData: async (database) => ({
      query,
      foodText,
      amount,
      sections: await readFoodSections(database, pages, language),
    }),
    keepsPreviousData: true,
  });
  return {
    loadedSections,
    expandSection: (sectionId) => setExpansion({ query, sectionIds: [...expandedIds, sectionId] }),
  };
}
