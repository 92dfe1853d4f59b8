import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useFormatter } from '../../context/PreferencesContext';
import type { LocalDate } from '../../domain/types';
import { useDateLabels } from '../../hooks/useDateLabels';
import type { PeriodWeightChange } from '../../services/statistics/statisticsReport';
import { Caption } from '../ui/Caption';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { ListRow } from '../ui/ListRow';

interface WeightChangesCardProps {
  changes: readonly PeriodWeightChange[];
  /** The last date of every period. */
  endDate: LocalDate;
}

function PeriodChangeRow({ period, weights }: PeriodWeightChange): ReactNode {
  const { t } = useTranslation();
  const { formatWeight, formatWeightChange, weightUnit } = useFormatter();
  const title = t(`statistics.periods.${period}`);
  if (!weights) return <ListRow title={title} detail={t('statistics.weightChange.tooFew')} />;

  const { first, last } = weights;
  return (
    <ListRow
      title={title}
      detail={t('statistics.weightChange.from', { weight: formatWeight(first.weightKg) })}
      measurement={{ value: formatWeightChange(first.weightKg, last.weightKg), unit: weightUnit }}
    />
  );
}

export function WeightChangesCard({ changes, endDate }: WeightChangesCardProps): ReactNode {
  const { t } = useTranslation();
  const date = useDateLabels().getCalendarLabel(endDate);
  if (changes.every(({ weights }) => weights === null)) return null;

  return (
    <Card
      title={t('statistics.weightChange.title')}
      accessory={<Caption>{t('statistics.weightChange.until', { date })}</Caption>}
      style={styles.card}
    >
      {changes.map((change, index) => (
        <Fragment key={change.period}>
          {index > 0 && <Divider />}
          <PeriodChangeRow {...change} />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: SPACING.xs },
});
