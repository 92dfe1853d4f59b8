import { useTranslation } from 'react-i18next';
import { useFormatter } from '../context/PreferencesContext';
import { createFoodSnapshot } from '../domain/entries';
import { isFoodIncomplete } from '../domain/foods';
import type { Food, Portion } from '../domain/types';

/** Returns a function that gives "1 slice (40 g) · 100 kcal" or "Incomplete", after any brand. */
export function usePortionLabel(): (food: Food, portion: Portion) => string {
  const { t } = useTranslation();
  const { formatPortion, formatKcal } = useFormatter();
  return (food, portion) => {
    const details = isFoodIncomplete(food)
      ? [t('entry.incomplete')]
      : [formatPortion(portion, food.baseUnit), formatKcal(createFoodSnapshot(food, portion).kcal)];
    return [food.brand, ...details].filter(Boolean).join(' · ');
  };
}
