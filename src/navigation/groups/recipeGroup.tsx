import type { FoodWithServings, Ingredient, JournalEntry, Portion } from '../../domain/types';
import type { FoodFormSource } from '../../hooks/useFoodForm';
import { IngredientAmountScreen } from '../../screens/foods/IngredientAmountScreen';
import { IngredientSearchScreen } from '../../screens/foods/IngredientSearchScreen';
import { RecipeEditScreen } from '../../screens/foods/RecipeEditScreen';
import { AppStack, SHEET_OPTIONS } from '../AppStack';

export type RecipeRoutes = {
  RecipeEdit: FoodFormSource & {
    /** The meal that a new recipe starts from. */
    mealEntries?: JournalEntry[];
    /** The result that IngredientAmount returns. */
    addedIngredient?: Ingredient;
  };
  IngredientSearch: undefined;
  IngredientAmount: { food: FoodWithServings; portion?: Portion };
};

export const recipeGroup = (
  <AppStack.Group>
    <AppStack.Screen name="RecipeEdit" component={RecipeEditScreen} />
    <AppStack.Screen name="IngredientSearch" component={IngredientSearchScreen} />
    <AppStack.Screen
      name="IngredientAmount"
      component={IngredientAmountScreen}
      options={SHEET_OPTIONS}
    />
  </AppStack.Group>
);
