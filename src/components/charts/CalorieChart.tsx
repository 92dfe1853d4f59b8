import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Path } from 'react-native-svg';
import { extent } from 'simple-statistics';
import type { ColorName } from '../../constants/colors';
import { useAppTheme } from '../../context/AppThemeContext';
import { useFormatter } from '../../context/PreferencesContext';
import { useToday } from '../../context/TodayContext';
import { groupByKey } from '../../domain/collections';
import type { IntakeBucket, IntakeSeries } from '../../domain/intakeSeries';
import { isOverTarget } from '../../domain/targets';
import { buildBarsPath, buildTargetPath } from './caloriePaths';
import type { ChartReadoutProps } from './ChartReadout';
import type { ChartScales } from './chartScales';
import { TargetLine } from './TargetLine';
import { TimeChart } from './TimeChart';

const MIN_AXIS_KCAL = 100;

interface CalorieChartProps {
  /** It must have a bucket. */
  series: IntakeSeries;
  describeBucket(bucket: IntakeBucket): ChartReadoutProps;
}

export function CalorieChart({ series, describeBucket }: CalorieChartProps): ReactNode {
  const { range, buckets, targetSteps } = series;
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatKcal } = useFormatter();
  const today = useToday();
  const [minKcal, maxKcal] = extent(buckets.map(({ kcal }) => kcal));
  const targetsKcal = targetSteps.map(({ targetKcal }) => targetKcal);

  function getBarColor({ startDate, kcal, targetKcal }: IntakeBucket): ColorName {
    if (isOverTarget(targetKcal, kcal)) return 'error';
    return startDate === today ? 'secondaryText' : 'text';
  }

  function renderSeries(scales: ChartScales): ReactNode {
    return (
      <>
        {[...groupByKey(buckets, getBarColor)].map(([color, group]) => (
          <Path key={color} d={buildBarsPath(group, scales)} fill={colors[color]} />
        ))}
        <TargetLine path={buildTargetPath(targetSteps, scales)} />
      </>
    );
  }

  return (
    <TimeChart
      summary={{
        name: t('statistics.calories.chartName'),
        minText: formatKcal(minKcal),
        maxText: formatKcal(maxKcal),
      }}
      range={range}
      valueDomain={[0, Math.max(MIN_AXIS_KCAL, maxKcal, ...targetsKcal)]}
      items={buckets}
      describeItem={describeBucket}
      renderSeries={renderSeries}
    />
  );
}
