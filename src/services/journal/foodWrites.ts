import { findFoodByBarcode, findFoodById, upsertFood } from '../../database/foodRepository';
import type { Food, FoodWithServings } from '../../domain/types';
import { runStoreTransaction, type Store } from '../Store';

export class DuplicateBarcodeError extends Error {
  constructor(readonly existingFood: Food) {
    super(`Barcode ${existingFood.externalCode} belongs to own food ${existingFood.id}`);
  }
}

/** Creates or updates `food`, sets its timestamps and returns it as stored. */
export function saveFood(store: Store, food: FoodWithServings): Promise<FoodWithServings> {
  return runStoreTransaction(store, async ({ database, clock }) => {
    if (food.source === 'own' && food.externalCode !== null) {
      const existingFood = await findFoodByBarcode(database, food.externalCode);
      if (existingFood?.source === 'own' && existingFood.id !== food.id) {
        throw new DuplicateBarcodeError(existingFood);
      }
    }
    const updatedAt = clock.getNow().toISOString();
    const createdAt = (await findFoodById(database, food.id))?.createdAt ?? updatedAt;
    const savedFood = { ...food, createdAt, updatedAt, deleted: false };
    await upsertFood(database, savedFood);
    return savedFood;
  });
}

/** Stores an online or built-in food on its first use, or its first use after a deletion. */
export function ensureFoodStored(store: Store, food: FoodWithServings): Promise<void> {
  return runStoreTransaction(store, async (transactionStore) => {
    const { database, clock } = transactionStore;
    const storedFood = await findFoodById(database, food.id);
    if (!storedFood) {
      // `updatedAt` stays at its minimum, so in a merge any edit of the food takes precedence.
      await upsertFood(database, { ...food, createdAt: clock.getNow().toISOString() });
    } else if (storedFood.deleted) {
      await saveFood(transactionStore, food);
    }
  });
}
