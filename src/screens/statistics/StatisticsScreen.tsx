import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CustomRangeFields } from '../../components/statistics/CustomRangeFields';
import { StatisticsCards } from '../../components/statistics/StatisticsCards';
import { ScreenBody } from '../../components/ui/ScreenBody';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { TabScreen } from '../../components/ui/TabScreen';
import { useTabBarClearance } from '../../hooks/useBottomInset';
import { RANGE_OPTIONS, useStatisticsRange } from '../../hooks/useStatisticsRange';
import { useStatisticsReport } from '../../hooks/useStatisticsReport';

export function StatisticsScreen(): ReactNode {
  const { t } = useTranslation();
  const paddingBottom = useTabBarClearance();
  const { option, range, selectOption, setCustomRange } = useStatisticsRange();
  const report = useStatisticsReport(range);
  const choices = RANGE_OPTIONS.map((value) => ({
    value,
    label: t(`statistics.periods.${value}`),
  }));

  return (
    <TabScreen title={t('statistics.title')}>
      <ScreenBody paddingBottom={paddingBottom}>
        <SegmentedControl
          label={t('statistics.range')}
          choices={choices}
          selectedValue={option}
          onSelect={selectOption}
        />
        {option === 'custom' && <CustomRangeFields range={range} onChange={setCustomRange} />}
        {report && <StatisticsCards report={report} onOpenRange={setCustomRange} />}
      </ScreenBody>
    </TabScreen>
  );
}
