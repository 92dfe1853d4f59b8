import { deleteFood, isFoodLogged, upsertFood } from '../../database/foodRepository';
import type { FoodWithServings } from '../../domain/types';
import { runStoreTransaction, type Store } from '../Store';

/** A food that entries refer to is only marked as deleted. */
export function removeFood(store: Store, food: FoodWithServings): Promise<void> {
  return runStoreTransaction(store, async ({ database, clock }) => {
    if (await isFoodLogged(database, food.id)) {
      const updatedAt = clock.getNow().toISOString();
      await upsertFood(database, { ...food, deleted: true, updatedAt });
    } else {
      await deleteFood(database, food.id);
    }
  });
}

/** Reverts `removeFood`. It fails if another own food has taken the barcode since. */
export function restoreFood({ database, clock }: Store, food: FoodWithServings): Promise<void> {
  return upsertFood(database, { ...food, deleted: false, updatedAt: clock.getNow().toISOString() });
}
