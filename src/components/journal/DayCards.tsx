import { memo, type ReactNode } from 'react';
import { getTargetKcal, getTargetsForDate } from '../../domain/targets';
import type { TargetSet } from '../../domain/types';
import type { JournalDay } from '../../services/journal/journalDay';
import { JournalWeightRow } from '../weight/JournalWeightRow';
import { CalorieCard } from './CalorieCard';
import { EmptyDayHint } from './EmptyDayHint';
import { MacroCards } from './MacroCards';
import { MealCard } from './MealCard';

interface DayCardsProps {
  day: JournalDay;
  targetSets: readonly TargetSet[];
}

/** Memoized, because the screen also renders while the next day is still being read. */
export const DayCards = memo(function DayCards({ day, targetSets }: DayCardsProps): ReactNode {
  return (
    <>
      <CalorieCard eatenKcal={day.total.kcal} targetKcal={getTargetKcal(targetSets, day.date)} />
      {day.entries.length === 0 ? (
        <EmptyDayHint />
      ) : (
        <MacroCards total={day.total} targets={getTargetsForDate(targetSets, day.date)} />
      )}
      {day.meals.map((meal) => (
        <MealCard key={meal.slot.meal} meal={meal} />
      ))}
      <JournalWeightRow date={day.date} />
    </>
  );
});
