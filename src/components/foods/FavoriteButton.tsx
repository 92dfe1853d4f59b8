import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FoodWithServings } from '../../domain/types';
import { useSaveFood, useStoredFood } from '../../hooks/useFoods';
import { IconButton } from '../ui/IconButton';

interface FavoriteButtonProps {
  food: FoodWithServings;
}

/** Starring an online or built-in food stores it. */
export function FavoriteButton({ food }: FavoriteButtonProps): ReactNode {
  const { t } = useTranslation();
  const saveFood = useSaveFood();
  const storedFood = useStoredFood(food.id);
  const currentFood = storedFood && !storedFood.deleted ? storedFood : food;
  const { isFavorite } = currentFood;
  return (
    <IconButton
      role="checkbox"
      aria-checked={isFavorite}
      icon={isFavorite ? 'star' : 'star-outline'}
      label={t('entry.favorite')}
      hasSelectionHaptic
      onPress={() => saveFood({ ...currentFood, isFavorite: !isFavorite })}
    />
  );
}
