import { buildSearchColumn, splitSearchTerms } from '../../domain/searchText';
import type { Language } from '../../domain/types';
import { loadCatalogRecords } from './catalogRecords';

/** A built-in food's counterpart to the `searchText` column of a stored food. */
export interface CatalogSearchRow {
  id: string;
  /** Starts with the normalized name, so it is also the alphabetical sort key. */
  searchText: string;
}

const searchRowsByLanguage: Partial<Record<Language, CatalogSearchRow[]>> = {};

/** Returns the built-in foods whose name and synonyms contain every term of `query`. */
export function filterCatalog(query: string, language: Language): CatalogSearchRow[] {
  searchRowsByLanguage[language] ??= Object.entries(loadCatalogRecords()).map(([id, [names]]) => ({
    id,
    searchText: buildSearchColumn(names[language].join('\n')),
  }));
  const terms = splitSearchTerms(query);
  return searchRowsByLanguage[language].filter(({ searchText }) =>
    terms.every((term) => searchText.includes(term)),
  );
}

export function listMatchingCatalogFoodIds(query: string, language: Language): string[] {
  return filterCatalog(query, language).map((row) => row.id);
}
