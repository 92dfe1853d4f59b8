import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/ui/EmptyState';
import { ScreenBody } from '../../components/ui/ScreenBody';
import { TabScreen } from '../../components/ui/TabScreen';
import { AddWeightButton } from '../../components/weight/AddWeightButton';
import { WeightList } from '../../components/weight/WeightList';
import { WeightSummary } from '../../components/weight/WeightSummary';
import { useToday } from '../../context/TodayContext';
import { useTabBarClearance } from '../../hooks/useBottomInset';
import { useWeightOverview } from '../../hooks/useWeightQueries';

export function WeightScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const overview = useWeightOverview();
  const paddingBottom = useTabBarClearance();

  return (
    <TabScreen title={t('weight.title')} action={overview && <AddWeightButton date={today} />}>
      {overview && <WeightList header={<WeightSummary overview={overview} />} />}
      {overview === null && (
        <ScreenBody paddingBottom={paddingBottom}>
          <EmptyState
            icon="scale-outline"
            title={t('weight.emptyTitle')}
            message={t('weight.emptyMessage')}
          >
            <AddWeightButton date={today} />
          </EmptyState>
        </ScreenBody>
      )}
    </TabScreen>
  );
}
