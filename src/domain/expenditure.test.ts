import { TODAY, TOMORROW } from '../../test/builders';
import { addDays } from './dates';
import { estimateExpenditure } from './expenditure';
import { measureDataCoverage } from './expenditureWindow';

interface JournalOptions {
  dayCount?: number;
  getEatenKcal?(daysAgo: number): number;
  getLoggedShare?(daysAgo: number): number;
  getTargetKcal?(daysAgo: number): number;
  getTypingErrorKg?(daysAgo: number): number;
  isWeighed?(daysAgo: number): boolean;
}

/** A noise-free journal of a person who uses 2,550 kcal a day and by default eats 2,000. */
function buildJournal({
  dayCount = 56,
  getEatenKcal = () => 2000,
  getLoggedShare = () => 1,
  getTargetKcal,
  getTypingErrorKg = () => 0,
  isWeighed = () => true,
}: JournalOptions = {}) {
  const journal = { dailyIntakes: [], weights: [], today: TODAY };
  let weightKg = 80;
  for (let daysAgo = dayCount; daysAgo > 0; daysAgo--) {
    const date = addDays(TODAY, -daysAgo);
    const kcal = getEatenKcal(daysAgo) * getLoggedShare(daysAgo);
    if (kcal > 0) journal.dailyIntakes.push({ date, kcal, targetKcal: getTargetKcal?.(daysAgo) });
    if (isWeighed(daysAgo)) {
      journal.weights.push({ date, weightKg: weightKg + getTypingErrorKg(daysAgo) });
    }
    weightKg += (getEatenKcal(daysAgo) - 2550) / 7700;
  }
  return journal;
}

function estimateKcal(options?: JournalOptions) {
  return estimateExpenditure(buildJournal(options))?.kcalPerDay ?? null;
}

function getFastingPlanKcal(daysAgo: number) {
  return daysAgo % 7 < 2 ? 500 : 2500;
}

test('2,000 kcal a day with a loss of 0.5 kg a week is an expenditure of 2,550 kcal', () => {
  expect(estimateExpenditure(buildJournal())).toMatchObject({
    kcalPerDay: 2550,
    meanIntakeKcal: 2000,
    weeklyChangeKg: expect.closeTo(-0.5),
  });
});

test.each<[string, JournalOptions]>([
  ['exactly 21 days of data', { dayCount: 21 }],
  ['three unlogged days a week', { getLoggedShare: (day) => (day % 7 < 4 ? 1 : 0) }],
  ['two unlogged weeks', { getLoggedShare: (day) => (day > 10 && day <= 24 ? 0 : 1) }],
  ['days under half the median', { getLoggedShare: (day) => (day % 5 === 0 ? 0.49 : 1) }],
  [
    'days under half the target',
    { getTargetKcal: () => 2500, getLoggedShare: (day) => (day % 5 === 0 ? 0.6 : 1) },
  ],
  ['one weight a week', { isWeighed: (day) => day % 7 === 3 }],
  ['a mistyped latest weight', { getTypingErrorKg: (day) => (day === 1 ? 9 : 0) }],
  [
    'a mistyped weekly weight',
    { isWeighed: (day) => day % 7 === 6, getTypingErrorKg: (day) => (day === 6 ? -10 : 0) },
  ],
  ['planned low days', { getEatenKcal: getFastingPlanKcal, getTargetKcal: getFastingPlanKcal }],
  [
    'an unlogged planned low day',
    {
      getEatenKcal: getFastingPlanKcal,
      getTargetKcal: getFastingPlanKcal,
      getLoggedShare: (day) => (day === 28 ? 0 : 1),
    },
  ],
  ['a change of diet two weeks ago', { getEatenKcal: (day) => (day > 14 ? 2900 : 1800) }],
  [
    'weights from before logging began',
    {
      getEatenKcal: (day) => (day > 35 ? 3500 : 2000),
      getLoggedShare: (day) => (day > 35 ? 0 : 1),
    },
  ],
  [
    'one logged day long before regular logging',
    { getLoggedShare: (day) => (day === 56 || day <= 22 ? 1 : 0) },
  ],
  [
    'wrong data older than eight weeks',
    { dayCount: 84, getLoggedShare: (day) => (day > 56 ? 2 : 1) },
  ],
])('the estimate is exact with %s', (_description, options) => {
  expect(estimateKcal(options)).toBe(2550);
});

test.each<[string, JournalOptions]>([
  ['an empty journal', { dayCount: 0 }],
  ['20 days of data', { dayCount: 20 }],
  ['three logged days a week', { getLoggedShare: (day) => (day % 7 < 3 ? 1 : 0) }],
  ['one weight every two weeks', { isWeighed: (day) => day % 14 === 1 }],
  ['weights from a single week', { dayCount: 21, isWeighed: (day) => day < 6 }],
  ['an implausible result', { getLoggedShare: () => 0.1 }],
])('there is no estimate with %s', (_description, options) => {
  expect(estimateKcal(options)).toBeNull();
});

test.each([TODAY, TOMORROW])('the intake of %s is left out', (date) => {
  const journal = buildJournal({ getLoggedShare: (day) => (day === 28 ? 0 : 1) });
  journal.dailyIntakes.push({ date, kcal: 9000 });

  expect(estimateExpenditure(journal)).toMatchObject({ kcalPerDay: 2550, loggedDayCount: 55 });
});

test('the order of the input does not matter', () => {
  const { dailyIntakes, weights } = buildJournal();
  const input = { dailyIntakes: dailyIntakes.reverse(), weights: weights.reverse(), today: TODAY };

  expect(estimateExpenditure(input)?.kcalPerDay).toBe(2550);
});

test('the range is wider with fewer weights', () => {
  const daily = estimateExpenditure(buildJournal());
  const weekly = estimateExpenditure(buildJournal({ isWeighed: (day) => day % 7 === 3 }));

  expect(weekly.lowerBoundKcal).toBeLessThan(daily.lowerBoundKcal);
  expect(weekly.upperBoundKcal).toBeGreaterThan(daily.upperBoundKcal);
});

test('the coverage counts the days, logged days and weighed weeks so far', () => {
  const journal = buildJournal({ dayCount: 10, getLoggedShare: (day) => (day % 2 === 0 ? 1 : 0) });

  expect(measureDataCoverage(journal)).toEqual({
    dayCount: 10,
    loggedDayCount: 5,
    weighedWeekCount: 2,
  });
});

test.each([
  ['logged days', { getLoggedShare: (daysAgo) => (daysAgo > 24 ? 1 : 0) }],
  ['weights', { isWeighed: (daysAgo) => daysAgo > 24 }],
])('there is no estimate without recent %s', (_, options) => {
  expect(estimateKcal(options)).toBeNull();
});
