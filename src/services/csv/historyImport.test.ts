import {
  buildFood,
  buildFoodEntry,
  buildQuickEntry,
  buildWeight,
  TODAY,
  TOMORROW,
  YESTERDAY,
} from '../../../test/builders';
import { joinLines } from '../../../test/csvFixtures';
import { createTestStore } from '../../../test/fakes/store';
import { createSeededStore } from '../../../test/seedData';
import { listEntriesInJournalOrder } from '../../database/historyRepository';
import { listWeightsInRange } from '../../database/weightRepository';
import { SUPPORTED_DATE_RANGE } from '../../domain/dates';
import { saveEntries } from '../journal/entryWrites';
import type { Store } from '../Store';
import { importHistory, previewHistoryImport } from './historyImport';
import { parseHistoryCsv } from './historyParser';

const FOOD_HEADER = 'Date,Meal,Food,Calories';
const APPLE_ROW = `${TODAY},Lunch,Apple,80`;

function importFoods(store: Store, ...rows: string[]) {
  return importHistory(store, parseHistoryCsv(joinLines(FOOD_HEADER, ...rows)));
}

/** Each row is a meal of today with its calories and fat. */
function importTotals(store: Store, ...rows: string[]) {
  const text = joinLines('Date,Meal,Calories,Fat', ...rows.map((row) => `${TODAY},${row}`));
  return importHistory(store, parseHistoryCsv(text));
}

async function listStoredKcal({ database }: Store) {
  return (await listEntriesInJournalOrder(database)).map((entry) => entry.kcal);
}

describe('food rows', () => {
  test('two identical rows stay two entries', async () => {
    const store = await createTestStore();
    await importFoods(store, APPLE_ROW, APPLE_ROW);
    expect(await listStoredKcal(store)).toEqual([80, 80]);
  });

  test('an overlapping export adds only its new rows and occurrences', async () => {
    const store = await createTestStore();
    await importFoods(store, `${YESTERDAY},Lunch,Rice,300`, APPLE_ROW);
    const counts = await importFoods(store, APPLE_ROW, APPLE_ROW, `${TOMORROW},Lunch,Stew,500`);

    expect(counts).toMatchObject({ addedEntryCount: 2, duplicateEntryCount: 1 });
    expect(await listStoredKcal(store)).toEqual([300, 80, 80, 500]);
  });

  test.each([
    ['date', `${TOMORROW},Lunch,Apple,80`],
    ['meal', `${TODAY},Dinner,Apple,80`],
    ['label', `${TODAY},Lunch,Pear,80`],
    ['kcal', `${TODAY},Lunch,Apple,81`],
  ])('a row with another %s is new', async (_field, row) => {
    const store = await createTestStore();
    await importFoods(store, APPLE_ROW);
    expect(await importFoods(store, row)).toMatchObject({ addedEntryCount: 1 });
  });

  test('a row matches an entry that was logged in the app', async () => {
    const food = buildFood();
    const store = await createSeededStore({ foods: [food], entries: [buildFoodEntry(food)] });
    await importFoods(store, `${TODAY},Breakfast,HOUSE BREAD,200`);
    expect(await listStoredKcal(store)).toEqual([200]);
  });
});

describe('meal totals', () => {
  test('the same total again changes nothing', async () => {
    const store = await createTestStore();
    await importTotals(store, 'Lunch,400,10');
    expect(await importTotals(store, 'Lunch,400,10')).toMatchObject({
      addedEntryCount: 0,
      replacedEntryCount: 0,
      duplicateEntryCount: 1,
    });
  });

  test.each([
    [650, 10],
    [400, 12],
  ])('a total of %d kcal and %d g of fat replaces the imported one', async (kcal, fat) => {
    const store = await createTestStore();
    await importTotals(store, 'Lunch,400,10');
    const counts = await importTotals(store, `Lunch,${kcal},${fat}`);

    expect(counts).toMatchObject({ addedEntryCount: 0, replacedEntryCount: 1 });
    expect(await listEntriesInJournalOrder(store.database)).toMatchObject([{ kcal, fat }]);
  });

  test('a total does not replace an entry that was logged in the app', async () => {
    const store = await createSeededStore({ entries: [buildQuickEntry()] });
    await importTotals(store, 'Breakfast,400,10');
    expect(await listStoredKcal(store)).toEqual([200, 400]);
  });

  test('user-defined meals in snacks do not replace each other', async () => {
    const store = await createTestStore();
    await importTotals(store, 'Snacks,100,1', 'Teatime,200,2');
    await importTotals(store, 'Midnight,300,3', 'Teatime,250,2');
    expect(await listStoredKcal(store)).toEqual([100, 300, 250]);
  });

  test('a second identical row of a meal is added', async () => {
    const store = await createTestStore();
    await importTotals(store, 'Snacks,100,1');
    await importTotals(store, 'Snacks,100,1', 'Snacks,100,1');
    expect(await listStoredKcal(store)).toEqual([100, 100]);
  });

  test('one total replaces all imported rows of its meal', async () => {
    const store = await createTestStore();
    await importTotals(store, 'Lunch,400,10', 'Lunch,150,5');
    await importTotals(store, 'Lunch,550,15');
    expect(await listStoredKcal(store)).toEqual([550]);
  });

  test('a total that the user moved stays on its new date', async () => {
    const store = await createTestStore();
    await importTotals(store, 'Lunch,400,10');
    const totals = await listEntriesInJournalOrder(store.database);
    await saveEntries(
      store,
      totals.map((total) => ({ ...total, date: YESTERDAY })),
    );
    await importTotals(store, 'Lunch,450,10');

    expect(await listEntriesInJournalOrder(store.database)).toMatchObject([
      { date: YESTERDAY, kcal: 450 },
    ]);
  });
});

test('a weight on the device is kept', async () => {
  const store = await createSeededStore({ weights: [buildWeight(TODAY, 70)] });
  const text = joinLines('Date,Weight (kg)', `${YESTERDAY},81`, `${TODAY},82`);
  const counts = await importHistory(store, parseHistoryCsv(text));

  expect(counts).toMatchObject({ addedWeightCount: 1, keptWeightCount: 1 });
  expect(await listWeightsInRange(store.database, SUPPORTED_DATE_RANGE)).toMatchObject([
    { weightKg: 81 },
    { weightKg: 70 },
  ]);
});

test('the preview counts without writing', async () => {
  const store = await createTestStore();
  const history = parseHistoryCsv(joinLines(FOOD_HEADER, APPLE_ROW));

  expect(await previewHistoryImport(store.database, history)).toMatchObject({ addedEntryCount: 1 });
  expect(await listStoredKcal(store)).toEqual([]);
});

test('an entry outside the schema is not stored', async () => {
  const store = await createTestStore();
  const history = parseHistoryCsv(joinLines(FOOD_HEADER, APPLE_ROW));
  const entries = history.entries.map((entry) => ({ ...entry, fat: -1 }));
  await expect(importHistory(store, { ...history, entries })).rejects.toThrow('too_small');
});

test('a failed write of weights also discards the entries', async () => {
  const store = await createTestStore();
  const text = joinLines(FOOD_HEADER, APPLE_ROW, 'Date,Weight (kg)', `${TODAY},82`);
  store.connection.shouldFail = (statement) => statement.includes('INTO weights');

  await expect(importHistory(store, parseHistoryCsv(text))).rejects.toThrow('Injected');
  expect(await listStoredKcal(store)).toEqual([]);
});
