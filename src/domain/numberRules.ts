import { isInRange, NUMBER_RANGES, type NumberRange } from './limits';
import { parseDecimal, parseGroupedNumber } from './numberInput';
import { roundHalfUp } from './rounding';
import type { BaseUnit, UnitSystem } from './types';
import { convertFromMetric, convertToMetric, getDisplayUnit, type Unit } from './units';

/** Describes how a number field's text maps to a stored value. */
export interface NumberRule {
  /** The allowed stored (metric) values. */
  range: NumberRange;
  /** The most decimals that prefilled text shows. */
  fractionDigits: number;
  /** The unit in which the value is typed, if it may need conversion. */
  unit?: Unit;
  allowsGrouping?: boolean;
}

export const NUMBER_RULES = {
  servingQuantity: { range: NUMBER_RANGES.quantity, fractionDigits: 4 },
  kcal100: { range: NUMBER_RANGES.kcal100, fractionDigits: 2, allowsGrouping: true },
  quickEntryKcal: { range: NUMBER_RANGES.quickEntryKcal, fractionDigits: 0, allowsGrouping: true },
  targetKcal: { range: NUMBER_RANGES.targetKcal, fractionDigits: 0, allowsGrouping: true },
  targetGrams: { range: NUMBER_RANGES.macroGrams, fractionDigits: 1, allowsGrouping: true },
  quickEntryGrams: { range: NUMBER_RANGES.macroGrams, fractionDigits: 1 },
  heightCm: { range: NUMBER_RANGES.heightCm, fractionDigits: 1 },
  ageYears: { range: NUMBER_RANGES.ageYears, fractionDigits: 0 },
} as const satisfies Record<string, NumberRule>;

export function getNutrientPer100Rule(baseUnit: BaseUnit): NumberRule {
  return { range: NUMBER_RANGES[`gramsPer100${baseUnit}`], fractionDigits: 4 };
}

/** The rule for an amount of food, typed in g, ml, oz or fl oz. */
export function getAmountRule(
  baseUnit: BaseUnit,
  unitSystem: UnitSystem,
  range: NumberRange = NUMBER_RANGES.servingAmount,
): NumberRule {
  return {
    range,
    fractionDigits: 2,
    unit: getDisplayUnit(baseUnit, unitSystem),
    // Ounces stay below 1,000 and are divided in eighths, so 1.125 oz is a decimal.
    allowsGrouping: unitSystem === 'metric',
  };
}

export function getBodyWeightRule(unitSystem: UnitSystem): NumberRule {
  return {
    range: NUMBER_RANGES.weightKg,
    fractionDigits: 1,
    unit: getDisplayUnit('kg', unitSystem),
  };
}

/** Returns the metric value of `text`, or null if it is not a number that `rule` allows. */
export function parseByRule(text: string, rule: NumberRule): number | null {
  const typedValue = rule.allowsGrouping ? parseGroupedNumber(text) : parseDecimal(text);
  if (typedValue === null) return null;
  const metricValue = rule.unit ? convertToMetric(typedValue, rule.unit) : typedValue;
  return isInRange(metricValue, rule.range) ? metricValue : null;
}

function convertToRuleUnit(metricValue: number, rule: NumberRule): number {
  return rule.unit ? convertFromMetric(metricValue, rule.unit) : metricValue;
}

/** Returns `metricValue` as a field shows it: converted and rounded. */
export function getFieldValue(metricValue: number, rule: NumberRule): number {
  return roundHalfUp(convertToRuleUnit(metricValue, rule), rule.fractionDigits);
}

/** Returns the range in the typed unit, rounded inward so that both stated ends are accepted. */
export function getFieldRange(rule: NumberRule): NumberRange {
  const scale = 10 ** rule.fractionDigits;
  return {
    ...rule.range,
    min: Math.ceil(convertToRuleUnit(rule.range.min, rule) * scale) / scale,
    max: Math.floor(convertToRuleUnit(rule.range.max, rule) * scale) / scale,
  };
}

/**
 * The state of a number field. Prefilled text is rounded, so `prefill` keeps the exact stored
 * value, which applies as long as the text is unchanged.
 */
export interface NumberInput {
  text: string;
  prefill: { text: string; value: number } | null;
}

export const EMPTY_NUMBER_INPUT: NumberInput = { text: '', prefill: null };

/** Returns the metric value of a field, or null if it is empty or invalid. */
export function resolveNumberInput(input: NumberInput, rule: NumberRule): number | null {
  if (input.prefill?.text !== input.text) return parseByRule(input.text, rule);
  return isInRange(input.prefill.value, rule.range) ? input.prefill.value : null;
}
