// `npm run test:time-zones` repeats these tests in Berlin and in Los Angeles time.
import {
  addDays,
  countDaysBetween,
  getMillisecondsUntilMidnight,
  getWeekdayIndex,
  getWeekRange,
  listDates,
  toLocalDate,
  toLocalNoon,
} from './dates';

test('2027-01-12 is a Tuesday', () => {
  expect(getWeekdayIndex('2027-01-12')).toBe(1);
});

test('a date before 1970 has the right weekday', () => {
  expect(getWeekdayIndex('1969-07-20')).toBe(6);
});

describe.each([
  ['2026-10-25', '2026-10-26'],
  ['2026-11-01', '2026-11-02'],
  ['2027-03-14', '2027-03-15'],
  ['2027-03-28', '2027-03-29'],
  ['2026-12-31', '2027-01-01'],
  ['2028-02-28', '2028-02-29'],
])('from %s to %s', (date, nextDate) => {
  test('is one calendar day', () => {
    expect(addDays(date, 1)).toBe(nextDate);
    expect(countDaysBetween(date, nextDate)).toBe(1);
  });

  test('the midnight timeout ends in the first millisecond of the next date', () => {
    const now = new Date(`${date}T00:30:00`);
    const midnightMs = now.getTime() + getMillisecondsUntilMidnight(now);

    expect(toLocalDate(new Date(midnightMs - 1))).toBe(date);
    expect(toLocalDate(new Date(midnightMs))).toBe(nextDate);
  });
});

test.each(['00:00:00', '23:59:59'])('local time %s belongs to its local date', (time) => {
  expect(toLocalDate(new Date(`2027-01-12T${time}`))).toBe('2027-01-12');
});

test('every date of a year survives the conversion for the native picker', () => {
  const dates = listDates({ startDate: '2027-01-01', endDate: '2027-12-31' });

  expect(dates).toHaveLength(365);
  expect(dates.map((date) => toLocalDate(toLocalNoon(date)))).toEqual(dates);
});

test('a Sunday ends its week', () => {
  expect(getWeekRange('2027-01-03')).toEqual({ startDate: '2026-12-28', endDate: '2027-01-03' });
});
