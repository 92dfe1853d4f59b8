import { canRecalculateEntry } from './entries';
import { NUMBER_RANGES } from './limits';
import { buildNutrientsPer100, calculateEntryNutrients } from './nutrients';
import { getCurrentPortion, getEntryPortion, getPortionAmount } from './portions';
import type { EntrySnapshot, Food, FoodWithServings, Ingredient, Portion } from './types';

export function createIngredient(food: Food, portion: Portion): Ingredient {
  return {
    foodId: food.id,
    name: food.name,
    baseUnit: food.baseUnit,
    ...portion,
    ...buildNutrientsPer100((nutrient) => food[`${nutrient}100`]),
  };
}

/** Derives the values per 100 base units from the snapshot. Null for an entry without an amount. */
export function convertEntryToIngredient(entry: EntrySnapshot): Ingredient | null {
  const portion = getEntryPortion(entry);
  if (!portion || !entry.baseUnit || !entry.label) return null;
  const nutrientsPer100 = buildNutrientsPer100((nutrient) => {
    const value = entry[nutrient];
    // The snapshot is rounded: 0.5 g of oil is 5 kcal, which would be 1,000 kcal per 100 g.
    const { max } = nutrient === 'kcal' ? NUMBER_RANGES.kcal100 : NUMBER_RANGES.gramsPer100ml;
    return value === null ? null : Math.min((value * 100) / getPortionAmount(portion), max);
  });
  return {
    foodId: entry.foodId,
    name: entry.label,
    baseUnit: entry.baseUnit,
    ...portion,
    ...nutrientsPer100,
  };
}

/** Returns the same amount of the current `food`, or `ingredient` itself if that is not possible. */
export function recalculateIngredient(
  ingredient: Ingredient,
  food: FoodWithServings | null,
): Ingredient {
  return canRecalculateEntry(ingredient, food)
    ? createIngredient(food, getCurrentPortion(food, ingredient))
    : ingredient;
}

/** Returns the entry for `share` of `ingredient`, where 1 is the whole recipe. */
export function convertIngredientToEntry(ingredient: Ingredient, share: number = 1): EntrySnapshot {
  const { foodId, name, baseUnit, servingId, servingLabel, servingAmount } = ingredient;
  const quantity = ingredient.quantity * share;
  return {
    kind: 'food',
    foodId,
    label: name,
    baseUnit,
    servingId,
    servingLabel,
    servingAmount,
    quantity,
    ...calculateEntryNutrients(ingredient, servingAmount, quantity),
  };
}
