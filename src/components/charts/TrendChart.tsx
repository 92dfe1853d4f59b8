import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle } from 'react-native-svg';
import { extent } from 'simple-statistics';
import { useAppTheme } from '../../context/AppThemeContext';
import { useFormatter } from '../../context/PreferencesContext';
import type { DateRange } from '../../domain/types';
import { convertFromMetric } from '../../domain/units';
import type { TrendPoint } from '../../domain/weightTrend';
import { useDateLabels } from '../../hooks/useDateLabels';
import type { TrendSeries } from '../../services/weight/weightReads';
import type { ChartScales, ValueDomain } from './chartScales';
import { TimeChart } from './TimeChart';
import { TrendPaths, type TrendCoordinates } from './TrendPaths';

/** In the display unit. A shorter axis would make scale noise look like a large change. */
const MIN_AXIS_SPAN = 2;

type TrendItem = TrendPoint & DateRange;

interface TrendChartProps {
  /** It must have a point. */
  series: TrendSeries;
}

function getValueDomain(values: number[]): ValueDomain {
  const [min, max] = extent(values);
  const padding = Math.max(0, MIN_AXIS_SPAN - (max - min)) / 2;
  return [min - padding, max + padding];
}

/** The weight chart: each weight as a dot, under the trend line. */
export function TrendChart({ series: { range, points } }: TrendChartProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatWeight, formatWeightValue, weightUnit } = useFormatter();
  const { getDateLabel } = useDateLabels();
  const items = points.map((point) => ({ ...point, startDate: point.date, endDate: point.date }));
  const weightsKg = points.map(({ weightKg }) => weightKg);
  const trendsKg = points.map(({ trendKg }) => trendKg);
  const [minKg, maxKg] = extent(weightsKg);
  const summary = {
    name: t('weight.chartName'),
    minText: formatWeight(minKg),
    maxText: formatWeight(maxKg),
  };
  const toAxisValue = (weightKg: number): number => convertFromMetric(weightKg, weightUnit);

  function getCoordinates(item: TrendItem, scales: ChartScales): TrendCoordinates {
    return {
      x: scales.getExtent(item).center,
      weightY: scales.getY(toAxisValue(item.weightKg)),
      trendY: scales.getY(toAxisValue(item.trendKg)),
    };
  }

  function renderMarker(item: TrendItem, scales: ChartScales): ReactNode {
    const { x, weightY } = getCoordinates(item, scales);
    return (
      <Circle
        cx={x}
        cy={weightY}
        r={5}
        fill={colors.text}
        stroke={colors.surface}
        strokeWidth={2}
      />
    );
  }

  return (
    <TimeChart
      summary={summary}
      range={range}
      valueDomain={getValueDomain([...weightsKg, ...trendsKg].map(toAxisValue))}
      items={items}
      describeItem={({ date, weightKg, trendKg }) => ({
        title: getDateLabel(date),
        subtitle: t('weight.trendValue', { weight: formatWeight(trendKg) }),
        measurement: { value: formatWeightValue(weightKg), unit: weightUnit },
      })}
      renderSeries={(scales) => (
        <TrendPaths coordinates={items.map((item) => getCoordinates(item, scales))} />
      )}
      renderMarker={renderMarker}
    />
  );
}
