import type { FoodFormSource } from '../../hooks/useFoodForm';
import { FoodEditScreen } from '../../screens/foods/FoodEditScreen';
import { AppStack } from '../AppStack';
import type { FoodDestination } from '../routes';

export type FoodRoutes = {
  /** With a `destination`, saving continues there. */
  FoodEdit: FoodFormSource & { destination?: FoodDestination };
  Scanner: { destination: FoodDestination };
  JournalSearch: undefined;
};

export const foodGroup = (
  <AppStack.Group>
    <AppStack.Screen name="FoodEdit" component={FoodEditScreen} />
  </AppStack.Group>
);
