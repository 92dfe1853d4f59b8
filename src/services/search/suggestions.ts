import {
  listFavoriteFoodIds,
  listFoodUsage,
  listLatestOwnFoodIds,
} from '../../database/foodUsageRepository';
import type { Database } from '../../database/tables';
import type { LocalDate, Meal } from '../../domain/types';
import type { RankedSection } from './foodSections';

const USUAL_FOOD_COUNT = 6;
const LATEST_OWN_FOOD_COUNT = 5;

function removeRepeatedFoods(sections: readonly RankedSection[]): RankedSection[] {
  const listedIds = new Set<string>();
  return sections.map(({ sectionId, foodIds }) => {
    const unlistedIds = foodIds.filter((foodId) => !listedIds.has(foodId));
    unlistedIds.forEach((foodId) => listedIds.add(foodId));
    return { sectionId, foodIds: unlistedIds };
  });
}

/** Ranks the foods that are offered before any typing. It does not need the search index. */
export async function rankSuggestions(
  database: Database,
  today: LocalDate,
  meal: Meal | null,
): Promise<RankedSection[]> {
  const usage = await listFoodUsage(database, today, meal);
  const usualUsage = usage
    .filter(({ mealWeight }) => mealWeight > 0)
    .sort((first, second) => second.mealWeight - first.mealWeight)
    .slice(0, USUAL_FOOD_COUNT);
  return removeRepeatedFoods([
    { sectionId: 'usual', foodIds: usualUsage.map(({ foodId }) => foodId) },
    { sectionId: 'favorites', foodIds: await listFavoriteFoodIds(database) },
    { sectionId: 'recent', foodIds: usage.map(({ foodId }) => foodId) },
    { sectionId: 'stored', foodIds: await listLatestOwnFoodIds(database, LATEST_OWN_FOOD_COUNT) },
  ]);
}
