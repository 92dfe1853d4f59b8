import { normalizeSearchText } from '../../domain/searchText';
import type { Language } from '../../domain/types';
import { loadCatalogRecords } from './catalogRecords';

const sortedIdsByLanguage: Partial<Record<Language, string[]>> = {};

/** Sorts by name, as the database sorts stored foods: "Ölsardinen" is listed under O. */
export function listCatalogFoodIdsByName(language: Language): string[] {
  sortedIdsByLanguage[language] ??= Object.entries(loadCatalogRecords())
    .map(([foodId, [names]]) => ({ foodId, sortKey: normalizeSearchText(names[language][0]) }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ foodId }) => foodId);
  return sortedIdsByLanguage[language];
}
