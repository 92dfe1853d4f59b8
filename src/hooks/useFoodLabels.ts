import { useTranslation } from 'react-i18next';
import { usePreferences } from '../context/PreferencesContext';
import { isFoodIncomplete } from '../domain/foods';
import { calculateEntryNutrients } from '../domain/nutrients';
import type { Food } from '../domain/types';
import { getReferenceAmount } from '../domain/units';

interface FoodLabels {
  /** "250 kcal per 100 g", "71 kcal per 1 oz" or "Incomplete". */
  getEnergyDensityLabel(food: Food): string;
  /** The brand or the source, followed by the energy density. */
  getFoodDescription(food: Food): string;
}

export function useFoodLabels(): FoodLabels {
  const { t } = useTranslation();
  const { settings, formatter } = usePreferences();

  function getEnergyDensityLabel(food: Food): string {
    if (isFoodIncomplete(food)) return t('entry.incomplete');
    const referenceAmount = getReferenceAmount(food.baseUnit, settings.unitSystem);
    return t('entry.kcalPerAmount', {
      kcal: formatter.formatKcal(calculateEntryNutrients(food, referenceAmount, 1).kcal),
      amount: formatter.formatAmount(referenceAmount, food.baseUnit),
    });
  }

  return {
    getEnergyDensityLabel,
    getFoodDescription: (food) =>
      `${food.brand ?? t(`entry.sources.${food.source}`)} · ${getEnergyDensityLabel(food)}`,
  };
}
