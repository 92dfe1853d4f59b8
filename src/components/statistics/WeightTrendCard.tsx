import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../context/PreferencesContext';
import { useDateLabels } from '../../hooks/useDateLabels';
import type { TrendSeries } from '../../services/weight/weightReads';
import { TrendChart } from '../charts/TrendChart';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { LegendLabel } from '../ui/LegendLabel';
import { AddWeightButton } from '../weight/AddWeightButton';
import { WeightHeadline } from '../weight/WeightHeadline';

interface WeightTrendCardProps {
  series: TrendSeries;
  weeklyRateKg: number | null;
}

/** The weight chart, below the change from the first to the last weight of the range. */
export function WeightTrendCard({ series, weeklyRateKg }: WeightTrendCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatWeight, formatWeightChange, formatWeightValue } = useFormatter();
  const { getDateLabel } = useDateLabels();
  const [first, last] = [series.points[0], series.points.at(-1)];

  if (!first || !last) {
    return (
      <Card>
        <EmptyState icon="scale-outline" title={t('weight.noneInRange')}>
          <AddWeightButton date={series.range.endDate} />
        </EmptyState>
      </Card>
    );
  }

  const headline =
    first === last
      ? { value: formatWeightValue(last.weightKg), caption: getDateLabel(last.date) }
      : {
          value: formatWeightChange(first.weightKg, last.weightKg),
          caption: t('statistics.weightChange.span', {
            first: formatWeightValue(first.weightKg),
            last: formatWeight(last.weightKg),
          }),
        };
  return (
    <Card
      title={t('weight.title')}
      accessory={<LegendLabel label={t('weight.trend')} color="weight" />}
    >
      <WeightHeadline variant="value" weeklyRateKg={weeklyRateKg} {...headline} />
      <TrendChart series={series} />
    </Card>
  );
}
