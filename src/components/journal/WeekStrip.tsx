import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../constants/layout';
import { FIXED_TEXT_MAX_SCALE } from '../../constants/typography';
import { useAppTheme } from '../../context/AppThemeContext';
import { useJournalDate } from '../../context/JournalDateContext';
import { useFormatter } from '../../context/PreferencesContext';
import { useToday } from '../../context/TodayContext';
import { DAYS_PER_WEEK, getDayOfMonth, getWeekRange, listDates } from '../../domain/dates';
import { getTargetKcal, isOverTarget } from '../../domain/targets';
import type { LocalDate, TargetSet } from '../../domain/types';
import { useDailyTotals } from '../../hooks/useJournalQueries';
import { Button } from '../ui/Button';
import { Caption } from '../ui/Caption';
import { ProgressRing } from '../ui/ProgressRing';
import { Touchable } from '../ui/Touchable';
import { DaySwipe } from './DaySwipe';

interface WeekDayProps {
  date: LocalDate;
  /** Undefined if nothing is logged. */
  eatenKcal: number | undefined;
  targetKcal: number;
}

interface WeekStripProps {
  targetSets: readonly TargetSet[];
}

function getRingFraction({ eatenKcal, targetKcal }: WeekDayProps): number | null {
  if (eatenKcal === undefined) return null;
  return targetKcal > 0 ? eatenKcal / targetKcal : 1;
}

function WeekDay(props: WeekDayProps): ReactNode {
  const { date, eatenKcal, targetKcal } = props;
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatDate, formatNumber } = useFormatter();
  const { date: selectedDate, showDate } = useJournalDate();
  const isSelected = date === selectedDate;
  const isToday = date === useToday();
  const loggedStatus = targetKcal > 0 ? 'loggedWithTarget' : 'logged';
  const status = t(`journal.dayStatus.${eatenKcal === undefined ? 'empty' : loggedStatus}`, {
    eaten: formatNumber(eatenKcal ?? 0),
    target: formatNumber(targetKcal),
  });
  const labelParts = [isToday && t('common.today'), formatDate(date, 'full'), status];

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={labelParts.filter(Boolean).join(', ')}
      hasSelectionHaptic
      onPress={() => showDate(date)}
      style={[styles.day, isSelected && { backgroundColor: colors.surface }]}
    >
      <Caption
        color={isSelected || isToday ? 'text' : 'secondaryText'}
        weight={isToday ? 'bold' : 'medium'}
        maxFontSizeMultiplier={FIXED_TEXT_MAX_SCALE}
      >
        {formatDate(date, 'weekdayShort')}
      </Caption>
      <ProgressRing
        diameter={36}
        strokeWidth={3}
        fraction={getRingFraction(props)}
        color={isOverTarget(targetKcal, eatenKcal ?? 0) ? 'error' : 'text'}
      >
        <Caption color="text" weight="semibold" maxFontSizeMultiplier={FIXED_TEXT_MAX_SCALE}>
          {getDayOfMonth(date)}
        </Caption>
      </ProgressRing>
      <View
        collapsable={false}
        style={[styles.todayDot, isToday && { backgroundColor: colors.text }]}
      />
    </Touchable>
  );
}

export function WeekStrip({ targetSets }: WeekStripProps): ReactNode {
  const { t } = useTranslation();
  const { date: selectedDate, showDate } = useJournalDate();
  const today = useToday();
  const week = getWeekRange(selectedDate);
  const totals = useDailyTotals(week);

  return (
    <DaySwipe dayCount={DAYS_PER_WEEK}>
      <View role="radiogroup" aria-label={t('common.date')} style={styles.week}>
        {listDates(week).map((date) => (
          <WeekDay
            key={date}
            date={date}
            eatenKcal={totals?.find((total) => total.date === date)?.kcal}
            targetKcal={getTargetKcal(targetSets, date)}
          />
        ))}
      </View>
      {selectedDate !== today && (
        <Button
          label={t('journal.backToToday')}
          icon="today-outline"
          variant="secondary"
          size="compact"
          hasSelectionHaptic
          onPress={() => showDate(today)}
        />
      )}
    </DaySwipe>
  );
}

const styles = StyleSheet.create({
  // Reaches into the screen margin, so each day is 44 points wide on a 320-point screen.
  week: { flexDirection: 'row', marginHorizontal: -10 },
  day: {
    flex: 1,
    alignItems: 'center',
    gap: 3,
    paddingTop: 6,
    paddingBottom: SPACING.xs,
    borderRadius: RADII.button,
  },
  todayDot: { width: 4, height: 4, borderRadius: RADII.pill },
});
