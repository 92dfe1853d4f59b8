import type { FoodCategory } from '../../domain/foodCategories';
import { ALL_NUTRIENTS, type BaseUnit, type Language } from '../../domain/types';
import type { ServingUnit } from './servingUnits';

/** From 0 for a rarely logged food to 3 for the food that a bare word such as "milk" means. */
export const POPULARITY_TIERS = [0, 1, 2, 3] as const;
export type Popularity = (typeof POPULARITY_TIERS)[number];

/** The order of a record's `nutrientValues`. */
export const RECORD_NUTRIENTS = ALL_NUTRIENTS;

export type ServingRecord = [unit: ServingUnit, amount: number];

/** One food of the generated builtInFoods.json. The first serving is the default. */
export type CatalogRecord = [
  names: Record<Language, [name: string, ...synonyms: string[]]>,
  category: FoodCategory,
  popularity: Popularity,
  baseUnit: BaseUnit,
  nutrientValues: (number | null)[],
  servings: ServingRecord[],
];

export const BUILT_IN_ID_PREFIX = 'usda-';

/** Returns the records by food id. */
export function loadCatalogRecords(): Record<string, CatalogRecord> {
  // An `import` would evaluate the data at app start; `require` does so on first use.

  return require('./builtInFoods.json');
}
