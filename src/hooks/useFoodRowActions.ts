import { useTranslation } from 'react-i18next';
import type { FoodWithServings } from '../domain/types';
import type { MenuAction } from './useDialogs';
import { useSaveFood } from './useFoods';
import { useOpenFoodEditor } from './useOpenFoodEditor';

/** The menu of a food's row: star, edit and copy. A built-in food cannot be edited. */
export function useFoodRowActions(food: FoodWithServings): MenuAction[] {
  const { t } = useTranslation();
  const saveFood = useSaveFood();
  const openFoodEditor = useOpenFoodEditor();
  const starAction: MenuAction = {
    label: t(food.isFavorite ? 'addEntry.actions.unstar' : 'addEntry.actions.star'),
    icon: food.isFavorite ? 'star' : 'star-outline',
    onSelect: () => saveFood({ ...food, isFavorite: !food.isFavorite }),
  };
  const editAction: MenuAction = {
    label: t('foodEdit.editTitle'),
    icon: 'create-outline',
    onSelect: () => openFoodEditor('edit', food),
  };
  const templateAction: MenuAction = {
    label: t('addEntry.actions.useAsTemplate'),
    icon: 'copy-outline',
    onSelect: () => openFoodEditor('template', food),
  };
  return food.source === 'builtin'
    ? [starAction, templateAction]
    : [starAction, editAction, templateAction];
}
