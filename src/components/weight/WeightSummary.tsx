import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_GAP } from '../../constants/layout';
import { usePreferences } from '../../context/PreferencesContext';
import type { WeightOverview } from '../../services/weight/weightReads';
import { Columns } from '../ui/Columns';
import { BodyMassIndexCard } from './BodyMassIndexCard';
import { ExpenditureTile } from './ExpenditureTile';
import { GoalTile } from './GoalTile';
import { WeightOverviewCard } from './WeightOverviewCard';

interface WeightSummaryProps {
  overview: WeightOverview;
}

/** The cards above the list of weights. */
export function WeightSummary({ overview }: WeightSummaryProps): ReactNode {
  const { heightCm } = usePreferences().settings;
  return (
    <View style={styles.cards}>
      <WeightOverviewCard overview={overview} />
      <Columns minColumnWidth={156}>
        <ExpenditureTile />
        <GoalTile overview={overview} />
      </Columns>
      {heightCm !== null && (
        <BodyMassIndexCard weightKg={overview.latestPoint.weightKg} heightCm={heightCm} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: CARD_GAP },
});
