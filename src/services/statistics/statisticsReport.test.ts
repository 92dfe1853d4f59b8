import {
  buildFood,
  buildFoodEntry,
  buildQuickEntry,
  buildTargetSet,
  buildWeight,
  TODAY,
  YESTERDAY,
} from '../../../test/builders';
import { createSeededStore, type SeedData } from '../../../test/seedData';
import { addDays, getTrailingRange } from '../../domain/dates';
import { readStatisticsReport } from './statisticsReport';

async function readReport(data: SeedData, dayCount = 30) {
  const { database } = await createSeededStore(data);
  return readStatisticsReport(database, getTrailingRange(TODAY, dayCount), TODAY);
}

function buildDays(kcalByDate: Record<string, number>) {
  return Object.entries(kcalByDate).map(([date, kcal]) => buildQuickEntry({ date, kcal }));
}

describe('averages', () => {
  test('a range includes both ends and nothing beyond them', async () => {
    const entries = buildDays({ '2027-01-05': 1, '2027-01-06': 2, [TODAY]: 3, '2027-01-13': 4 });
    const { intakeSeries } = await readReport({ entries }, 7);

    expect(intakeSeries.buckets.map(({ kcal }) => kcal)).toEqual([2, 3]);
  });

  test('2,000 kcal on 15 of 30 days averages 2,000 over 15 days', async () => {
    const entries = Array.from({ length: 15 }, (_, index) =>
      buildQuickEntry({ date: addDays(YESTERDAY, -2 * index), kcal: 2000 }),
    );
    const { intakeSummary } = await readReport({ entries });

    expect(intakeSummary).toMatchObject({ dailyAverage: { kcal: 2000 }, countedDayCount: 15 });
  });

  test('today is charted but not counted', async () => {
    const report = await readReport({ entries: buildDays({ [YESTERDAY]: 2000, [TODAY]: 300 }) });

    expect(report).toMatchObject({
      intakeSeries: { buckets: [{ kcal: 2000 }, { kcal: 300 }] },
      intakeSummary: { dailyAverage: { kcal: 2000 }, countedDayCount: 1, isTodayExcluded: true },
    });
  });

  test('today is counted when it is the only logged day', async () => {
    const { intakeSummary } = await readReport({ entries: buildDays({ [TODAY]: 300 }) });

    expect(intakeSummary).toMatchObject({ dailyAverage: { kcal: 300 }, countedDayCount: 1 });
  });

  test('an unknown nutrient is not averaged as zero, and a zero is', async () => {
    const entries = [
      buildQuickEntry({ date: '2027-01-10', fiber: 30, sugar: 50 }),
      buildQuickEntry({ date: '2027-01-11', fiber: null, sugar: 0 }),
    ];
    const { intakeSummary } = await readReport({ entries });

    expect(intakeSummary.dailyAverage).toMatchObject({ fiber: 30, sugar: 25, salt: null });
  });
});

describe('targets', () => {
  const targetSets = [buildTargetSet(2000), buildTargetSet(1800, { effectiveFrom: YESTERDAY })];

  test.each([
    ['2027-01-10', 2000, 1],
    ['2027-01-10', 2001, 0],
    ['2027-01-11', 1900, 0],
  ])('%s with %d kcal gives %d days within its own target', async (date, kcal, expectedCount) => {
    const { intakeSummary } = await readReport({
      targetSets,
      entries: buildDays({ [date]: kcal }),
    });

    expect(intakeSummary.withinTargetDayCount).toBe(expectedCount);
  });

  test('a day without a target is not within target', async () => {
    const { intakeSummary } = await readReport({ entries: buildDays({ [YESTERDAY]: 0 }) });

    expect(intakeSummary).toMatchObject({ withinTargetDayCount: 0, withoutTargetDayCount: 1 });
  });

  test('the target line steps by date, also over days without entries', async () => {
    const { intakeSeries } = await readReport({ targetSets }, 3);

    expect(intakeSeries.targetSteps.map((step) => step.targetKcal)).toEqual([2000, 1800, 1800]);
  });
});

