import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { canRecalculateEntry, changeEntryPortion } from '../../domain/entries';
import { createServingPortion } from '../../domain/portions';
import type { BaseUnit, JournalEntry, Portion } from '../../domain/types';
import { useEntryLabels } from '../../hooks/useEntryLabels';
import { useEntryMutations } from '../../hooks/useEntryMutations';
import { useFoodLabels } from '../../hooks/useFoodLabels';
import { useStoredFood } from '../../hooks/useFoods';
import { AmountSheet } from './AmountSheet';
import { EntryEditActions } from './EntryEditActions';

interface FoodEntryEditorProps {
  entry: JournalEntry;
  loggedPortion: Portion;
  baseUnit: BaseUnit;
}

export function FoodEntryEditor(props: FoodEntryEditorProps): ReactNode {
  const { entry, loggedPortion, baseUnit } = props;
  const { t } = useTranslation();
  const { getEntryName } = useEntryLabels();
  const { getFoodDescription } = useFoodLabels();
  const { editEntry } = useEntryMutations();
  const storedFood = useStoredFood(entry.foodId);
  if (storedFood === undefined) return null;

  const food = canRecalculateEntry(entry, storedFood) ? storedFood : null;
  const serving = food?.servings.find(({ id }) => id === entry.servingId);

  return (
    <AmountSheet
      title={food?.name ?? getEntryName(entry)}
      subtitle={food ? getFoodDescription(food) : t('entry.scaledFromSnapshot')}
      baseUnit={baseUnit}
      servings={food?.servings ?? []}
      initialPortion={serving ? createServingPortion(serving, entry.quantity) : loggedPortion}
      initialSlot={{ date: entry.date, meal: entry.meal }}
      renderActions={(closeSheet) => <EntryEditActions entry={entry} onDeleted={closeSheet} />}
      calculateNutrients={(portion) => changeEntryPortion(entry, food, portion)}
      onSave={(portion, slot) =>
        editEntry(entry, { ...changeEntryPortion(entry, food, portion), ...slot })
      }
    />
  );
}
