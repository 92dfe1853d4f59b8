import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MEAL_ICONS } from '../../constants/icons';
import type { MealSlot } from '../../domain/types';
import { useMealPicker } from '../../hooks/useMealPicker';
import { Columns } from '../ui/Columns';
import { DateField } from '../ui/DateField';
import { SelectField } from '../ui/SelectField';

interface MealSlotFieldsProps {
  slot: MealSlot;
  onChange(slot: MealSlot): void;
}

export function MealSlotFields({ slot, onChange }: MealSlotFieldsProps): ReactNode {
  const { t } = useTranslation();
  const pickMeal = useMealPicker();

  async function changeMeal(): Promise<void> {
    const meal = await pickMeal(slot.meal);
    if (meal) onChange({ ...slot, meal });
  }

  return (
    <Columns minColumnWidth={156}>
      <DateField
        label={t('common.date')}
        date={slot.date}
        onChange={(date) => onChange({ ...slot, date })}
      />
      <SelectField
        label={t('common.meal')}
        valueText={t(`common.meals.${slot.meal}`)}
        icon={MEAL_ICONS[slot.meal]}
        onPress={changeMeal}
      />
    </Columns>
  );
}
