import { arc, pie, type PieArcDatum } from 'd3-shape';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';
import { useAppTheme } from '../../context/AppThemeContext';
import { MACROS, type Macro } from '../../domain/types';

const RADIUS = 46;
const DIAMETER = 2 * RADIUS;
const RING_WIDTH = 14;
const GAP_RADIANS = 0.05;

interface MacroDonutProps {
  /** Null draws an empty ring. */
  percentages: Record<Macro, number> | null;
}

const buildSlicePath = arc<PieArcDatum<Macro>>()
  .innerRadius(RADIUS - RING_WIDTH)
  .outerRadius(RADIUS)
  .cornerRadius(2);

function listSlices(percentages: Record<Macro, number>): PieArcDatum<Macro>[] {
  const layOutSlices = pie<Macro>()
    .value((macro) => percentages[macro])
    .sort(null)
    .padAngle(GAP_RADIANS);
  return layOutSlices(MACROS.filter((macro) => percentages[macro] > 0));
}

/** Hidden from screen readers: the legend beside it states the same percentages. */
export function MacroDonut({ percentages }: MacroDonutProps): ReactNode {
  const { colors } = useAppTheme();
  const viewBox = `${-RADIUS} ${-RADIUS} ${DIAMETER} ${DIAMETER}`;
  return (
    <View aria-hidden>
      <Svg width={DIAMETER} height={DIAMETER} viewBox={viewBox}>
        {percentages ? (
          listSlices(percentages).map((slice) => (
            <Path key={slice.data} d={buildSlicePath(slice) ?? ''} fill={colors[slice.data]} />
          ))
        ) : (
          <Circle
            r={RADIUS - RING_WIDTH / 2}
            fill="none"
            stroke={colors.border}
            strokeWidth={RING_WIDTH}
          />
        )}
      </Svg>
    </View>
  );
}
