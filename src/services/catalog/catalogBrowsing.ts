import type { FoodCategory } from '../../domain/foodCategories';
import { normalizeSearchText } from '../../domain/searchText';
import type { FoodWithServings, Language } from '../../domain/types';
import { findFoodCategory, listCatalogItems } from './catalog';
import { searchCatalog } from './catalogSearch';

const sortedFoodsByLanguage: Partial<Record<Language, FoodWithServings[]>> = {};

/** Sorts as the database sorts stored foods: "Ölsardinen" is listed under O. */
function listFoodsAlphabetically(language: Language): FoodWithServings[] {
  sortedFoodsByLanguage[language] ??= listCatalogItems(language)
    .map(({ food }) => ({ food, sortKey: normalizeSearchText(food.name) }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ food }) => food);
  return sortedFoodsByLanguage[language];
}

/** Lists the matches of `query`, best first, or every food alphabetically if `query` is blank. */
export function browseCatalog(
  query: string,
  category: FoodCategory | null,
  language: Language,
): readonly FoodWithServings[] {
  const foods = query.trim() ? searchCatalog(query, language) : listFoodsAlphabetically(language);
  return category ? foods.filter((food) => findFoodCategory(food.id) === category) : foods;
}
