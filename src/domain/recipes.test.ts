import { buildFood, buildFoodEntry } from '../../test/builders';
import { convertEntryToIngredient, createIngredient } from './ingredients';
import { createBaseUnitPortion } from './portions';
import { calculatePortionNutrients, calculateRecipeNutrients, hasPlausibleWeight } from './recipes';

const oil = buildFood({ kcal100: 900, protein100: 0, carbs100: 0, fat100: 100 });

function buildRecipe(food: typeof oil, amounts: number[], cookedWeightGrams: number | null = null) {
  const ingredients = amounts.map((amount) =>
    createIngredient(food, createBaseUnitPortion(amount)),
  );
  return { ingredients, portionCount: 1, cookedWeightGrams };
}

test('a recipe of pure oil stays at the limit of 900 kcal per 100 g', () => {
  expect(calculateRecipeNutrients(buildRecipe(oil, [1.1, 2.2])).kcal100).toBe(900);
});

test('a portion has the rounded kcal of its ingredients at any cooked weight', () => {
  const kcalValues = Array.from({ length: 2000 }, (_, index) => {
    const recipe = buildRecipe(buildFood(), [115], 100 + index);
    return calculatePortionNutrients(recipe).kcal;
  });

  expect(new Set(kcalValues)).toEqual(new Set([288]));
});

test('a nutrient that no ingredient states is unknown', () => {
  expect(calculateRecipeNutrients(buildRecipe(oil, [10])).salt100).toBeNull();
});

test('a cooked weight below the weight of the nutrients is implausible', () => {
  expect(hasPlausibleWeight(buildRecipe(oil, [100], 99))).toBe(false);
});

test('an ingredient from a rounded entry stays within the kcal limit', () => {
  const entry = buildFoodEntry(oil, { ...createBaseUnitPortion(0.5), kcal: 5 });
  expect(convertEntryToIngredient(entry)).toMatchObject({ kcal100: 900 });
});
