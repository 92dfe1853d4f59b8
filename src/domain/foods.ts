import { buildNutrientsPer100 } from './nutrients';
import type { Food, FoodWithServings, Timestamp } from './types';

/** The timestamps of a food that has not been stored yet. */
const UNSTORED_TIMESTAMP: Timestamp = '1970-01-01T00:00:00.000Z';

/** An incomplete food can be stored, but not logged. */
export function isFoodIncomplete(food: Pick<Food, 'kcal100'>): boolean {
  return food.kcal100 === null;
}

/** Returns an unstored own food without nutrients or servings. */
export function createOwnFood(id: string, name: string): FoodWithServings {
  return {
    id,
    name,
    source: 'own',
    externalCode: null,
    brand: null,
    baseUnit: 'g',
    ...buildNutrientsPer100(() => null),
    isFavorite: false,
    recipe: null,
    servings: [],
    createdAt: UNSTORED_TIMESTAMP,
    updatedAt: UNSTORED_TIMESTAMP,
    deleted: false,
  };
}

/** Copies `template` as a new own food. The barcode is left out, because it must be unique. */
export function createFoodFromTemplate(
  template: FoodWithServings,
  generateId: () => string,
): FoodWithServings {
  const foodId = generateId();
  return {
    ...createOwnFood(foodId, template.name),
    ...buildNutrientsPer100((nutrient) => template[`${nutrient}100`]),
    brand: template.brand,
    baseUnit: template.baseUnit,
    recipe: template.recipe,
    servings: template.servings.map((serving) => ({ ...serving, id: generateId(), foodId })),
  };
}
