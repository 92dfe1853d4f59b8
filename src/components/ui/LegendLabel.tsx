import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { RADII, SPACING } from '../../constants/layout';
import { useAppTheme } from '../../context/AppThemeContext';
import { Caption } from './Caption';

interface LegendLabelProps {
  label: string;
  color: ColorName;
}

export function LegendLabel({ label, color }: LegendLabelProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View style={styles.legend}>
      <View style={[styles.dot, { backgroundColor: colors[color] }]} />
      <Caption>{label}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  dot: { width: 8, height: 8, borderRadius: RADII.pill },
});
