import type { FoodCategory } from '../../src/domain/foodCategories';
import { isInRange, NUMBER_RANGES } from '../../src/domain/limits';
import { SALT_GRAMS_PER_SODIUM_GRAM } from '../../src/domain/nutrients';
import { roundHalfUp } from '../../src/domain/rounding';
import type { Nutrients } from '../../src/domain/types';
import { convertToMetric } from '../../src/domain/units';
import {
  RECORD_NUTRIENTS,
  type CatalogRecord,
  type ServingRecord,
} from '../../src/services/catalog/catalogRecords';
import type { FoodLabel } from './foodLabels';
import type { UsdaFood } from './usdaArchive';

const FLUID_OUNCES_PER_CUP = 8;
const MILLIGRAMS_PER_GRAM = 1000;

/** In g/ml, from a milkshake to a liqueur. It rejects measures such as a cup of cola with ice. */
const DENSITY_RANGE = { min: 0.79, max: 1.2 };

/** Smaller servings keep one decimal; larger ones are whole grams or milliliters. */
const SMALL_SERVING_LIMIT = 20;

function getRequiredValue(
  food: UsdaFood,
  table: 'nutrients' | 'gramsByMeasure',
  name: string,
): number {
  const value = food[table].get(name);
  if (value === undefined) throw new Error(`"${food.description}" has no "${name}" in ${table}`);
  return value;
}

/** An ounce weighs the same for every food, so it needs no measure in the archive. */
function getMeasureGrams(food: UsdaFood, measure: string): number {
  return measure === 'oz'
    ? convertToMetric(1, 'oz')
    : getRequiredValue(food, 'gramsByMeasure', measure);
}

function getMeasureFluidOunces(measure: string): number {
  const statedCount = /([\d.]+) fl oz/.exec(measure)?.[1];
  if (statedCount) return Number(statedCount);
  if (/^(fl oz|fluid ounce)/.test(measure)) return 1;
  if (/^(serving 1 )?cup$/.test(measure)) return FLUID_OUNCES_PER_CUP;
  throw new Error(`volumeMeasure "${measure}" is neither a cup nor fluid ounces`);
}

/** Returns g/ml. */
function calculateDensity(food: UsdaFood, volumeMeasure: string): number {
  const milliliters = convertToMetric(getMeasureFluidOunces(volumeMeasure), 'fl oz');
  const density = getMeasureGrams(food, volumeMeasure) / milliliters;
  if (!isInRange(density, DENSITY_RANGE)) {
    throw new Error(
      `"${food.description}" has an implausible density of ${density.toFixed(2)} g/ml`,
    );
  }
  return density;
}

/** Converts to the conventions of a European label: carbs without fiber, and salt for sodium. */
function convertNutrients(food: UsdaFood): Nutrients {
  const fiber = food.nutrients.get('Fiber') ?? null;
  const sodiumMg = food.nutrients.get('Sodium') ?? null;
  const protein = getRequiredValue(food, 'nutrients', 'Protein');
  const carbs = Math.max(getRequiredValue(food, 'nutrients', 'Carbs') - (fiber ?? 0), 0);
  return {
    // USDA gives 902 kcal for animal fats.
    kcal: Math.min(getRequiredValue(food, 'nutrients', 'Energy'), NUMBER_RANGES.kcal100.max),
    protein,
    carbs,
    // USDA's macros of flaxseed oil add up to more than 100 g.
    fat: Math.min(getRequiredValue(food, 'nutrients', 'Fat'), 100 - protein - carbs),
    sugar: food.nutrients.get('Sugars') ?? null,
    fiber,
    salt: sodiumMg === null ? null : (sodiumMg / MILLIGRAMS_PER_GRAM) * SALT_GRAMS_PER_SODIUM_GRAM,
  };
}

/** Joins the text of `label` with the numbers of `food`. Throws if they describe different foods. */
export function buildCatalogRecord(
  label: FoodLabel,
  category: FoodCategory,
  food: UsdaFood,
): CatalogRecord {
  const { usdaId, usdaDescription, en, de, popularity, volumeMeasure } = label;
  if (usdaDescription !== food.description) {
    throw new Error(`USDA id ${usdaId} is "${food.description}", not "${usdaDescription}"`);
  }
  const gramsPerBaseUnit = volumeMeasure ? calculateDensity(food, volumeMeasure) : 1;

  const nutrientsPer100g = convertNutrients(food);
  const nutrientValues = RECORD_NUTRIENTS.map((nutrient) => {
    const value = nutrientsPer100g[nutrient];
    const fractionDigits = nutrient === 'salt' ? 3 : 2;
    return value === null ? null : roundHalfUp(value * gramsPerBaseUnit, fractionDigits);
  });

  const servings: ServingRecord[] = label.servings.map(({ unit, count, measure }) => {
    const amount = (count * getMeasureGrams(food, measure)) / gramsPerBaseUnit;
    return [unit, roundHalfUp(amount, amount < SMALL_SERVING_LIMIT ? 1 : 0)];
  });

  return [{ en, de }, category, popularity, volumeMeasure ? 'ml' : 'g', nutrientValues, servings];
}
