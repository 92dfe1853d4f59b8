import { createOwnFood } from '../../src/domain/foods';
import { createIngredient } from '../../src/domain/ingredients';
import { createBaseUnitPortion } from '../../src/domain/portions';
import { applyRecipe } from '../../src/domain/recipes';
import type { FoodWithServings } from '../../src/domain/types';
import { listCatalogItems } from '../../src/services/catalog/catalog';

const CURRY_AMOUNTS = {
  'Lentils, cooked': 1100,
  'Canned tomatoes': 400,
  'Coconut milk, canned': 400,
  Onion: 220,
};

function getBuiltInFood(name: string): FoodWithServings {
  const item = listCatalogItems('en').find(({ food }) => food.name === name);
  if (!item) throw new Error(`No built-in food is named "${name}"`);
  return item.food;
}

const curryIngredients = Object.entries(CURRY_AMOUNTS).map(([name, amount]) =>
  createIngredient(getBuiltInFood(name), createBaseUnitPortion(amount)),
);

/** Built-in foods, and a recipe made of them. */
export const DEMO_CATALOG_FOODS = {
  apple: getBuiltInFood('Apple'),
  banana: getBuiltInFood('Banana'),
  curry: applyRecipe(
    createOwnFood('demo-lentil-curry', 'Lentil curry'),
    { ingredients: curryIngredients, portionCount: 4, cookedWeightGrams: 1680 },
    { id: 'demo-lentil-curry-portion', label: 'portion' },
  ),
};
