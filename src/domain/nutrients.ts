import { roundHalfUp } from './rounding';
import {
  MACROS,
  type Food,
  type GramNutrient,
  type Macro,
  type Nutrients,
  type NutrientsPer100,
} from './types';

export const KCAL_PER_GRAM: Record<Macro, number> = { protein: 4, carbs: 4, fat: 9 };
export const KILOJOULES_PER_KCAL = 4.184;
export const SALT_GRAMS_PER_SODIUM_GRAM = 2.5;

export const NUTRIENT_FRACTION_DIGITS: Record<keyof Nutrients, number> = {
  kcal: 0,
  protein: 1,
  carbs: 1,
  fat: 1,
  sugar: 1,
  fiber: 1,
  salt: 2,
};

export function mapMacros<Value>(getValue: (macro: Macro) => Value): Record<Macro, Value> {
  return { protein: getValue('protein'), carbs: getValue('carbs'), fat: getValue('fat') };
}

export function mapGramNutrients<Value>(
  getValue: (nutrient: GramNutrient) => Value,
): Record<GramNutrient, Value> {
  return {
    ...mapMacros(getValue),
    sugar: getValue('sugar'),
    fiber: getValue('fiber'),
    salt: getValue('salt'),
  };
}

export function buildNutrientsPer100(
  getValue: (nutrient: keyof Nutrients) => number | null,
): NutrientsPer100 {
  return {
    kcal100: getValue('kcal'),
    protein100: getValue('protein'),
    carbs100: getValue('carbs'),
    fat100: getValue('fat'),
    sugar100: getValue('sugar'),
    fiber100: getValue('fiber'),
    salt100: getValue('salt'),
  };
}

/** Builds nutrients at their stored precision from unrounded values. */
export function buildNutrients(getValue: (nutrient: keyof Nutrients) => number | null): Nutrients {
  function getRoundedValue(nutrient: keyof Nutrients): number | null {
    const value = getValue(nutrient);
    return value === null ? null : roundHalfUp(value, NUTRIENT_FRACTION_DIGITS[nutrient]);
  }
  return { kcal: getRoundedValue('kcal') ?? 0, ...mapGramNutrients(getRoundedValue) };
}

export function calculateEntryNutrients(
  food: Partial<NutrientsPer100>,
  servingAmount: number,
  quantity: number,
): Nutrients {
  return buildNutrients((nutrient) => {
    const valuePer100 = food[`${nutrient}100`] ?? null;
    return valuePer100 === null ? null : (valuePer100 * servingAmount * quantity) / 100;
  });
}

/** Sums stored values. A nutrient is null only if it is unknown in every item. */
export function sumNutrients(items: readonly Nutrients[]): Nutrients {
  return buildNutrients((nutrient) => {
    const knownValues = items.map((item) => item[nutrient]).filter((value) => value !== null);
    return knownValues.length === 0 ? null : knownValues.reduce((sum, value) => sum + value);
  });
}

/** Returns each macro's share of the macros' energy, from 0 to 1. */
export function calculateEnergyShares(grams: Record<Macro, number | null>): Record<Macro, number> {
  const kcal = mapMacros((macro) => (grams[macro] ?? 0) * KCAL_PER_GRAM[macro]);
  const totalKcal = kcal.protein + kcal.carbs + kcal.fat;
  return mapMacros((macro) => (totalKcal === 0 ? 0 : kcal[macro] / totalKcal));
}

/** 100 g of food hold at most 100 g of macros. The rule does not apply to 100 ml. */
export function hasValidMacroSum(food: Pick<Food, 'baseUnit' | `${Macro}100`>): boolean {
  const macroSum = MACROS.reduce((sum, macro) => sum + (food[`${macro}100`] ?? 0), 0);
  return food.baseUnit === 'ml' || roundHalfUp(macroSum, 6) <= 100;
}
