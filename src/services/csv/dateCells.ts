import { fromDayNumber, toLocalDate } from '../../domain/dates';
import { localDateSchema } from '../../domain/schemas';
import { normalizeSearchText } from '../../domain/searchText';
import type { LocalDate } from '../../domain/types';
import type { DateOrder } from './history';

const SECONDS_PER_DAY = 86_400;
const MAX_DATE_LENGTH = 60;

// The spreadsheet serial number of 1970-01-01.
const EPOCH_SERIAL_NUMBER = 25_569;

// As in POSIX strptime, the years 69 to 99 are in the twentieth century.
const FIRST_SHORT_YEAR_OF_1900S = 69;

/** The first three letters of each month, in English and German. */
const MONTH_PREFIXES = 'jan feb mar|mrz|mae apr may|mai jun jul aug sep oct|okt nov dec|dez'
  .split(' ')
  .map((prefixes) => prefixes.split('|'));

const WEEKDAY_PATTERN = /^(mo|tu|we|th|fr|sa|su|di|mi|do|so)[a-z]*[., ]+/;
const TIME_PATTERN =
  /(?:^|t|,? (?:at |um )?)([01]?\d|2[0-3]):([0-5]\d)(?::([0-5]\d)(?:[.,]\d+)?)? ?(?:([ap])\.?m\.?|uhr)? ?(z|(?:utc|gmt)?(?:[+-]\d\d?(?::?\d\d)?)?)$/;
const UTC_PATTERN = /^(z|utc|gmt|(utc|gmt)?[+-][0:]+)$/;
const SERIAL_NUMBER_PATTERN = /^[2-6]\d{4}([.,]\d+)?$/;
const YEAR_FIRST_PATTERN = /^(\d{4})[-/.](\d\d?|[a-z]+)[-/.](\d\d?)$/;
const COMPACT_PATTERN = /^(\d{4})(\d\d)(\d\d)$/;
const DAY_AND_MONTH_NAME_PATTERN = /^(\d\d?)(?:st|nd|rd|th)?[-/. ]*([a-z]+)[-/., ]*(\d{4}|\d\d)$/;
const MONTH_NAME_AND_DAY_PATTERN = /^([a-z]+)[-/. ]+(\d\d?)(?:st|nd|rd|th)?[-/., ]+(\d{4}|\d\d)$/;
// With hyphens the year needs four digits, because `26-03-01` may also start with the year.
const YEAR_LAST_PATTERN = /^(\d\d?)[-/.] ?(\d\d?)(?:[/.] ?|-(?=\d{4}))(\d{4}|\d\d)$/;

export interface LocalDateTime {
  date: LocalDate;
  /** Null if the cell has no time. */
  secondOfDay: number | null;
}

/** The reading of a date cell under each order, or null where that gives no valid date. */
type DateReadings = Record<DateOrder, LocalDateTime | null>;

function buildDate(year = '', month = '', day = ''): LocalDate | null {
  const monthNumber =
    Number(month) || MONTH_PREFIXES.findIndex((names) => names.includes(month.slice(0, 3))) + 1;
  const century = Number(year) < FIRST_SHORT_YEAR_OF_1900S ? '20' : '19';
  const date = [
    year.padStart(4, century),
    String(monthNumber).padStart(2, '0'),
    day.padStart(2, '0'),
  ].join('-');
  return localDateSchema.safeParse(date).data ?? null;
}

function parseDate(text: string, order: DateOrder): LocalDate | null {
  const yearFirst = YEAR_FIRST_PATTERN.exec(text) ?? COMPACT_PATTERN.exec(text);
  if (yearFirst) return buildDate(yearFirst[1], yearFirst[2], yearFirst[3]);

  const yearLast = YEAR_LAST_PATTERN.exec(text);
  const dayFirst = DAY_AND_MONTH_NAME_PATTERN.exec(text) ?? (order === 'dayFirst' && yearLast);
  if (dayFirst) return buildDate(dayFirst[3], dayFirst[2], dayFirst[1]);

  const monthFirst = MONTH_NAME_AND_DAY_PATTERN.exec(text) ?? yearLast;
  return monthFirst && buildDate(monthFirst[3], monthFirst[1], monthFirst[2]);
}

function splitTime(cell: string): { dateText: string; secondOfDay: number | null; zone: string } {
  const text = normalizeSearchText(cell.slice(0, MAX_DATE_LENGTH).normalize('NFKC'))
    .replace(/\s+/g, ' ')
    .replace(WEEKDAY_PATTERN, '');
  const match = TIME_PATTERN.exec(text);
  if (!match) return { dateText: text, secondOfDay: null, zone: '' };
  const [, hour, minute, second = 0, meridiem, zone = ''] = match;
  const hourOfDay = meridiem ? (Number(hour) % 12) + (meridiem === 'p' ? 12 : 0) : Number(hour);
  const secondOfDay = (hourOfDay * 60 + Number(minute)) * 60 + Number(second);
  return { dateText: text.slice(0, match.index), secondOfDay, zone };
}

function convertFromUtc(utcDate: string, utcSecondOfDay: number): LocalDateTime | null {
  const instant = new Date(Date.parse(utcDate) + utcSecondOfDay * 1000);
  const date = localDateSchema.safeParse(toLocalDate(instant)).data;
  const secondOfDay = (instant.getHours() * 60 + instant.getMinutes()) * 60 + instant.getSeconds();
  return date ? { date, secondOfDay } : null;
}

/** Reads `9:51 AM` or `21:05:30` as the second of the day. Null if `cell` is not a time. */
export function parseTimeCell(cell: string): number | null {
  return splitTime(cell).secondOfDay;
}

/** A time in UTC is converted to the device's zone. With another offset it is local already. */
export function parseDateCell(cell: string): DateReadings {
  const { dateText, secondOfDay, zone } = splitTime(cell);

  function getReading(order: DateOrder): LocalDateTime | null {
    if (SERIAL_NUMBER_PATTERN.test(dateText)) {
      const dayNumber = Number(dateText.replace(',', '.')) - EPOCH_SERIAL_NUMBER;
      const wholeDayNumber = Math.floor(dayNumber);
      const daySeconds = (dayNumber - wholeDayNumber) * SECONDS_PER_DAY;
      return { date: fromDayNumber(wholeDayNumber), secondOfDay: daySeconds || null };
    }
    const date = parseDate(dateText, order);
    if (!date) return null;
    return UTC_PATTERN.test(zone) ? convertFromUtc(date, secondOfDay ?? 0) : { date, secondOfDay };
  }

  const dayFirst = getReading('dayFirst');
  const monthFirst = YEAR_LAST_PATTERN.test(dateText) ? getReading('monthFirst') : dayFirst;
  return { dayFirst, monthFirst };
}
