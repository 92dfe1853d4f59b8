import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../../constants/layout';
import { useFormatter } from '../../context/PreferencesContext';
import { useToday } from '../../context/TodayContext';
import {
  getWeightChartRange,
  selectInitialPeriod,
  type TrailingPeriod,
} from '../../domain/trailingPeriods';
import { useDateLabels } from '../../hooks/useDateLabels';
import { useTrendSeries } from '../../hooks/useWeightQueries';
import type { WeightOverview } from '../../services/weight/weightReads';
import { CHART_HEIGHT } from '../charts/ChartAxes';
import { TrendChart } from '../charts/TrendChart';
import { Caption } from '../ui/Caption';
import { Card } from '../ui/Card';
import { SegmentedControl } from '../ui/SegmentedControl';
import { WeightHeadline } from './WeightHeadline';

const CHART_PERIODS: TrailingPeriod[] = [30, 90, 365, 'all'];

interface WeightOverviewCardProps {
  overview: WeightOverview;
}

/** The latest weight, its trend and the weekly rate, above the chart and its ranges. */
export function WeightOverviewCard({ overview }: WeightOverviewCardProps): ReactNode {
  const { firstDate, latestPoint, weeklyRateKg } = overview;
  const { t } = useTranslation();
  const { formatWeight, formatWeightValue } = useFormatter();
  const { getDateLabel } = useDateLabels();
  const today = useToday();
  const [selectedPeriod, setSelectedPeriod] = useState<TrailingPeriod | null>(null);
  const history = { startDate: firstDate, endDate: latestPoint.date };
  const period = selectedPeriod ?? selectInitialPeriod(history, today);
  const series = useTrendSeries(getWeightChartRange(period, history, today));
  const trendLabel = t('weight.trendValue', { weight: formatWeight(latestPoint.trendKg) });

  return (
    <Card style={styles.card}>
      <WeightHeadline
        variant="display"
        value={formatWeightValue(latestPoint.weightKg)}
        caption={`${getDateLabel(latestPoint.date)} · ${trendLabel}`}
        weeklyRateKg={weeklyRateKg}
      />
      {series && series.points.length > 0 ? (
        <TrendChart series={series} />
      ) : (
        <View style={styles.placeholder}>
          {series && <Caption align="center">{t('weight.noneInRange')}</Caption>}
        </View>
      )}
      <SegmentedControl
        label={t('statistics.range')}
        choices={CHART_PERIODS.map((value) => ({ value, label: t(`statistics.periods.${value}`) }))}
        selectedValue={period}
        onSelect={setSelectedPeriod}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.largeCard },
  placeholder: { height: CHART_HEIGHT, justifyContent: 'center' },
});
