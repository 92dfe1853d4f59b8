import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Path, Svg } from 'react-native-svg';
import { useAppTheme } from '../../context/AppThemeContext';
import { useFormatter } from '../../context/PreferencesContext';
import type { DateRange } from '../../domain/types';
import { TimeAxis, ValueAxis } from './ChartAxes';
import { ChartReadout, type ChartReadoutProps } from './ChartReadout';
import {
  createChartScales,
  PLOT_HEIGHT,
  PLOT_INSET,
  type ChartScales,
  type ValueDomain,
} from './chartScales';
import { ChartTooltip } from './ChartTooltip';
import { useChartSelection } from './useChartSelection';

const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface TimeChartProps<Item> {
  /** Describes the whole chart to screen readers. */
  summary: { name: string; minText: string; maxText: string };
  range: DateRange;
  valueDomain: ValueDomain;
  /** The values that can be selected, oldest first. It must not be empty. */
  items: readonly Item[];
  describeItem(item: Item): ChartReadoutProps;
  /** Returns SVG elements. A change of the selection does not call it again. */
  renderSeries(scales: ChartScales): ReactNode;
  /** Returns SVG elements that mark the selected item. */
  renderMarker?(item: Item, scales: ChartScales): ReactNode;
}

function toSpokenText({ title, subtitle, measurement }: ChartReadoutProps): string {
  return [title, `${measurement.value} ${measurement.unit}`, subtitle].filter(Boolean).join(', ');
}

/** The axes, grid and selection that the calorie and weight charts share. */
export function TimeChart<Item extends DateRange>(props: TimeChartProps<Item>): ReactNode {
  const { summary, range, valueDomain, items, describeItem, renderSeries, renderMarker } = props;
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatDate } = useFormatter();
  const [width, setWidth] = useState(0);
  const scales = useMemo(
    () => createChartScales(range, valueDomain, width),
    [range, valueDomain, width],
  );
  const series = useMemo(() => width > 0 && renderSeries(scales), [renderSeries, scales, width]);
  const { selectedIndex, gesture, stepSelection } = useChartSelection(items, scales);
  const selectedItem = items[selectedIndex];
  const readout = selectedItem && describeItem(selectedItem);
  const selectedX = selectedItem ? scales.getExtent(selectedItem).center : 0;
  const gridPath = scales.valueTicks.map((tick) => `M0,${scales.getY(tick)}h${width}`).join('');

  return (
    <>
      <View
        accessible
        // On iOS, role="slider" does not set the trait that enables the step actions.
        accessibilityRole="adjustable"
        aria-label={t('statistics.chartSummary', {
          ...summary,
          startDate: formatDate(range.startDate, 'monthDayYear'),
          endDate: formatDate(range.endDate, 'monthDayYear'),
        })}
        aria-valuemin={0}
        aria-valuemax={items.length}
        aria-valuenow={selectedIndex + 1}
        aria-valuetext={readout ? toSpokenText(readout) : t('statistics.noSelection')}
        accessibilityActions={STEP_ACTIONS}
        onAccessibilityAction={stepSelection}
        style={styles.chart}
      >
        <ValueAxis scales={scales} />
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View style={styles.plot} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
            <View style={styles.drawing}>
              <Svg width="100%" height={PLOT_HEIGHT}>
                <Path d={gridPath} stroke={colors.border} strokeWidth={StyleSheet.hairlineWidth} />
                {selectedItem && (
                  <Path
                    d={`M${selectedX},0V${PLOT_HEIGHT - PLOT_INSET}`}
                    stroke={colors.secondaryText}
                  />
                )}
                {series}
                {selectedItem && renderMarker?.(selectedItem, scales)}
              </Svg>
            </View>
            <TimeAxis range={range} />
            {readout && (
              <ChartTooltip
                text={readout.measurement.value}
                centerX={selectedX}
                plotWidth={width}
              />
            )}
          </View>
        </GestureDetector>
      </View>
      {readout && <ChartReadout {...readout} />}
    </>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  plot: { flex: 1 },
  // react-native-svg would hit-test each touch against paths with thousands of segments.
  drawing: { pointerEvents: 'none' },
});