describe('buckets', () => {
  test('a day without entries is a gap, and a logged day of 0 kcal is not', async () => {
    const entries = buildDays({ '2027-01-08': 1500, '2027-01-10': 0 });
    const { intakeSeries } = await readReport({ entries });

    expect(intakeSeries.buckets).toMatchObject([
      { startDate: '2027-01-08', kcal: 1500 },
      { startDate: '2027-01-10', kcal: 0 },
    ]);
  });

  test.each([
    [120, 'day'],
    [121, 'week'],
    [731, 'week'],
    [732, 'month'],
  ])('a range of %d days has a bar per %s', async (dayCount, expectedSize) => {
    expect((await readReport({}, dayCount)).intakeSeries.bucketSize).toBe(expectedSize);
  });

  test('a week averages its logged days from Monday to Sunday', async () => {
    const entries = buildDays({ '2027-01-04': 1800, '2027-01-10': 2200 });
    const { intakeSeries } = await readReport({ entries }, 365);

    expect(intakeSeries.buckets).toMatchObject([
      { startDate: '2027-01-04', endDate: '2027-01-10', kcal: 2000, countedDayCount: 2 },
    ]);
  });

  test('the current month ends today and does not count it', async () => {
    const entries = buildDays({ '2024-02-29': 1700, [YESTERDAY]: 2200, [TODAY]: 300 });
    const { intakeSeries } = await readReport({ entries }, 3650);

    expect(intakeSeries.buckets).toMatchObject([
      { startDate: '2024-02-01', endDate: '2024-02-29', kcal: 1700 },
      { startDate: '2027-01-01', endDate: '2027-01-12', kcal: 2200 },
    ]);
  });
});

describe('top foods', () => {
  const bread = buildFood();

  test('entries of one food add up under its latest name', async () => {
    const entries = [
      buildFoodEntry(bread, { label: 'Rye loaf', createdAt: '2027-01-11T08:00:00.000Z' }),
      buildFoodEntry(bread),
      buildQuickEntry({ label: 'Cake', kcal: 350 }),
    ];

    expect((await readReport({ foods: [bread], entries })).topFoods).toMatchObject([
      { latestEntry: { label: 'Rye loaf' }, totalKcal: 400, entryCount: 2 },
      { latestEntry: { label: 'Cake' }, totalKcal: 350, entryCount: 1 },
    ]);
  });

  test('quick entries add up by label, ignoring case', async () => {
    const entries = ['Cake', 'cake', null].map((label) => buildQuickEntry({ label }));
    const { topFoods } = await readReport({ entries });

    expect(topFoods.map(({ totalKcal }) => totalKcal)).toEqual([400, 200]);
  });
});

test('a weight change needs two weights in its period', async () => {
  const weights = [
    buildWeight('2025-06-01', 82),
    buildWeight('2026-12-14', 76),
    buildWeight(TODAY, 75),
  ];
  const { weightChanges } = await readReport({ weights });

  expect(weightChanges.map((change) => [change.period, change.weights?.first.weightKg])).toEqual([
    [7, undefined],
    [30, 76],
    [90, 76],
    [365, 76],
    ['all', 82],
  ]);
});

test('20 kg in nine years has no weekly rate, which would read as steady', async () => {
  const weights = [buildWeight('2018-01-12', 70), buildWeight(TODAY, 90)];

  expect((await readReport({ weights }, 3650)).weeklyRateKg).toBeNull();
});

test('no statement scans the entries or the weights', async () => {
  const { database, connection } = await createSeededStore({});
  connection.statements.length = 0;
  await readStatisticsReport(database, getTrailingRange(TODAY, 30), TODAY);
  const plans = await Promise.all(
    [...connection.statements].map(({ statement, parameters }) =>
      connection.executeStatement<{ detail: string }>(
        `EXPLAIN QUERY PLAN ${statement}`,
        parameters,
      ),
    ),
  );
  const steps = plans.flat().map(({ detail }) => detail);

  expect(steps).toContainEqual(expect.stringMatching(/^SEARCH entries USING/));
  expect(steps.filter((step) => /^SCAN (entries|weights)/.test(step))).toEqual([]);
});
