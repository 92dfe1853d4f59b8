import { buildWeight, TODAY, TOMORROW } from '../../../test/builders';
import { createSeededStore } from '../../../test/seedData';
import { buildLinearWeights } from '../../../test/weightSeries';
import { getTrailingRange } from '../../domain/dates';
import { listWeightItems, readTrendSeries, readWeightOverview } from './weightReads';

function createTenYearStore() {
  const weights = buildLinearWeights({ dayCount: 3650, dailyChangeKg: -0.01 }).map(
    (weight, index) => ({ ...weight, weightKg: weight.weightKg + 3 * Math.sin(index) }),
  );
  return createSeededStore({ weights });
}

test.each([7, 30, 365])(
  'a %d-day range has the trend values of the whole history',
  async (dayCount) => {
    const { database } = await createTenYearStore();
    const history = await readTrendSeries(database, getTrailingRange(TODAY, 3650));
    const { points } = await readTrendSeries(database, getTrailingRange(TODAY, dayCount));

    expect(points.map(({ trendKg }) => trendKg)).toEqual(
      history.points.slice(-dayCount).map(({ trendKg }) => expect.closeTo(trendKg, 12)),
    );
  },
);

test('the overview of 3,650 weights reads 457 rows', async () => {
  const { database, connection } = await createTenYearStore();
  const executeStatement = jest.spyOn(connection, 'executeStatement');
  await readWeightOverview(database, TODAY);
  const results = await Promise.all(executeStatement.mock.results.map(({ value }) => value));

  expect(results.flat()).toHaveLength(457);
});

test('a future weight is not the latest weight', async () => {
  const weights = [buildWeight(TODAY, 75), buildWeight(TOMORROW, 90)];
  const { database } = await createSeededStore({ weights });

  expect((await readWeightOverview(database, TODAY)).latestPoint.weightKg).toBe(75);
});

test('a future weight gives an overview if it is the only weight', async () => {
  const { database } = await createSeededStore({ weights: [buildWeight(TOMORROW, 90)] });

  expect((await readWeightOverview(database, TODAY)).latestPoint.weightKg).toBe(90);
});

test('the last item of a page has its previous weight', async () => {
  const { database } = await createSeededStore({ weights: buildLinearWeights({ dayCount: 3 }) });

  expect(await listWeightItems(database, { offset: 0, limit: 2 })).toMatchObject([
    { weight: { date: '2027-01-12' }, previousWeight: { date: '2027-01-11' } },
    { weight: { date: '2027-01-11' }, previousWeight: { date: '2027-01-10' } },
  ]);
});
