import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FoodWithServings } from '../../domain/types';
import { useCurrentMealSlot } from '../../hooks/useCurrentMealSlot';
import { useDialogs, type MenuAction } from '../../hooks/useDialogs';
import { useFoodDeletion } from '../../hooks/useFoodDeletion';
import { useFoodRowActions } from '../../hooks/useFoodRowActions';
import { useOpenFood } from '../../hooks/useOpenFood';
import { FoodDetailsSheet } from './FoodDetailsSheet';
import { FoodRow } from './FoodRow';

interface FoodListRowProps {
  food: FoodWithServings;
}

/** A row of the Foods tab. A tap shows the food's details; the add button logs it for today. */
export function FoodListRow({ food }: FoodListRowProps): ReactNode {
  const { t } = useTranslation();
  const { openDialog } = useDialogs();
  const openFood = useOpenFood();
  const deleteFood = useFoodDeletion();
  const getCurrentSlot = useCurrentMealSlot();
  const rowActions = useFoodRowActions(food);
  const deleteAction: MenuAction = {
    label: t('common.delete'),
    icon: 'trash-outline',
    isDestructive: true,
    onSelect: () => deleteFood(food),
  };
  const actions = food.source === 'builtin' ? rowActions : [...rowActions, deleteAction];

  async function openDetails(): Promise<void> {
    const selectedAction = await openDialog<MenuAction>((onResult) => (
      <FoodDetailsSheet food={food} actions={actions} onResult={onResult} />
    ));
    await selectedAction?.onSelect();
  }

  return (
    <FoodRow
      food={food}
      actions={actions}
      onPress={openDetails}
      onAdd={() => openFood(food, { kind: 'meal', slot: getCurrentSlot() })}
    />
  );
}
