import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useFormatter } from '../../context/PreferencesContext';
import type { ExpenditureEstimate } from '../../domain/expenditure';
import {
  COVERAGE_MEASURES,
  REQUIRED_COVERAGE,
  type DataCoverage,
} from '../../domain/expenditureWindow';
import { useExpenditureLabels } from '../../hooks/useExpenditureLabels';
import { useAppNavigation } from '../../navigation/routes';
import type { ExpenditureReport } from '../../services/journal/expenditureReport';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Caption } from '../ui/Caption';
import { Divider } from '../ui/Divider';
import { LinearProgress } from '../ui/LinearProgress';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { ValueText } from '../ui/ValueText';

interface EstimateDetailsProps {
  estimate: ExpenditureEstimate;
}

interface CoverageDetailsProps {
  coverage: DataCoverage;
}

interface ExpenditureSheetProps {
  report: ExpenditureReport;
}

const DIRECTION_ICONS = {
  weightLoss: 'trending-down',
  weightGain: 'trending-up',
  weightSteady: 'remove',
} as const;

function getWeightDirection(estimate: ExpenditureEstimate): keyof typeof DIRECTION_ICONS {
  if (estimate.kcalPerDay === estimate.meanIntakeKcal) return 'weightSteady';
  return estimate.weeklyChangeKg < 0 ? 'weightLoss' : 'weightGain';
}

function EstimateDetails({ estimate }: EstimateDetailsProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatKcal } = useFormatter();
  const { getRangeLabel, getWeeklyRateLabel, getKcalDifferenceLabel } = useExpenditureLabels();
  const { kcalPerDay, meanIntakeKcal, dayCount, loggedDayCount, weighInCount } = estimate;
  const direction = getWeightDirection(estimate);
  return (
    <>
      <View accessible>
        <ValueText
          variant="display"
          value={formatNumber(kcalPerDay)}
          unit={t('expenditure.kcalPerDay')}
        />
        <AppText color="secondaryText">{getRangeLabel(estimate)}</AppText>
      </View>
      <View>
        <ListRow
          icon="restaurant-outline"
          title={t('expenditure.intake')}
          detail={formatKcal(meanIntakeKcal)}
        />
        <Divider />
        <ListRow
          icon={DIRECTION_ICONS[direction]}
          title={t(`expenditure.${direction}`, {
            rate: getWeeklyRateLabel(estimate.weeklyChangeKg),
          })}
          detail={getKcalDifferenceLabel(meanIntakeKcal, kcalPerDay)}
        />
      </View>
      <Notice message={t('expenditure.basis', { dayCount, loggedDayCount, weighInCount })} />
    </>
  );
}

function CoverageDetails({ coverage }: CoverageDetailsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Notice message={t('expenditure.requirements')} />
      {COVERAGE_MEASURES.map((measure) => {
        const label = t(`expenditure.coverage.${measure}`);
        const [current, required] = [coverage[measure], REQUIRED_COVERAGE[measure]];
        return (
          <View key={measure} style={styles.measure}>
            <View accessible style={styles.measureLabels}>
              <AppText weight="medium">{label}</AppText>
              <Caption>{t('expenditure.coverageCount', { current, required })}</Caption>
            </View>
            <LinearProgress
              label={label}
              fraction={current / required}
              color={current < required ? 'text' : 'success'}
            />
          </View>
        );
      })}
    </>
  );
}

export function ExpenditureSheet({ report }: ExpenditureSheetProps): ReactNode {
  const { t } = useTranslation();
  const { goBack } = useAppNavigation();
  const { getMethodText } = useExpenditureLabels();
  return (
    <Sheet title={t('expenditure.title')}>
      {report.status === 'estimated' && <EstimateDetails estimate={report.estimate} />}
      {report.status === 'insufficientData' && <CoverageDetails coverage={report.coverage} />}
      {report.status === 'implausible' && (
        <Notice tone="warning" message={t('expenditure.implausibleMessage')} />
      )}
      <AppText>{getMethodText()}</AppText>
      <Caption>{t('expenditure.exclusions')}</Caption>
      <Button label={t('common.done')} variant="secondary" onPress={goBack} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  measure: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  measureLabels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
