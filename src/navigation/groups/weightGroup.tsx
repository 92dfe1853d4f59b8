import type { LocalDate, WeightEntry } from '../../domain/types';
import { GoalWeightScreen } from '../../screens/weight/GoalWeightScreen';
import { WeightEditScreen } from '../../screens/weight/WeightEditScreen';
import { AppStack, SHEET_OPTIONS } from '../AppStack';

export type WeightRoutes = {
  /** Edits `editedWeight`, which is the weight of `date`. Without it, adds a weight. */
  WeightEdit: { date: LocalDate; editedWeight?: WeightEntry };
  GoalWeight: undefined;
};

export const weightGroup = (
  <AppStack.Group screenOptions={SHEET_OPTIONS}>
    <AppStack.Screen name="WeightEdit" component={WeightEditScreen} />
    <AppStack.Screen name="GoalWeight" component={GoalWeightScreen} />
  </AppStack.Group>
);
