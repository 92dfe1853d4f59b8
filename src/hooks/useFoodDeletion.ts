import { useTranslation } from 'react-i18next';
import type { FoodWithServings } from '../domain/types';
import * as foodDeletion from '../services/journal/foodDeletion';
import { useStoreMutation } from './useStoreMutation';
import { useToast } from './useToast';

const FOOD_TABLES = { tables: ['foods'] } as const;

/** Returns a function that deletes a food and offers Undo in a toast. */
export function useFoodDeletion(): (food: FoodWithServings) => Promise<void> {
  const { t } = useTranslation();
  const { showSuccessToast } = useToast();
  const removeFood = useStoreMutation(foodDeletion.removeFood, FOOD_TABLES);
  const restoreFood = useStoreMutation(foodDeletion.restoreFood, FOOD_TABLES);
  return async (food) => {
    const { isSuccess } = await removeFood(food);
    const message = t('foods.deleted', { name: food.name });
    if (isSuccess) showSuccessToast(message, () => restoreFood(food));
  };
}
