import { isInRange, NUMBER_RANGES } from '../../domain/limits';
import {
  createBaseUnitPortion,
  createServingPortion,
  getDefaultPortion,
  getPortionAmount,
  getSuggestedPortion,
  isAmountLabel,
} from '../../domain/portions';
import { roundHalfUp } from '../../domain/rounding';
import type { EntrySnapshot, FoodWithServings, Portion } from '../../domain/types';
import { findServingUnit, type ServingUnit } from '../catalog/servingUnits';
import type { TypedAmount } from './amountParser';
import { findMeasureUnit } from './measureUnits';
import { findServingByText, findServingByUnits } from './servingWords';

/** Servings that are one whole item of the food. */
const WHOLE_ITEM_UNITS: ServingUnit[] = ['egg', 'piece', 'medium', 'fillet', 'steak'];

/** Servings that a bare number does not count: "10 walnuts" is not 10 handfuls. */
const UNCOUNTABLE_UNITS: ServingUnit[] = [
  'cup',
  'tbsp',
  'tsp',
  'pinch',
  'handful',
  'wedge',
  'leaf',
];

// A larger number before "rice" or "milk" is more likely an amount that lacks its unit.
const MAX_DEFAULT_SERVING_COUNT = 4;
const MAX_ITEM_COUNT = 49;

const CONVERSION_FRACTION_DIGITS = 8;

function hasServingUnit({ servingLabel }: Portion, units: readonly ServingUnit[]): boolean {
  const unit = servingLabel === null ? null : findServingUnit(servingLabel);
  return unit !== null && units.includes(unit);
}

/** "Half a baguette" is not half a slice, and "3 fries" are not three portions. */
function isPlausibleCount(portion: Portion): boolean {
  const { quantity } = portion;
  if (hasServingUnit(portion, ['slice'])) return Number.isInteger(quantity);
  if (hasServingUnit(portion, ['portion'])) return quantity === 1 || quantity === 2;
  return !hasServingUnit(portion, UNCOUNTABLE_UNITS);
}

function resolveCount(count: number, foodText: string, food: FoodWithServings): Portion | null {
  // The food text can name the serving: "5 cherry tomatoes", "1 chocolate bar".
  const [namedServing] = [foodText, ...foodText.split(' ')].flatMap(
    (text) => findServingByText(food.servings, text) ?? [],
  );
  const itemServing = namedServing ?? findServingByUnits(food.servings, WHOLE_ITEM_UNITS);
  if (itemServing) return count <= MAX_ITEM_COUNT ? createServingPortion(itemServing, count) : null;

  const portion = { ...getDefaultPortion(food), quantity: count };
  if (portion.servingLabel === null || isAmountLabel(portion.servingLabel)) return null;
  // A drink is counted in whatever it is served in: "2 coffees" are two cups.
  if (food.baseUnit === 'g' && !isPlausibleCount(portion)) return null;
  return count <= MAX_DEFAULT_SERVING_COUNT ? portion : null;
}

function resolveUnit(quantity: number, unitText: string, food: FoodWithServings): Portion | null {
  const measureUnit = findMeasureUnit(unitText);
  if (measureUnit) {
    const amount = roundHalfUp(quantity * measureUnit.amount, CONVERSION_FRACTION_DIGITS);
    return measureUnit.baseUnit === food.baseUnit ? createBaseUnitPortion(amount) : null;
  }
  const serving = findServingByText(food.servings, unitText);
  return serving ? createServingPortion(serving, quantity) : null;
}

/** Null if `food` has no such unit or the amount is out of range. Mass never becomes volume. */
export function resolveTypedAmount(amount: TypedAmount, food: FoodWithServings): Portion | null {
  const { quantity, unitText, foodText } = amount;
  if (quantity === null || !isInRange(quantity, NUMBER_RANGES.quantity)) return null;
  const portion =
    unitText === null
      ? resolveCount(quantity, foodText, food)
      : resolveUnit(quantity, unitText, food);
  return portion && isInRange(getPortionAmount(portion), NUMBER_RANGES.quantity) ? portion : null;
}

/** Without an amount, "banana" is one banana, and "milk" is the amount that was last logged. */
export function getImplicitPortion(
  food: FoodWithServings,
  lastEntry: EntrySnapshot | null,
): Portion {
  const defaultPortion = getDefaultPortion(food);
  return hasServingUnit(defaultPortion, WHOLE_ITEM_UNITS)
    ? defaultPortion
    : getSuggestedPortion(food, lastEntry);
}
