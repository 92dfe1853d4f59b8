import { useServices } from '../context/ServicesContext';
import { useToday } from '../context/TodayContext';
import { getDefaultMeal } from '../domain/meals';
import type { LocalDate, MealSlot } from '../domain/types';

/** Returns a function that gives the usual meal at the time of the call, on `date` or today. */
export function useCurrentMealSlot(): (date?: LocalDate) => MealSlot {
  const { clock } = useServices();
  const today = useToday();
  return (date = today) => ({ date, meal: getDefaultMeal(clock.getNow()) });
}
