import { NUTRIENT_FRACTION_DIGITS } from '../../domain/nutrients';
import { getPortionAmount, isAmountLabel } from '../../domain/portions';
import type { BaseUnit, GramNutrient, Portion, UnitSystem } from '../../domain/types';
import { convertFromMetric, getDisplayUnit } from '../../domain/units';
import { UNKNOWN_VALUE_TEXT, type NumberFormatter } from './numberFormatter';

const AMOUNT_FRACTION_DIGITS = 2;
const QUANTITY_FRACTION_DIGITS = 4;

export interface MeasurementFormatter {
  formatKcal(kcal: number): string;
  /** Nutrients are in grams in both unit systems. */
  formatNutrient(grams: number | null, nutrient: GramNutrient): string;
  formatAmount(metricAmount: number, baseUnit: BaseUnit): string;
  /** For example "60 g", "1 slice (40 g)" or "2 × slice (80 g)". */
  formatPortion(portion: Portion, baseUnit: BaseUnit): string;
}

export function createMeasurementFormatter(
  { formatNumber }: NumberFormatter,
  unitSystem: UnitSystem,
): MeasurementFormatter {
  function formatAmount(metricAmount: number, baseUnit: BaseUnit): string {
    const unit = getDisplayUnit(baseUnit, unitSystem);
    return `${formatNumber(convertFromMetric(metricAmount, unit), AMOUNT_FRACTION_DIGITS)} ${unit}`;
  }

  function formatPortion(portion: Portion, baseUnit: BaseUnit): string {
    const { servingLabel, quantity } = portion;
    const amount = formatAmount(getPortionAmount(portion), baseUnit);
    if (servingLabel === null || isAmountLabel(servingLabel)) return amount;
    if (quantity !== 1) {
      return `${formatNumber(quantity, QUANTITY_FRACTION_DIGITS)} × ${servingLabel} (${amount})`;
    }
    const startsWithNumber = /^[\d¼½¾]/.test(servingLabel);
    return `${startsWithNumber ? '' : '1 '}${servingLabel} (${amount})`;
  }

  return {
    formatAmount,
    formatPortion,
    formatKcal: (kcal) => `${formatNumber(kcal)} kcal`,
    formatNutrient: (grams, nutrient) =>
      grams === null
        ? UNKNOWN_VALUE_TEXT
        : `${formatNumber(grams, NUTRIENT_FRACTION_DIGITS[nutrient])} g`,
  };
}
