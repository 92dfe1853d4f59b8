import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useFormatter } from '../../context/PreferencesContext';
import { Caption } from '../ui/Caption';
import { ValueText } from '../ui/ValueText';
import { WeeklyRateBadge } from './WeeklyRateBadge';

interface WeightHeadlineProps {
  /** A weight or a change, formatted without its unit. */
  value: string;
  variant: 'display' | 'value';
  caption: string;
  weeklyRateKg: number | null;
}

/** The main figure above a weight chart, with the weekly rate beside it. */
export function WeightHeadline(props: WeightHeadlineProps): ReactNode {
  const { value, variant, caption, weeklyRateKg } = props;
  const { weightUnit } = useFormatter();
  return (
    <View style={styles.headline}>
      <ValueText variant={variant} value={value} unit={weightUnit} />
      {weeklyRateKg !== null && <WeeklyRateBadge weeklyRateKg={weeklyRateKg} />}
      <Caption style={styles.caption}>{caption}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  caption: { width: '100%' },
});
