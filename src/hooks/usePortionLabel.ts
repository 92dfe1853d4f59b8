import { useTranslation } from 'react-i18next';
import { useFormatter } from '../context/PreferencesContext';
import { createFoodSnapshot } from '../domain/entries';
import { isFoodIncomplete } from '../domain/foods';
import type { Food, Portion } from '../domain/types';
import type { TypedAmount } from '../services/phrases/amountParser';

const WARNING_FRACTION_DIGITS = 2;

/** Prevents a line break between a number and its unit. */
function attachUnits(text: string): string {
  return text.replace(/(\d) /g, '$1\u00A0');
}

/** Returns a function that gives "1 slice (40 g) · 100 kcal" or "Incomplete", after any brand. */
export function usePortionLabel(): (food: Food, portion: Portion) => string {
  const { t } = useTranslation();
  const { formatPortion, formatKcal } = useFormatter();
  return (food, portion) => {
    const details = isFoodIncomplete(food)
      ? [t('entry.incomplete')]
      : [formatPortion(portion, food.baseUnit), formatKcal(createFoodSnapshot(food, portion).kcal)];
    return [food.brand, ...details.map(attachUnits)].filter(Boolean).join(' · ');
  };
}

/** Returns a function that explains why a typed amount does not apply to a food. */
export function useAmountWarning(): (amount: TypedAmount) => string {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  return ({ quantity, unitText }) => {
    if (quantity === null || unitText === null) return t('addEntry.amountWarnings.quantity');
    const amount = `${formatNumber(quantity, WARNING_FRACTION_DIGITS)} ${unitText}`;
    return t('addEntry.amountWarnings.unit', { amount });
  };
}
