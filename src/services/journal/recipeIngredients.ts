import type { Database } from '../../database/tables';
import { recalculateIngredient } from '../../domain/ingredients';
import type { Ingredient } from '../../domain/types';
import { pairWithCurrentFoods } from './currentFoods';

/** Returns `ingredients` with the values that their foods have now. */
export async function readRecalculatedIngredients(
  database: Database,
  ingredients: readonly Ingredient[],
): Promise<Ingredient[]> {
  const pairs = await pairWithCurrentFoods(database, ingredients);
  return pairs.map(([ingredient, food]) => recalculateIngredient(ingredient, food));
}

/** Keeps the values of `ingredients`, and clears references to deleted foods and servings. */
export async function readLoggableIngredients(
  database: Database,
  ingredients: readonly Ingredient[],
): Promise<Ingredient[]> {
  const pairs = await pairWithCurrentFoods(database, ingredients);
  return pairs.map(([ingredient, food]) => ({
    ...ingredient,
    foodId: food?.id ?? null,
    servingId: food?.servings.find(({ id }) => id === ingredient.servingId)?.id ?? null,
  }));
}
