import type { LocalDate } from '../../domain/types';

const DATE_STYLES = {
  weekdayShort: { weekday: 'short' },
  weekday: { weekday: 'long' },
  month: { month: 'long' },
  monthYear: { month: 'long', year: 'numeric' },
  monthShortYear: { month: 'short', year: 'numeric' },
  monthDay: { month: 'short', day: 'numeric' },
  monthDayYear: { month: 'short', day: 'numeric', year: 'numeric' },
  weekdayMonthDay: { weekday: 'short', month: 'short', day: 'numeric' },
  weekdayMonthDayYear: { weekday: 'short', month: 'short', day: 'numeric', year: 'numeric' },
  full: { weekday: 'long', month: 'long', day: 'numeric', year: 'numeric' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

export interface DateFormatter {
  formatDate(date: LocalDate, style: DateStyle): string;
}

export function createDateFormatter(localeTag: string): DateFormatter {
  const formats: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};
  return {
    formatDate(date, style) {
      // A date-only string parses as UTC, so formatting in UTC is right in every time zone.
      formats[style] ??= new Intl.DateTimeFormat(localeTag, {
        ...DATE_STYLES[style],
        timeZone: 'UTC',
      });
      return formats[style].format(new Date(date));
    },
  };
}
