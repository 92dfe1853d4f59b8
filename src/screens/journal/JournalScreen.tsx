import type { ReactNode } from 'react';
import { DayCards } from '../../components/journal/DayCards';
import { DaySwipe } from '../../components/journal/DaySwipe';
import { JournalHeader } from '../../components/journal/JournalHeader';
import { WeekStrip } from '../../components/journal/WeekStrip';
import { ScreenBody } from '../../components/ui/ScreenBody';
import { TabScreen } from '../../components/ui/TabScreen';
import { useJournalDate } from '../../context/JournalDateContext';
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
          <DayCards day={day} targetSets={targetSets} />
        </DaySwipe>
      </ScreenBody>
    </TabScreen>
  );
}
