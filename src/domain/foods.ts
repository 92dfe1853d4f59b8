import type { Food, Timestamp } from './types';

/** The timestamps of an online or built-in food that has not been stored yet. */
export const UNSTORED_TIMESTAMP: Timestamp = '1970-01-01T00:00:00.000Z';

/** An incomplete food can be stored, but not logged. */
export function isFoodIncomplete(food: Pick<Food, 'kcal100'>): boolean {
  return food.kcal100 === null;
}
