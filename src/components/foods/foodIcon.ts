import { CATEGORY_ICONS } from '../../constants/categoryIcons';
import type { Food } from '../../domain/types';
import { findFoodCategory } from '../../services/catalog/catalog';
import type { IconName } from '../ui/Icon';

/** `isLogged` gives a clock to a food that has no more specific icon. */
export function getFoodIcon(food: Food, isLogged = false): IconName {
  if (food.isFavorite) return 'star-outline';
  const category = findFoodCategory(food.id);
  if (category) return CATEGORY_ICONS[category];
  if (food.recipe) return 'book-outline';
  if (food.externalCode !== null) return 'barcode-outline';
  return isLogged ? 'time-outline' : 'restaurant-outline';
}
