import type { FoodWithServings, Ingredient } from '../domain/types';
import { ensureFoodStored } from '../services/journal/foodWrites';
import {
  readLoggableIngredients,
  readRecalculatedIngredients,
} from '../services/journal/recipeIngredients';
import { useStoreMutation, type StoreMutation } from './useStoreMutation';
import { useStoreQuery } from './useStoreQuery';

export function useRecalculatedIngredients(
  ingredients: readonly Ingredient[],
): Ingredient[] | undefined {
  return useStoreQuery({
    queryKey: ['recalculatedIngredients', ingredients],
    tables: ['foods'],
    readData: (database) => readRecalculatedIngredients(database, ingredients),
  });
}

export function useLoggableIngredients(
  ingredients: readonly Ingredient[],
): Ingredient[] | undefined {
  return useStoreQuery({
    queryKey: ['loggableIngredients', ingredients],
    tables: ['foods'],
    readData: (database) => readLoggableIngredients(database, ingredients),
  });
}

export function useEnsureFoodStored(): StoreMutation<FoodWithServings> {
  return useStoreMutation(ensureFoodStored, { tables: ['foods'] });
}
