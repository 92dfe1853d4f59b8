import { useTranslation } from 'react-i18next';
import { MEAL_ICONS } from '../constants/icons';
import { MEALS, type Meal } from '../domain/types';
import { useDialogs } from './useDialogs';

export function useMealPicker(): (selectedMeal: Meal, title?: string) => Promise<Meal | null> {
  const { t } = useTranslation();
  const { pickChoice } = useDialogs();
  return (selectedValue, title = t('common.meal')) => {
    const choices = MEALS.map((meal) => ({
      value: meal,
      label: t(`common.meals.${meal}`),
      icon: MEAL_ICONS[meal],
    }));
    return pickChoice({ title, choices, selectedValue });
  };
}
