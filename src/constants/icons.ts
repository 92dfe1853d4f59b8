export const MEAL_ICONS = {
  breakfast: 'cafe-outline',
  lunch: 'restaurant-outline',
  dinner: 'moon-outline',
  snack: 'nutrition-outline',
} as const;

export const MACRO_ICONS = { protein: 'fish', carbs: 'leaf', fat: 'water' } as const;
