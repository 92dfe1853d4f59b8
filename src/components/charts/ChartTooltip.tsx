import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../constants/layout';
import { useAppTheme } from '../../context/AppThemeContext';
import { AxisLabel } from './ChartAxes';

const TOOLTIP_WIDTH = 56;

interface ChartTooltipProps {
  text: string;
  centerX: number;
  plotWidth: number;
}

/** Repeats the selected value above the plot, because a finger can cover the readout below it. */
export function ChartTooltip({ text, centerX, plotWidth }: ChartTooltipProps): ReactNode {
  const { colors } = useAppTheme();
  const left = Math.max(0, Math.min(centerX - TOOLTIP_WIDTH / 2, plotWidth - TOOLTIP_WIDTH));
  return (
    <View aria-hidden style={[styles.tooltip, { left, backgroundColor: colors.text }]}>
      <AxisLabel color="inverseText" weight="semibold" align="center">
        {text}
      </AxisLabel>
    </View>
  );
}

const styles = StyleSheet.create({
  tooltip: {
    position: 'absolute',
    top: -SPACING.sm,
    width: TOOLTIP_WIDTH,
    paddingVertical: 1,
    borderRadius: RADII.pill,
  },
});
