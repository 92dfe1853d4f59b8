import { useServices } from '../context/ServicesContext';
import { useToday } from '../context/TodayContext';
import { getDefaultMeal } from '../domain/meals';
import type { MealSlot } from '../domain/types';

/** Returns a function that gives today and the usual meal at the time of the call. */
export function useCurrentMealSlot(): () => MealSlot {
  const { clock } = useServices();
  const today = useToday();
  return () => ({ date: today, meal: getDefaultMeal(clock.getNow()) });
}
