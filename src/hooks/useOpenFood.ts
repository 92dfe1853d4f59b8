import { isFoodIncomplete } from '../domain/foods';
import type { FoodWithServings, Portion } from '../domain/types';
import { useAppNavigation, type FoodDestination } from '../navigation/routes';

/** Without a `portion`, the amount starts as the one last used for `food`. */
type FoodOpener = (food: FoodWithServings, destination: FoodDestination, portion?: Portion) => void;

/** Returns a function that asks for the amount of `food`, after its kcal if those are missing. */
export function useOpenFood(): FoodOpener {
  const navigation = useAppNavigation();
  return (food, destination, portion) => {
    if (isFoodIncomplete(food)) {
      navigation.navigate('FoodEdit', { mode: 'edit', food, destination });
    } else if (destination.kind === 'meal') {
      navigation.navigate('Amount', { food, portion, slot: destination.slot });
    } else {
      navigation.navigate('IngredientAmount', { food, portion });
    }
  };
}
