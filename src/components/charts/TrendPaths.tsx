import { area, curveMonotoneX, line } from 'd3-shape';
import { useId, type ReactNode } from 'react';
import { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { useAppTheme } from '../../context/AppThemeContext';
import { PLOT_HEIGHT, PLOT_INSET } from './chartScales';

const PATH_FRACTION_DIGITS = 2;

export interface TrendCoordinates {
  x: number;
  weightY: number;
  trendY: number;
}

interface TrendPathsProps {
  coordinates: TrendCoordinates[];
}

const buildLinePath = line<TrendCoordinates>()
  .x(({ x }) => x)
  .y(({ trendY }) => trendY)
  .curve(curveMonotoneX)
  .digits(PATH_FRACTION_DIGITS);

const buildAreaPath = area<TrendCoordinates>()
  .x(({ x }) => x)
  .y0(PLOT_HEIGHT - PLOT_INSET)
  .y1(({ trendY }) => trendY)
  .curve(curveMonotoneX)
  .digits(PATH_FRACTION_DIGITS);

/** A very short segment with round caps draws as a dot, so one path holds every weight. */
function buildDotsPath(coordinates: TrendCoordinates[]): string {
  const roundPosition = (position: number): string => position.toFixed(PATH_FRACTION_DIGITS);
  return coordinates
    .map(({ x, weightY }) => `M${roundPosition(x)},${roundPosition(weightY)}h0.1`)
    .join('');
}

function getDotDiameter(dotCount: number): number {
  if (dotCount <= 15) return 7;
  return dotCount <= 120 ? 4 : 2.5;
}

/** Draws the weights as dots under the trend line, in three paths for any number of weights. */
export function TrendPaths({ coordinates }: TrendPathsProps): ReactNode {
  const { colors } = useAppTheme();
  const gradientId = useId();
  const last = coordinates.at(-1);
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.weight} stopOpacity={0.26} />
          <Stop offset={1} stopColor={colors.weight} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={buildAreaPath(coordinates) ?? ''} fill={`url(#${gradientId})`} />
      <Path
        d={buildDotsPath(coordinates)}
        fill="none"
        stroke={colors.secondaryText}
        strokeOpacity={0.75}
        strokeWidth={getDotDiameter(coordinates.length)}
        strokeLinecap="round"
      />
      <Path
        d={buildLinePath(coordinates) ?? ''}
        fill="none"
        stroke={colors.weight}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {last && <Circle cx={last.x} cy={last.trendY} r={4} fill={colors.weight} />}
    </>
  );
}
