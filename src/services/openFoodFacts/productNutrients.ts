import { isInRange, NUMBER_RANGES } from '../../domain/limits';
import {
  buildNutrientsPer100,
  hasValidMacroSum,
  KILOJOULES_PER_KCAL,
  SALT_GRAMS_PER_SODIUM_GRAM,
} from '../../domain/nutrients';
import type { BaseUnit, Nutrients, NutrientsPer100 } from '../../domain/types';
import type { Product } from './responseSchemas';

interface NutrientSource {
  key: string;
  factor?: number;
}

/** The keys of `nutriments` that give each nutrient, in order of preference. */
const NUTRIENT_SOURCES: Record<keyof Nutrients, NutrientSource[]> = {
  kcal: [
    { key: 'energy-kcal_100g' },
    { key: 'energy-kj_100g', factor: 1 / KILOJOULES_PER_KCAL },
    { key: 'energy_100g', factor: 1 / KILOJOULES_PER_KCAL },
  ],
  protein: [{ key: 'proteins_100g' }],
  carbs: [{ key: 'carbohydrates_100g' }, { key: 'carbohydrates-total_100g' }],
  fat: [{ key: 'fat_100g' }],
  sugar: [{ key: 'sugars_100g' }],
  fiber: [{ key: 'fiber_100g' }],
  salt: [{ key: 'salt_100g' }, { key: 'sodium_100g', factor: SALT_GRAMS_PER_SODIUM_GRAM }],
};

function readNutrient({ nutriments }: Product, nutrient: keyof Nutrients): number | null {
  for (const { key, factor = 1 } of NUTRIENT_SOURCES[nutrient]) {
    const value = nutriments[key] ?? null;
    if (value !== null) return value * factor;
  }
  return null;
}

/** A value outside its limits becomes null, as do macros that sum to more than 100 g. */
export function mapProductNutrients(product: Product, baseUnit: BaseUnit): NutrientsPer100 {
  const nutrients = buildNutrientsPer100((nutrient) => {
    const value = readNutrient(product, nutrient);
    const range =
      nutrient === 'kcal' ? NUMBER_RANGES.kcal100 : NUMBER_RANGES[`gramsPer100${baseUnit}`];
    return value !== null && isInRange(value, range) ? value : null;
  });
  return hasValidMacroSum({ ...nutrients, baseUnit })
    ? nutrients
    : { ...nutrients, protein100: null, carbs100: null, fat100: null };
}
