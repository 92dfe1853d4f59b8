import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '../../context/PreferencesContext';
import { useToday } from '../../context/TodayContext';
import { countDaysBetween, getDayOfMonth } from '../../domain/dates';
import { projectGoal, type GoalProjection } from '../../domain/goalProjection';
import type { LocalDate } from '../../domain/types';
import { useAppNavigation } from '../../navigation/routes';
import type { WeightOverview } from '../../services/weight/weightReads';
import { SummaryTile } from '../ui/SummaryTile';

/** Up to this distance, a month's name is unambiguous without its year. */
const MAX_YEARLESS_DAYS = 300;

interface GoalTileProps {
  overview: WeightOverview;
}

interface ProjectionLabels {
  value: string;
  unit?: string;
  footnote: string;
}

function getPartOfMonth(date: LocalDate): 'early' | 'middle' | 'late' {
  if (getDayOfMonth(date) <= 10) return 'early';
  return getDayOfMonth(date) <= 20 ? 'middle' : 'late';
}

/** Shows the goal weight and its projected date, and opens the sheet that changes the goal. */
export function GoalTile({ overview }: GoalTileProps): ReactNode {
  const { t } = useTranslation();
  const { settings, formatter } = usePreferences();
  const { navigate } = useAppNavigation();
  const today = useToday();
  const { goalWeightKg } = settings;
  const openGoalSheet = (): void => navigate('GoalWeight');

  /** A projection is too uncertain to name a day. */
  function formatApproximateDate(date: LocalDate): string {
    if (countDaysBetween(today, date) > MAX_YEARLESS_DAYS) {
      return formatter.formatDate(date, 'monthShortYear');
    }
    const month = formatter.formatDate(date, 'month');
    return t(`weight.goal.partsOfMonth.${getPartOfMonth(date)}`, { month });
  }

  function describeProjection(projection: GoalProjection): ProjectionLabels {
    const footnote = t(`weight.goal.footnotes.${projection.status}`);
    switch (projection.status) {
      case 'projected':
        return { value: formatApproximateDate(projection.date), footnote };
      case 'reached':
        return { value: t('weight.goal.reached'), footnote };
      default:
        return {
          value: formatter.formatWeightValue(projection.distanceKg),
          unit: t('weight.goal.distanceUnit', { unit: formatter.weightUnit }),
          footnote,
        };
    }
  }

  if (goalWeightKg === null) {
    return (
      <SummaryTile
        label={t('weight.goal.title')}
        value={t('weight.goal.set')}
        footnote={t('weight.goal.optional')}
        onPress={openGoalSheet}
      />
    );
  }
  return (
    <SummaryTile
      label={t('weight.goal.value', { weight: formatter.formatWeight(goalWeightKg) })}
      {...describeProjection(projectGoal({ ...overview, goalWeightKg, today }))}
      onPress={openGoalSheet}
    />
  );
}
