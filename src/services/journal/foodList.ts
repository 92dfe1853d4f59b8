import { countStoredFoods, listStoredFoods } from '../../database/foodListRepository';
import { listFoodsByIds } from '../../database/foodRepository';
import type { Database, Page } from '../../database/tables';
import type { FoodCategory } from '../../domain/foodCategories';
import type { FoodWithServings, Language } from '../../domain/types';
import { localizeFood } from '../catalog/catalog';
import { browseCatalog } from '../catalog/catalogBrowsing';

export const FOOD_GROUPS = ['all', 'own', 'recipes', 'online', 'builtin'] as const;
export type FoodGroup = (typeof FOOD_GROUPS)[number];

export interface FoodListFilter {
  group: FoodGroup;
  query: string;
  /** Applies to the group `builtin` only. Null is every category. */
  category: FoodCategory | null;
}

/** A stored copy holds the user's star, so it replaces the catalog's food. */
async function substituteStoredCopies(
  database: Database,
  catalogFoods: readonly FoodWithServings[],
  language: Language,
): Promise<FoodWithServings[]> {
  const foodIds = catalogFoods.map((food) => food.id);
  const storedFoods = await listFoodsByIds(database, foodIds);
  return catalogFoods.map((food) => {
    const storedFood = storedFoods.find(({ id, deleted }) => id === food.id && !deleted);
    return storedFood ? localizeFood(storedFood, language) : food;
  });
}

/** Reads one page of the Foods tab. In the group `all`, the built-in foods follow the others. */
export async function readFoodListPage(
  database: Database,
  { group, query, category }: FoodListFilter,
  language: Language,
  page: Page,
): Promise<FoodWithServings[]> {
  const endIndex = page.offset + page.limit;
  if (group === 'builtin') {
    const catalogFoods = browseCatalog(query, category, language).slice(page.offset, endIndex);
    return substituteStoredCopies(database, catalogFoods, language);
  }

  const storedFoods = await listStoredFoods(database, { group, query }, page);
  if (group !== 'all' || storedFoods.length === page.limit) return storedFoods;

  const storedCount = await countStoredFoods(database, { group, query });
  const catalogFoods = browseCatalog(query, null, language).slice(
    Math.max(page.offset - storedCount, 0),
    endIndex - storedCount,
  );
  return [...storedFoods, ...(await substituteStoredCopies(database, catalogFoods, language))];
}
