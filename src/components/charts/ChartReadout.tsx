import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../constants/layout';
import { useAppTheme } from '../../context/AppThemeContext';
import { ListRow } from '../ui/ListRow';

export interface ChartReadoutProps {
  title: string;
  subtitle?: string;
  measurement: { value: string; unit: string };
  action?: { hint: string; onPress(): void };
}

/** Shows the value that is selected in a chart. */
export function ChartReadout({ action, ...rowProps }: ChartReadoutProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.readout, { backgroundColor: colors.fill }]}>
      <ListRow
        {...rowProps}
        trailingIcon={action && 'chevron-forward'}
        accessibilityHint={action?.hint}
        onPress={action?.onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { borderRadius: RADII.button, paddingHorizontal: SPACING.md },
});
