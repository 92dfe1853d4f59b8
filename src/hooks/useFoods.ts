import { usePreferences } from '../context/PreferencesContext';
import { findFoodById } from '../database/foodRepository';
import { listLatestEntriesOfFoods } from '../database/foodUsageRepository';
import { getSuggestedPortion } from '../domain/portions';
import type { FoodWithServings, Portion } from '../domain/types';
import { localizeFood } from '../services/catalog/catalog';
import { DuplicateBarcodeError, saveFood } from '../services/journal/foodWrites';
import { useStoreMutation, type StoreMutation } from './useStoreMutation';
import { useStoreQuery } from './useStoreQuery';

/** Null if `foodId` is null or not stored. A built-in food is in the app language. */
export function useStoredFood(foodId: string | null): FoodWithServings | null | undefined {
  const { language } = usePreferences();
  const food = useStoreQuery({
    queryKey: ['food', foodId],
    tables: ['foods'],
    readData: async (database) => (foodId === null ? null : findFoodById(database, foodId)),
  });
  return food && localizeFood(food, language);
}

/** The amount last used for `food`, else its default portion. */
export function useSuggestedPortion(food: FoodWithServings): Portion | undefined {
  const lastEntries = useStoreQuery({
    queryKey: ['latestEntryOfFood', food.id],
    tables: ['entries'],
    readData: (database) => listLatestEntriesOfFoods(database, [food.id]),
  });
  return lastEntries && getSuggestedPortion(food, lastEntries[0] ?? null);
}

/** The caller presents a `DuplicateBarcodeError`. */
export function useSaveFood(): StoreMutation<FoodWithServings, FoodWithServings> {
  return useStoreMutation(saveFood, {
    // Deleting a serving clears `servingId` in its entries.
    tables: ['foods', 'entries'],
    isHandledError: (error) => error instanceof DuplicateBarcodeError,
  });
}
