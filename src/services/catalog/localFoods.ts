import { listFoodsByIds } from '../../database/foodRepository';
import type { Database } from '../../database/tables';
import type { FoodWithServings, Language } from '../../domain/types';
import { findCatalogItem, localizeFood } from './catalog';

/**
 * Reads stored and built-in foods in the order of `foodIds`, without deleted ones. The stored copy
 * of a built-in food holds the user's star, so it takes precedence over the catalog.
 */
export async function readLocalFoods(
  database: Database,
  foodIds: readonly string[],
  language: Language,
): Promise<FoodWithServings[]> {
  const storedFoods = await listFoodsByIds(database, foodIds);
  return foodIds.flatMap((foodId) => {
    const storedFood = storedFoods.find(({ id, deleted }) => id === foodId && !deleted);
    if (storedFood) return localizeFood(storedFood, language);
    return findCatalogItem(foodId, language)?.food ?? [];
  });
}
