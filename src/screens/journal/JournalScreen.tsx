import type { ReactNode } from 'react';
import { CalorieCard } from '../../components/journal/CalorieCard';
import { DaySwipe } from '../../components/journal/DaySwipe';
import { EmptyDayHint } from '../../components/journal/EmptyDayHint';
import { JournalHeader } from '../../components/journal/JournalHeader';
import { MacroCards } from '../../components/journal/MacroCards';
import { MealCard } from '../../components/journal/MealCard';
import { WeekStrip } from '../../components/journal/WeekStrip';
import { ScreenBody } from '../../components/ui/ScreenBody';
import { TabScreen } from '../../components/ui/TabScreen';
import { JournalWeightRow } from '../../components/weight/JournalWeightRow';
import { useJournalDate } from '../../context/JournalDateContext';
import { getTargetKcal, getTargetsForDate } from '../../domain/targets';
import { useTabBarClearance } from '../../hooks/useBottomInset';
import { useJournalDay } from '../../hooks/useJournalQueries';
import { useTargetSets } from '../../hooks/useTargets';

export function JournalScreen(): ReactNode {
  const day = useJournalDay(useJournalDate().date);
  const targetSets = useTargetSets();
  const paddingBottom = useTabBarClearance();
  if (!day || !targetSets) return null;

  return (
    <TabScreen>
      <JournalHeader day={day} />
      <ScreenBody paddingBottom={paddingBottom}>
        <WeekStrip targetSets={targetSets} />
        <DaySwipe>
          <CalorieCard
            eatenKcal={day.total.kcal}
            targetKcal={getTargetKcal(targetSets, day.date)}
          />
          {day.entries.length === 0 ? (
            <EmptyDayHint />
          ) : (
            <MacroCards total={day.total} targets={getTargetsForDate(targetSets, day.date)} />
          )}
          {day.meals.map((meal) => (
            <MealCard key={meal.slot.meal} meal={meal} />
          ))}
          <JournalWeightRow date={day.date} />
        </DaySwipe>
      </ScreenBody>
    </TabScreen>
  );
}
