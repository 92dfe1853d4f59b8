import { buildSearchColumn, splitSearchTerms } from '../../domain/searchText';
import type { Language } from '../../domain/types';
import { loadCatalogRecords } from './catalogRecords';

/** A built-in food's counterpart to the `searchText` column of a stored row. */
interface SearchRow {
  foodId: string;
  searchText: string;
}

const searchRowsByLanguage: Partial<Record<Language, SearchRow[]>> = {};

function listSearchRows(language: Language): SearchRow[] {
  searchRowsByLanguage[language] ??= Object.entries(loadCatalogRecords()).map(
    ([foodId, [names]]) => ({ foodId, searchText: buildSearchColumn(names[language].join('\n')) }),
  );
  return searchRowsByLanguage[language];
}

/** Lists the built-in foods whose name and synonyms contain every term of `query`; none if blank. */
export function listMatchingCatalogFoodIds(query: string, language: Language): string[] {
  const terms = splitSearchTerms(query);
  if (terms.length === 0) return [];
  return listSearchRows(language)
    .filter(({ searchText }) => terms.every((term) => searchText.includes(term)))
    .map((row) => row.foodId);
}
