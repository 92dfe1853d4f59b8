import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { lightFormat } from 'date-fns/lightFormat';
import type { DateRange, LocalDate } from './types';

export const DAYS_PER_WEEK = 7;

/** The dates that can be picked and stored. */
export const SUPPORTED_DATE_RANGE: DateRange = { startDate: '1900-01-01', endDate: '2199-12-31' };

const MILLISECONDS_PER_DAY = 86_400_000;

// 1970-01-01 was a Thursday.
const EPOCH_WEEKDAY_INDEX = 3;

/** Returns the calendar date of `instant` in the device's time zone. */
export function toLocalDate(instant: Date): LocalDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Returns local noon of `date`. Noon exists on every day; daylight saving can skip midnight. */
export function toLocalNoon(date: LocalDate): Date {
  return new Date(`${date}T12:00:00`);
}

/** Returns the days since 1970-01-01. A date-only string parses as UTC, where days are equal. */
export function toDayNumber(date: LocalDate): number {
  return Date.parse(date) / MILLISECONDS_PER_DAY;
}

export function fromDayNumber(dayNumber: number): LocalDate {
  return new Date(dayNumber * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

/** Negative if `endDate` is before `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return toDayNumber(endDate) - toDayNumber(startDate);
}

export function getEarlierDate(date: LocalDate, otherDate: LocalDate): LocalDate {
  return date < otherDate ? date : otherDate;
}

export function getLaterDate(date: LocalDate, otherDate: LocalDate): LocalDate {
  return date > otherDate ? date : otherDate;
}

export function getYear(date: LocalDate): number {
  return Number(date.slice(0, 4));
}

export function isSameYear(firstDate: LocalDate, secondDate: LocalDate): boolean {
  return getYear(firstDate) === getYear(secondDate);
}

export function getDayOfMonth(date: LocalDate): number {
  return Number(date.slice(8));
}

/** Monday is 0 and Sunday is 6. */
export function getWeekdayIndex(date: LocalDate): number {
  const remainder = (toDayNumber(date) + EPOCH_WEEKDAY_INDEX) % DAYS_PER_WEEK;
  return (remainder + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}

/** Returns Monday to Sunday of the week that contains `date`. */
export function getWeekRange(date: LocalDate): DateRange {
  const startDate = addDays(date, -getWeekdayIndex(date));
  return { startDate, endDate: addDays(startDate, DAYS_PER_WEEK - 1) };
}

export function getMonthRange(date: LocalDate): DateRange {
  const yearAndMonth = date.slice(0, 7);
  return {
    startDate: `${yearAndMonth}-01`,
    endDate: `${yearAndMonth}-${getDaysInMonth(toLocalNoon(date))}`,
  };
}

export function isSameMonth(date: LocalDate, otherDate: LocalDate): boolean {
  return date.slice(0, 7) === otherDate.slice(0, 7);
}

/** Returns every supported date up to `endDate`. */
export function getRangeUntil(endDate: LocalDate): DateRange {
  return { startDate: SUPPORTED_DATE_RANGE.startDate, endDate };
}

/** Returns the `dayCount` days that end on `endDate`. */
export function getTrailingRange(endDate: LocalDate, dayCount: number): DateRange {
  return { startDate: addDays(endDate, 1 - dayCount), endDate };
}

export function countDaysInRange({ startDate, endDate }: DateRange): number {
  return countDaysBetween(startDate, endDate) + 1;
}

export function listDates(range: DateRange): LocalDate[] {
  const dayCount = countDaysInRange(range);
  return Array.from({ length: dayCount }, (_, index) => addDays(range.startDate, index));
}

/** Sets `bound` to `date`. If that would reverse the range, the result is that single day. */
export function moveRangeBound(
  range: DateRange,
  bound: keyof DateRange,
  date: LocalDate,
): DateRange {
  const movedRange = { ...range, [bound]: date };
  return movedRange.startDate <= movedRange.endDate
    ? movedRange
    : { startDate: date, endDate: date };
}

export function isDateInRange(date: LocalDate, range: DateRange): boolean {
  return date >= range.startDate && date <= range.endDate;
}

export function getMillisecondsUntilMidnight(now: Date): number {
  const midnight = new Date(now.getFullYear(), now.getMonth(), now.getDate() + 1);
  return midnight.getTime() - now.getTime();
}
