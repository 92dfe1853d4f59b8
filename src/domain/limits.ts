/** The allowed values of a number. Forms and the storage schemas share these. */
export interface NumberRange {
  min: number;
  max: number;
  isMinExclusive?: boolean;
}

export const NUMBER_RANGES = {
  quantity: { min: 0, max: 10_000, isMinExclusive: true },
  servingAmount: { min: 0, max: 10_000, isMinExclusive: true },
  kcal100: { min: 0, max: 900 },
  gramsPer100g: { min: 0, max: 100 },
  // 100 ml of a dense liquid, such as syrup, weighs more than 100 g.
  gramsPer100ml: { min: 0, max: 200 },
  quickEntryKcal: { min: 0, max: 10_000 },
  targetKcal: { min: 0, max: 10_000 },
  // 10,000 kcal at 4 kcal/g.
  macroGrams: { min: 0, max: 2_500 },
  weightKg: { min: 20, max: 400 },
  heightCm: { min: 50, max: 275 },
  ageYears: { min: 1, max: 120 },
  recipePortionCount: { min: 0, max: 1_000, isMinExclusive: true },
  recipeWeightGrams: { min: 0, max: 100_000, isMinExclusive: true },
} as const satisfies Record<string, NumberRange>;

export const MAX_TEXT_LENGTHS = {
  id: 100,
  name: 200,
  brand: 100,
  servingLabel: 60,
  barcode: 40,
  number: 16,
  searchQuery: 300,
} as const;

export const MAX_SERVING_COUNT = 30;
export const MAX_INGREDIENT_COUNT = 100;

/** Logging more than this in one entry asks for confirmation. */
export const LARGE_ENTRY_KCAL = 5_000;

export function isInRange(value: number, range: NumberRange): boolean {
  const isAboveMin = range.isMinExclusive ? value > range.min : value >= range.min;
  return isAboveMin && value <= range.max;
}
