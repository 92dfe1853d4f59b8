import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DateRange } from '../../domain/types';
import { useOpenJournal } from '../../hooks/useOpenJournal';
import type { StatisticsReport } from '../../services/statistics/statisticsReport';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Notice } from '../ui/Notice';
import { CaloriesCard } from './CaloriesCard';
import { IntakeTiles } from './IntakeTiles';
import { MacroSplitCard } from './MacroSplitCard';
import { TopFoodsCard } from './TopFoodsCard';
import { WeightChangesCard } from './WeightChangesCard';
import { WeightTrendCard } from './WeightTrendCard';

interface StatisticsCardsProps {
  report: StatisticsReport;
  onOpenRange(range: DateRange): void;
}

export function StatisticsCards({ report, onOpenRange }: StatisticsCardsProps): ReactNode {
  const { intakeSummary, intakeSeries, trendSeries } = report;
  const { t } = useTranslation();
  const openJournal = useOpenJournal();
  const { endDate } = intakeSeries.range;
  const hasEntries = intakeSeries.buckets.length > 0;
  const hasWeights = trendSeries.points.length > 0;

  if (!hasEntries && !hasWeights) {
    return (
      <EmptyState
        icon="stats-chart-outline"
        title={t('statistics.emptyTitle')}
        message={t('statistics.emptyMessage')}
      >
        <Button
          label={t('statistics.openJournal')}
          size="compact"
          onPress={() => openJournal(endDate)}
        />
      </EmptyState>
    );
  }

  return (
    <>
      {hasEntries ? (
        <>
          <IntakeTiles summary={intakeSummary} />
          <CaloriesCard
            series={intakeSeries}
            isTodayExcluded={intakeSummary.isTodayExcluded}
            onOpenRange={onOpenRange}
          />
          <MacroSplitCard dailyAverage={intakeSummary.dailyAverage} />
          <TopFoodsCard topFoods={report.topFoods} />
        </>
      ) : (
        <Notice message={t('statistics.emptyTitle')} />
      )}
      <WeightTrendCard series={trendSeries} weeklyRateKg={report.weeklyRateKg} />
      {hasWeights && <WeightChangesCard changes={report.weightChanges} endDate={endDate} />}
    </>
  );
}
