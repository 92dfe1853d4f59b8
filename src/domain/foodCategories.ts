/** The categories of built-in foods. */
export const FOOD_CATEGORIES = [
  'fruit',
  'vegetables',
  'legumes',
  'nuts',
  'grains',
  'bread',
  'cakes',
  'eggs',
  'dairy',
  'cheese',
  'meat',
  'sausages',
  'fish',
  'fats',
  'sauces',
  'spices',
  'sweets',
  'snacks',
  'soups',
  'dishes',
  'fastFood',
  'drinks',
  'hotDrinks',
  'alcohol',
] as const;

export type FoodCategory = (typeof FOOD_CATEGORIES)[number];
