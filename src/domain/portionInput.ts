import { NUMBER_RANGES } from './limits';
import { getAmountRule, getFieldValue, NUMBER_RULES, type NumberRule } from './numberRules';
import { createBaseUnitPortion, createServingPortion } from './portions';
import type { BaseUnit, Portion, Serving, UnitSystem } from './types';
import { convertToMetric } from './units';

const METRIC_AMOUNT_STEP = 10;

/** True if both portions count the same serving, or both count base units. */
export function hasSameUnit(first: Portion, second: Portion): boolean {
  return first.servingId === second.servingId && first.servingAmount === second.servingAmount;
}

/**
 * Lists one of each unit that an amount can be entered in: the servings, then the base unit.
 * The unit of `initialPortion` is included even if its serving no longer exists.
 */
export function listPortionUnits(servings: readonly Serving[], initialPortion: Portion): Portion[] {
  const units = [
    ...servings.map((serving) => createServingPortion(serving, 1)),
    createBaseUnitPortion(1),
  ];
  const isListed = units.some((unit) => hasSameUnit(unit, initialPortion));
  return isListed ? units : [{ ...initialPortion, quantity: 1 }, ...units];
}

export function isBaseUnitPortion(portion: Portion): boolean {
  return hasSameUnit(portion, createBaseUnitPortion(1));
}

export function getQuantityRule(
  unit: Portion,
  baseUnit: BaseUnit,
  unitSystem: UnitSystem,
): NumberRule {
  return isBaseUnitPortion(unit)
    ? getAmountRule(baseUnit, unitSystem, NUMBER_RANGES.quantity)
    : NUMBER_RULES.servingQuantity;
}

/** Moves `quantity` to the next multiple of its step: 10 g or ml, else 1. The lowest is half. */
export function stepQuantity(quantity: number, direction: 1 | -1, rule: NumberRule): number {
  const step = rule.unit === 'g' || rule.unit === 'ml' ? METRIC_AMOUNT_STEP : 1;
  const stepCount = getFieldValue(quantity, rule) / step;
  const nextStepCount = direction === 1 ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1;
  if (nextStepCount < 1 && stepCount > 0 && stepCount <= 0.5) return quantity;
  const fieldValue = Math.max(nextStepCount, 0.5) * step;
  return Math.min(rule.unit ? convertToMetric(fieldValue, rule.unit) : fieldValue, rule.range.max);
}
