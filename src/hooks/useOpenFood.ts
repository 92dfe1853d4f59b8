import { isFoodIncomplete } from '../domain/foods';
import type { FoodWithServings } from '../domain/types';
import { useAppNavigation, type FoodDestination } from '../navigation/routes';

/** Returns a function that asks for the amount of `food`, after its kcal if those are missing. */
export function useOpenFood(): (food: FoodWithServings, destination: FoodDestination) => void {
  const navigation = useAppNavigation();
  return (food, destination) => {
    if (isFoodIncomplete(food)) {
      navigation.navigate('FoodEdit', { mode: 'edit', food, destination });
    } else if (destination.kind === 'meal') {
      navigation.navigate('Amount', { food, slot: destination.slot });
    } else {
      navigation.navigate('IngredientAmount', { food });
    }
  };
}
