import {
  EMPTY_NUMBER_INPUT,
  getBodyWeightRule,
  getFieldValue,
  type NumberInput,
} from '../../domain/numberRules';
import type { UnitSystem } from '../../domain/types';
import { getDisplayUnit, type Unit } from '../../domain/units';
import type { NumberFormatter } from './numberFormatter';

/** Formats body weights in the display unit, with exactly one decimal. */
export interface WeightFormatter {
  weightUnit: Unit;
  /** "74.8" */
  formatWeightValue(weightKg: number): string;
  /** "74.8 kg" */
  formatWeight(weightKg: number): string;
  /** "+0.2", "−0.3" or "0.0": the difference between the two weights as they are displayed. */
  formatWeightChange(earlierKg: number, laterKg: number): string;
  /** Prefills a weight field. Unlike `createNumberInput`, it keeps the zero of "165.0". */
  createWeightInput(weightKg: number | null): NumberInput;
}

export function createWeightFormatter(
  { formatNumber }: NumberFormatter,
  unitSystem: UnitSystem,
): WeightFormatter {
  const rule = getBodyWeightRule(unitSystem);
  const weightUnit = getDisplayUnit('kg', unitSystem);

  function formatDisplayValue(value: number): string {
    return formatNumber(value, rule.fractionDigits, rule.fractionDigits);
  }

  function formatWeightValue(weightKg: number): string {
    return formatDisplayValue(getFieldValue(weightKg, rule));
  }

  return {
    weightUnit,
    formatWeightValue,
    formatWeight: (weightKg) => `${formatWeightValue(weightKg)} ${weightUnit}`,
    formatWeightChange(earlierKg, laterKg) {
      const change = getFieldValue(laterKg, rule) - getFieldValue(earlierKg, rule);
      return `${change > 0 ? '+' : ''}${formatDisplayValue(change)}`;
    },
    createWeightInput(weightKg) {
      if (weightKg === null) return EMPTY_NUMBER_INPUT;
      const text = formatWeightValue(weightKg);
      return { text, prefill: { text, value: weightKg } };
    },
  };
}
