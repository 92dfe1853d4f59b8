import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useFormatter } from '../../context/PreferencesContext';
import type { IntakeBucket, IntakeSeries } from '../../domain/intakeSeries';
import type { DateRange } from '../../domain/types';
import { useDateLabels } from '../../hooks/useDateLabels';
import { useOpenJournal } from '../../hooks/useOpenJournal';
import { CalorieChart } from '../charts/CalorieChart';
import type { ChartReadoutProps } from '../charts/ChartReadout';
import { TargetLineLegend } from '../charts/TargetLine';
import { Caption } from '../ui/Caption';
import { Card } from '../ui/Card';
import { LegendLabel } from '../ui/LegendLabel';

interface CaloriesCardProps {
  series: IntakeSeries;
  isTodayExcluded: boolean;
  /** Called with the week or month of a bar, to show its days. */
  onOpenRange(range: DateRange): void;
}

export function CaloriesCard(props: CaloriesCardProps): ReactNode {
  const { series, isTodayExcluded, onOpenRange } = props;
  const { t } = useTranslation();
  const { formatDate, formatKcal, formatNumber } = useFormatter();
  const { getDateLabel } = useDateLabels();
  const openJournal = useOpenJournal();

  function formatBucketRange({ startDate, endDate }: DateRange): string {
    return series.bucketSize === 'month'
      ? formatDate(startDate, 'monthYear')
      : `${formatDate(startDate, 'monthDay')} – ${formatDate(endDate, 'monthDayYear')}`;
  }

  function describeBucket(bucket: IntakeBucket): ChartReadoutProps {
    const { startDate, endDate, kcal, targetKcal, countedDayCount } = bucket;
    const measurement = { value: formatNumber(kcal), unit: 'kcal' };
    const targetLabel =
      targetKcal > 0 ? `${t('journal.target')} ${formatKcal(targetKcal)}` : undefined;
    if (series.bucketSize === 'day') {
      const onPress = (): void => openJournal(startDate);
      const action = { hint: t('statistics.calories.openDay'), onPress };
      return { title: getDateLabel(startDate), subtitle: targetLabel, measurement, action };
    }
    const averageLabel = t('statistics.calories.averageOfDays', { count: countedDayCount });
    return {
      title: formatBucketRange(bucket),
      subtitle: [averageLabel, targetLabel].filter(Boolean).join('\n'),
      measurement,
      action: {
        hint: t('statistics.calories.openPeriod'),
        onPress: () => onOpenRange({ startDate, endDate }),
      },
    };
  }

  return (
    <Card
      title={t(`statistics.calories.titles.${series.bucketSize}`)}
      accessory={
        series.targetSteps.length > 0 && (
          <View aria-hidden style={styles.legend}>
            <TargetLineLegend />
            <LegendLabel label={t('statistics.calories.over')} color="error" />
          </View>
        )
      }
    >
      <CalorieChart key={series.bucketSize} series={series} describeBucket={describeBucket} />
      {isTodayExcluded && <Caption>{t('statistics.todayExcluded')}</Caption>}
    </Card>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', gap: SPACING.md },
});
