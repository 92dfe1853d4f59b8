import { createIngredient } from '../src/domain/ingredients';
import { createBaseUnitPortion } from '../src/domain/portions';
import { applyRecipe } from '../src/domain/recipes';
import { buildFood } from './builders';

export const lentils = buildFood({
  name: 'Pantry lentils',
  kcal100: 350,
  protein100: 24,
  carbs100: 50,
  fat100: 1,
  fiber100: 11,
  servings: [],
});

export const oil = buildFood({
  name: 'Pantry oil',
  kcal100: 900,
  protein100: 0,
  carbs100: 0,
  fat100: 100,
  servings: [],
});

/** 200 g of lentils and 20 g of oil, cooked to 550 g in two portions of 440 kcal. */
export const stew = applyRecipe(
  buildFood({ name: 'Sunday stew' }),
  {
    ingredients: [
      createIngredient(lentils, createBaseUnitPortion(200)),
      createIngredient(oil, createBaseUnitPortion(20)),
    ],
    portionCount: 2,
    cookedWeightGrams: 550,
  },
  { id: 'stew-portion', label: 'portion' },
);
