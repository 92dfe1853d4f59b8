import type { Meal, MealSlot } from './types';

/** Returns the meal that a person most likely logs at the local time `now`. */
export function getDefaultMeal(now: Date): Meal {
  const hour = now.getHours();
  if (hour >= 4 && hour < 11) return 'breakfast';
  if (hour >= 11 && hour < 15) return 'lunch';
  if (hour >= 17 && hour < 22) return 'dinner';
  return 'snack';
}

export function isSameSlot(first: MealSlot, second: MealSlot): boolean {
  return first.date === second.date && first.meal === second.meal;
}
