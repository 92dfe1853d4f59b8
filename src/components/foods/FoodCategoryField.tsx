import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CATEGORY_ICONS } from '../../constants/categoryIcons';
import { FOOD_CATEGORIES, type FoodCategory } from '../../domain/foodCategories';
import { useDialogs } from '../../hooks/useDialogs';
import { SelectField } from '../ui/SelectField';

interface FoodCategoryFieldProps {
  /** Null is every category. */
  category: FoodCategory | null;
  onChange(category: FoodCategory | null): void;
}

const CHOICE_VALUES = ['all', ...FOOD_CATEGORIES] as const;
const CHOICE_ICONS = { all: 'grid-outline', ...CATEGORY_ICONS } as const;

export function FoodCategoryField({ category, onChange }: FoodCategoryFieldProps): ReactNode {
  const { t } = useTranslation();
  const { pickChoice } = useDialogs();
  const selectedValue: FoodCategory | 'all' = category ?? 'all';

  async function pickCategory(): Promise<void> {
    const choices = CHOICE_VALUES.map((value) => ({
      value,
      label: t(`foods.categories.${value}`),
      icon: CHOICE_ICONS[value],
    }));
    const pickedValue = await pickChoice({ title: t('foods.category'), choices, selectedValue });
    if (pickedValue !== null) onChange(pickedValue === 'all' ? null : pickedValue);
  }

  return (
    <SelectField
      label={t('foods.category')}
      valueText={t(`foods.categories.${selectedValue}`)}
      icon={CHOICE_ICONS[selectedValue]}
      onPress={pickCategory}
    />
  );
}
