import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useFormatter } from '../../context/PreferencesContext';
import type { IntakeSummary } from '../../domain/intakeStatistics';
import { useAppNavigation } from '../../navigation/routes';
import { Caption } from '../ui/Caption';
import { Columns } from '../ui/Columns';
import { LinearProgress } from '../ui/LinearProgress';
import { SummaryTile } from '../ui/SummaryTile';

interface IntakeTilesProps {
  summary: IntakeSummary;
}

/** The average intake and the days within target. */
export function IntakeTiles({ summary }: IntakeTilesProps): ReactNode {
  const { dailyAverage, countedDayCount, withinTargetDayCount, withoutTargetDayCount } = summary;
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { navigate } = useAppNavigation();
  const dayCountValues = { count: countedDayCount, dayCount: formatNumber(countedDayCount) };
  const targetLabel = t('statistics.withinTarget');

  return (
    <Columns minColumnWidth={136}>
      <SummaryTile
        label={t('statistics.averageIntake')}
        value={formatNumber(dailyAverage.kcal)}
        unit="kcal"
        footnote={t('statistics.overLoggedDays', dayCountValues)}
      />
      {withoutTargetDayCount === countedDayCount ? (
        <SummaryTile
          label={targetLabel}
          value={t('journal.setTarget')}
          footnote={t('statistics.noTarget')}
          onPress={() => navigate('Targets')}
        />
      ) : (
        <SummaryTile
          label={targetLabel}
          value={formatNumber(withinTargetDayCount)}
          unit={t('statistics.ofDays', dayCountValues)}
        >
          <View aria-hidden style={styles.progress}>
            <LinearProgress
              label={targetLabel}
              fraction={withinTargetDayCount / countedDayCount}
              color="success"
            />
          </View>
          {withoutTargetDayCount > 0 && (
            <Caption>
              {t('statistics.withoutTarget', { dayCount: formatNumber(withoutTargetDayCount) })}
            </Caption>
          )}
        </SummaryTile>
      )}
    </Columns>
  );
}

const styles = StyleSheet.create({
  progress: { paddingVertical: SPACING.xs },
});
