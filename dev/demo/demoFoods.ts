import { createOwnFood } from '../../src/domain/foods';
import { buildNutrientsPer100 } from '../../src/domain/nutrients';
import { ALL_NUTRIENTS, type BaseUnit, type FoodWithServings } from '../../src/domain/types';

/** `valuesPer100` holds kcal, protein, carbs, fat, sugar, fiber and salt. */
function defineFood(
  name: string,
  valuesPer100: number[],
  [label, amount]: [string, number],
  baseUnit: BaseUnit = 'g',
): FoodWithServings {
  const foodId = `demo-${name.toLowerCase().replace(/\W+/g, '-')}`;
  return {
    ...createOwnFood(foodId, name),
    ...buildNutrientsPer100((nutrient) => valuesPer100[ALL_NUTRIENTS.indexOf(nutrient)] ?? null),
    baseUnit,
    servings: [{ id: `${foodId}-serving`, foodId, label, amount, isDefault: true }],
  };
}

export const DEMO_FOODS = {
  oats: defineFood('Rolled oats', [380, 13, 59, 7, 1, 10, 0.01], ['scoop', 30]),
  overnightOats: {
    ...defineFood('Overnight oats', [140, 6.5, 19, 3.8, 6, 2.6, 0.1], ['jar', 280]),
    isFavorite: true,
  },
  berries: defineFood('Frozen berry mix', [45, 1, 7.5, 0.4, 7, 4, 0], ['handful', 80]),
  oatDrink: defineFood('Oat drink', [46, 1, 6.7, 1.5, 4, 0.8, 0.1], ['glass', 200], 'ml'),
  flatWhite: defineFood('Flat white', [50, 2.7, 3.8, 2.7, 3.8, 0, 0.1], ['cup', 220], 'ml'),
  bread: defineFood('Wholegrain bread', [250, 9, 43, 3.5, 2, 7, 1.1], ['slice', 40]),
  omelette: defineFood('Herb omelette', [155, 11, 1, 12, 0.6, 0.2, 0.8], ['pan', 160]),
  skyr: {
    ...defineFood('Skyr', [63, 11, 4, 0.2, 4, 0, 0.1], ['tub', 150]),
    isFavorite: true,
  },
  chickenBowl: defineFood('Chicken rice bowl', [145, 11, 16, 3.8, 2, 1.5, 0.6], ['bowl', 430]),
  wrap: defineFood('Falafel wrap', [205, 7, 26, 7.5, 3, 4, 1], ['wrap', 290]),
  salad: defineFood('Side salad', [70, 1.4, 4, 5, 3, 1.8, 0.4], ['bowl', 130]),
  salmon: defineFood('Salmon with potatoes', [135, 9.5, 10, 6, 1, 1.4, 0.5], ['plate', 450]),
  pasta: defineFood('Pasta al pomodoro', [150, 5.5, 24, 3.2, 3, 2, 0.6], ['plate', 400]),
  stirFry: defineFood('Tofu stir-fry', [125, 8, 12, 4.8, 3, 2.2, 0.8], ['plate', 460]),
  pizza: defineFood('Friday pizza', [245, 10.5, 30, 8.8, 3, 2, 1.3], ['slice', 95]),
  trailMix: defineFood('Nut and raisin mix', [510, 15, 32, 34, 27, 7, 0.02], ['handful', 30]),
  proteinBar: defineFood('Protein bar', [365, 32, 33, 11, 4, 7, 0.5], ['bar', 55]),
};
