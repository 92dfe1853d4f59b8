/** Ids, dates, barcodes and timestamps come from small sets, so that two journals often conflict. */
import * as fc from 'fast-check';
import { createFoodSnapshot, createQuickSnapshot } from '../src/domain/entries';
import { MAX_TEXT_LENGTHS } from '../src/domain/limits';
import { createBaseUnitPortion, createServingPortion } from '../src/domain/portions';
import {
  BASE_UNITS,
  FOOD_SOURCES,
  LANGUAGE_SETTINGS,
  MEALS,
  THEME_SETTINGS,
  UNIT_SYSTEMS,
  type FoodWithServings,
} from '../src/domain/types';
import { getUniqueBarcode } from '../src/services/backup/records';

// A prime, so that most generated values need all 17 digits.
const NUMBER_STEP_COUNT = 999_983;

function generateNumber(min: number, max: number) {
  return fc
    .nat(NUMBER_STEP_COUNT)
    .map((step) => Math.min(max, min + ((max - min) * step) / NUMBER_STEP_COUNT));
}

function generateText(maxLength: number) {
  return fc.oneof(
    fc.string({ unit: 'grapheme-composite', minLength: 1, maxLength: 12 }),
    fc.constantFrom(`"'); DROP TABLE foods; --`, 'a\\b\r\n\tc', '007', 'ü'.repeat(maxLength)),
  );
}

const id = fc.constantFrom('a', 'b', 'c', 'd', '1', '__proto__');
const date = fc.constantFrom('1900-01-01', '2024-02-29', '2027-01-11', '2027-01-12', '2199-12-31');
const timestamp = fc.constantFrom('01', '02', '03').map((day) => `2027-01-${day}T08:00:00.000Z`);
const name = generateText(MAX_TEXT_LENGTHS.name).filter((text) => text.trim() !== '');
const baseUnit = fc.constantFrom(...BASE_UNITS);
const amount = generateNumber(0.0001, 10_000);
const weightKg = generateNumber(20, 400);
const grams = fc.option(generateNumber(0, 33));
const macroTarget = fc.option(generateNumber(0, 2_500));

const nutrientsPer100 = {
  kcal100: fc.option(generateNumber(0, 900)),
  protein100: grams,
  carbs100: grams,
  fat100: grams,
  sugar100: grams,
  fiber100: grams,
  salt100: grams,
};

const ingredient = fc.record({
  ...nutrientsPer100,
  foodId: fc.option(id),
  name,
  baseUnit,
  servingId: fc.option(id),
  servingLabel: fc.option(generateText(MAX_TEXT_LENGTHS.servingLabel)),
  servingAmount: amount,
  quantity: amount,
});

const recipe = fc.record({
  ingredients: fc.array(ingredient, { minLength: 1, maxLength: 3 }),
  portionCount: generateNumber(0.5, 1_000),
  cookedWeightGrams: fc.option(amount),
});

const serving = fc.record({
  id,
  label: generateText(MAX_TEXT_LENGTHS.servingLabel),
  amount,
  isDefault: fc.boolean(),
});

const food = fc
  .record({
    ...nutrientsPer100,
    id,
    name,
    baseUnit,
    source: fc.constantFrom('own', 'own', ...FOOD_SOURCES),
    externalCode: fc.constantFrom(null, '4006040000013', '00012345'),
    brand: fc.option(generateText(MAX_TEXT_LENGTHS.brand)),
    isFavorite: fc.boolean(),
    recipe: fc.option(recipe, { freq: 2 }),
    servings: fc.uniqueArray(serving, { maxLength: 3, selector: (item) => item.id }),
    createdAt: timestamp,
    updatedAt: timestamp,
    deleted: fc.constantFrom(false, false, true),
  })
  .map((item) => ({
    ...item,
    servings: item.servings.map((row) => ({ ...row, id: `${item.id}-${row.id}`, foodId: item.id })),
  }));

function generateFoodSnapshot(loggedFood: FoodWithServings) {
  const units = [
    createBaseUnitPortion(1),
    ...loggedFood.servings.map((item) => createServingPortion(item, 1)),
  ];
  return fc
    .tuple(fc.constantFrom(...units), amount)
    .map(([unit, quantity]) => createFoodSnapshot(loggedFood, { ...unit, quantity }));
}

function generateEntry(foods: FoodWithServings[]) {
  const quickSnapshot = fc
    .tuple(fc.option(name), fc.record({ kcal: amount, protein: grams }))
    .map(([label, nutrients]) => createQuickSnapshot(label, nutrients));
  const foodSnapshots = foods.filter((item) => item.kcal100 !== null).map(generateFoodSnapshot);
  const meal = fc.constantFrom(...MEALS);
  return fc
    .tuple(
      fc.oneof(quickSnapshot, ...foodSnapshots),
      fc.record({ id, date, meal, createdAt: timestamp, updatedAt: timestamp }),
    )
    .map(([snapshot, fields]) => ({ ...snapshot, ...fields }));
}

const weights = fc.uniqueArray(fc.record({ id, date, weightKg, updatedAt: timestamp }), {
  comparator: (first, second) => first.id === second.id || first.date === second.date,
});

const targetSet = fc.record({
  effectiveFrom: date,
  targetsKcal: fc.array(fc.nat(10_000), { minLength: 7, maxLength: 7 }),
  proteinTarget: macroTarget,
  carbsTarget: macroTarget,
  fatTarget: macroTarget,
  updatedAt: timestamp,
});

const settings = fc.record({
  unitSystem: fc.constantFrom(...UNIT_SYSTEMS),
  heightCm: fc.option(generateNumber(50, 275)),
  goalWeightKg: fc.option(weightKg),
  theme: fc.constantFrom(...THEME_SETTINGS),
  language: fc.constantFrom(...LANGUAGE_SETTINGS),
  onlineLookup: fc.boolean(),
});

function hasSameKey(first: FoodWithServings, second: FoodWithServings) {
  const barcode = getUniqueBarcode(first);
  return first.id === second.id || (barcode !== null && barcode === getUniqueBarcode(second));
}

export const journalArbitrary = fc.uniqueArray(food, { comparator: hasSameKey }).chain((foods) =>
  fc.record({
    foods: fc.constant(foods),
    entries: fc.uniqueArray(generateEntry(foods), { selector: (item) => item.id }),
    weights,
    targetSets: fc.uniqueArray(targetSet, { selector: (item) => item.effectiveFrom }),
    settings,
  }),
);
