import type { Food } from '../../domain/types';
import type { IconName } from '../ui/Icon';

export function getFoodIcon(food: Food): IconName {
  if (food.isFavorite) return 'star-outline';
  if (food.recipe) return 'book-outline';
  return food.externalCode === null ? 'restaurant-outline' : 'barcode-outline';
}
