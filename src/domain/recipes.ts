import { convertIngredientToEntry } from './ingredients';
import { isInRange, NUMBER_RANGES } from './limits';
import { buildNutrientsPer100, calculateEntryNutrients, hasValidMacroSum } from './nutrients';
import { getPortionAmount } from './portions';
import { roundHalfUp } from './rounding';
import {
  GRAM_NUTRIENTS,
  type EntrySnapshot,
  type FoodWithServings,
  type GramNutrient,
  type Ingredient,
  type Nutrients,
  type NutrientsPer100,
  type Portion,
  type Recipe,
} from './types';

/** Counts 1 ml as 1 g. */
export function sumIngredientGrams(ingredients: readonly Ingredient[]): number {
  const grams = ingredients.reduce((sum, ingredient) => sum + getPortionAmount(ingredient), 0);
  return roundHalfUp(grams, 8);
}

function getRecipeGrams(recipe: Recipe): number {
  return recipe.cookedWeightGrams ?? sumIngredientGrams(recipe.ingredients);
}

export function getRecipePortionGrams(recipe: Recipe): number {
  return getRecipeGrams(recipe) / recipe.portionCount;
}

/** Sums the known values. A nutrient is null only if every ingredient lacks it. */
export function calculateRecipeNutrients(recipe: Recipe): NutrientsPer100 {
  return buildNutrientsPer100((nutrient) => {
    const weightedValues = recipe.ingredients.flatMap((ingredient) => {
      const valuePer100 = ingredient[`${nutrient}100`];
      return valuePer100 === null ? [] : valuePer100 * getPortionAmount(ingredient);
    });
    if (weightedValues.length === 0) return null;
    const valuePer100 = weightedValues.reduce((sum, value) => sum + value) / getRecipeGrams(recipe);
    // Floating-point error must not lift a value at its limit, such as 900 kcal, above it.
    const wholeValue = Math.round(valuePer100);
    return roundHalfUp(valuePer100, 9) === wholeValue ? wholeValue : valuePer100;
  });
}

export function calculatePortionNutrients(recipe: Recipe): Nutrients {
  return calculateEntryNutrients(
    calculateRecipeNutrients(recipe),
    getRecipePortionGrams(recipe),
    1,
  );
}

/** True if some ingredients state `nutrient` and others lack it, so that its sum is too low. */
export function isNutrientPartial(
  ingredients: readonly Ingredient[],
  nutrient: GramNutrient,
): boolean {
  const knownCount = ingredients.filter((item) => item[`${nutrient}100`] !== null).length;
  return knownCount > 0 && knownCount < ingredients.length;
}

/** False if the recipe's weight is too low to hold the nutrients of its ingredients. */
export function hasPlausibleWeight(recipe: Recipe): boolean {
  const nutrients = calculateRecipeNutrients(recipe);
  return (
    isInRange(nutrients.kcal100 ?? 0, NUMBER_RANGES.kcal100) &&
    GRAM_NUTRIENTS.every((name) =>
      isInRange(nutrients[`${name}100`] ?? 0, NUMBER_RANGES.gramsPer100g),
    ) &&
    hasValidMacroSum({ ...nutrients, baseUnit: 'g' })
  );
}

/** Returns `food` with the nutrients and the single serving that follow from `recipe`. */
export function applyRecipe(
  food: FoodWithServings,
  recipe: Recipe,
  serving: { id: string; label: string },
): FoodWithServings {
  return {
    ...food,
    ...calculateRecipeNutrients(recipe),
    recipe,
    baseUnit: 'g',
    servings: [
      { ...serving, foodId: food.id, amount: getRecipePortionGrams(recipe), isDefault: true },
    ],
  };
}

/** Returns one entry per ingredient, which together make up `portion` of the recipe. */
export function splitRecipePortion(recipe: Recipe, portion: Portion): EntrySnapshot[] {
  const share = (portion.servingAmount * portion.quantity) / getRecipeGrams(recipe);
  return recipe.ingredients.map((ingredient) => convertIngredientToEntry(ingredient, share));
}
