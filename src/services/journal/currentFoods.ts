import { listFoodsByIds } from '../../database/foodRepository';
import type { Database } from '../../database/tables';
import type { FoodWithServings } from '../../domain/types';

/** Pairs each snapshot with the food that it refers to, or with null if that is not stored. */
export async function pairWithCurrentFoods<Snapshot extends { foodId: string | null }>(
  database: Database,
  snapshots: readonly Snapshot[],
): Promise<[Snapshot, FoodWithServings | null][]> {
  const foodIds = snapshots.flatMap((snapshot) => snapshot.foodId ?? []);
  const foods = await listFoodsByIds(database, foodIds);
  return snapshots.map((snapshot) => [
    snapshot,
    foods.find(({ id }) => id === snapshot.foodId) ?? null,
  ]);
}
