import { countStoredFoods, listStoredFoods } from '../../database/foodListRepository';
import type { Page } from '../../database/tables';
import type { FoodCategory } from '../../domain/foodCategories';
import type { FoodWithServings, Language } from '../../domain/types';
import { findFoodCategory } from '../catalog/catalog';
import { listCatalogFoodIdsByName } from '../catalog/catalogOrder';
import { readLocalFoods } from '../catalog/localFoods';
import { loadFoodIndex } from '../search/indexLoader';
import type { Store } from '../Store';

export const FOOD_GROUPS = ['all', 'own', 'recipes', 'online', 'builtin'] as const;

export interface FoodListFilter {
  group: (typeof FOOD_GROUPS)[number];
  query: string;
  /** Applies to the group `builtin` only. Null is every category. */
  category: FoodCategory | null;
}

/** Best first. Foods that match only a part of `query` are left out. */
async function searchFoodIds(store: Store, query: string, language: Language): Promise<string[]> {
  const { storedHits, catalogHits } = (await loadFoodIndex(store, language)).findHits(query);
  return [...storedHits, ...catalogHits]
    .filter((hit) => hit.accuracy !== 'partial')
    .map((hit) => hit.foodId);
}

/** Reads one page of the Foods tab. In the group `all`, the built-in foods follow the others. */
export async function readFoodListPage(
  store: Store,
  { group, query, category }: FoodListFilter,
  language: Language,
  page: Page,
): Promise<FoodWithServings[]> {
  const { database } = store;
  const hasQuery = query.trim() !== '';
  const hitIds = hasQuery ? await searchFoodIds(store, query, language) : [];

  function readBuiltInPart(
    requiredCategory: FoodCategory | null,
    precedingRowCount: number,
  ): Promise<FoodWithServings[]> {
    const foodIds = (hasQuery ? hitIds : listCatalogFoodIdsByName(language)).filter((foodId) => {
      const foodCategory = findFoodCategory(foodId);
      return requiredCategory ? foodCategory === requiredCategory : foodCategory !== null;
    });
    const startIndex = page.offset - precedingRowCount;
    const pageIds = foodIds.slice(Math.max(startIndex, 0), startIndex + page.limit);
    return readLocalFoods(database, pageIds, language);
  }

  if (group === 'builtin') return readBuiltInPart(category, 0);

  const storedFoods = await listStoredFoods(database, { group, query, hitIds }, page);
  if (group !== 'all' || storedFoods.length === page.limit) return storedFoods;

  const storedCount = await countStoredFoods(database, { group, query, hitIds });
  return [...storedFoods, ...(await readBuiltInPart(null, storedCount))];
}
