import { useTranslation } from 'react-i18next';
import { useFormatter } from '../context/PreferencesContext';
import { useToday } from '../context/TodayContext';
import { countDaysBetween, isSameYear } from '../domain/dates';
import type { LocalDate } from '../domain/types';

const RELATIVE_DAY_KEYS = ['common.yesterday', 'common.today', 'common.tomorrow'] as const;

interface DateLabels {
  /** "Yesterday", "Today", "Tomorrow", or null for any other date. */
  getRelativeDayName(date: LocalDate): string | null;
  /** "Sat, Jan 9", with the year if it is not the current one. */
  getCalendarLabel(date: LocalDate): string;
  /** The relative day name if there is one, else the calendar label. */
  getDateLabel(date: LocalDate): string;
}

export function useDateLabels(): DateLabels {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();

  function getRelativeDayName(date: LocalDate): string | null {
    const key = RELATIVE_DAY_KEYS[countDaysBetween(today, date) + 1];
    return key ? t(key) : null;
  }

  function getCalendarLabel(date: LocalDate): string {
    const isCurrentYear = isSameYear(date, today);
    return formatDate(date, isCurrentYear ? 'weekdayMonthDay' : 'weekdayMonthDayYear');
  }

  return {
    getRelativeDayName,
    getCalendarLabel,
    getDateLabel: (date) => getRelativeDayName(date) ?? getCalendarLabel(date),
  };
}
