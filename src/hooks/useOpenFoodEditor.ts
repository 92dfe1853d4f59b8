import type { FoodWithServings } from '../domain/types';
import { useAppNavigation } from '../navigation/routes';

/** Returns a function that edits `food`, or a copy of it. */
export function useOpenFoodEditor(): (mode: 'edit' | 'template', food: FoodWithServings) => void {
  const navigation = useAppNavigation();
  return (mode, food) =>
    navigation.navigate(food.recipe ? 'RecipeEdit' : 'FoodEdit', { mode, food });
}
