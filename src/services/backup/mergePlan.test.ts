import { buildExportFile } from '../../../test/backupFixtures';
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
import { listEntriesByDate } from '../../database/entryRepository';
import { createBaseUnitPortion } from '../../domain/portions';
import { importBackup } from './backupImport';
import { readJournal } from './journalReads';

const BARCODE = '4006040000013';
const OTHER_BARCODE = '4006040000020';

function buildNewerVersion<Item>(record: Item, changes: Partial<Item> = {}): Item {
  return { ...record, ...changes, updatedAt: '2027-01-05T00:00:00.000Z' };
}

async function mergeData(deviceData: SeedData, fileData: SeedData) {
  const store = await createSeededStore(deviceData);
  const summary = await importBackup(store, buildExportFile(fileData), 'merge');
  return { store, summary, ...(await readJournal(store.database)) };
}

describe('entries', () => {
  const entry = buildQuickEntry({ kcal: 200 });
  const newerEntry = buildNewerVersion(entry, { kcal: 300 });

  test.each([
    ['a newer version in the file wins', entry, newerEntry, 300],
    ['a newer version on the device stays', newerEntry, entry, 300],
    ['the device wins a tie', entry, { ...entry, kcal: 300 }, 200],
  ])('%s', async (_rule, deviceEntry, fileEntry, kcal) => {
    const { entries } = await mergeData({ entries: [deviceEntry] }, { entries: [fileEntry] });
    expect(entries).toMatchObject([{ kcal }]);
  });

  test('a meal lists the entries of both phones in the order of their creation', async () => {
    const [first, second, third] = ['1', '2', '3'].map((label) =>
      buildQuickEntry({ label, createdAt: `2027-01-12T08:0${label}:00.000Z` }),
    );
    const { store } = await mergeData({ entries: [second] }, { entries: [third, first] });
    expect(await listEntriesByDate(store.database, TODAY)).toEqual([first, second, third]);
  });
});

describe('foods', () => {
  const food = buildFood({ id: 'a', externalCode: BARCODE });
  const otherFood = buildFood({ id: 'b', externalCode: OTHER_BARCODE });
  const foodWithoutServings = buildNewerVersion(food, { servings: [] });
  const unlinkedEntry = { servingId: null, servingLabel: 'slice', servingAmount: 40, kcal: 200 };

  test('a device entry keeps its snapshot if the file removes its serving', async () => {
    const { entries } = await mergeData(
      { foods: [food], entries: [buildFoodEntry(food)] },
      { foods: [foodWithoutServings] },
    );
    expect(entries).toMatchObject([unlinkedEntry]);
  });

  test('a file entry keeps its snapshot if the device has removed its serving', async () => {
    const { entries } = await mergeData(
      { foods: [foodWithoutServings] },
      { foods: [food], entries: [buildFoodEntry(food)] },
    );
    expect(entries).toMatchObject([unlinkedEntry]);
  });

  test('a device entry stays linked to a serving that the newer food still has', async () => {
    const { entries } = await mergeData(
      { foods: [food], entries: [buildFoodEntry(food)] },
      { foods: [buildNewerVersion(food)] },
    );
    expect(entries).toMatchObject([{ servingId: 'a-slice' }]);
  });

  test('two foods whose servings have the same id both keep their serving', async () => {
    const servings = [{ ...food.servings[0], foodId: 'b', label: 'roll' }];
    const merged = await mergeData({ foods: [food] }, { foods: [{ ...otherFood, servings }] });
    expect(merged.servings).toMatchObject([
      { foodId: 'a', label: 'slice' },
      { foodId: 'b', label: 'roll' },
    ]);
  });

  test('a newer food brings its whole recipe', async () => {
    const ingredient = { name: 'Rye flour', baseUnit: 'g', ...createBaseUnitPortion(500) };
    const recipe = { ingredients: [ingredient], portionCount: 12, cookedWeightGrams: null };
    const { foods } = await mergeData(
      { foods: [food] },
      { foods: [buildNewerVersion(food, { recipe })] },
    );
    expect(foods[0].recipe).toEqual(recipe);
  });

  test('two foods can exchange their barcodes', async () => {
    const fileFoods = [
      buildNewerVersion(food, { externalCode: OTHER_BARCODE }),
      buildNewerVersion(otherFood, { externalCode: BARCODE }),
    ];
    const { foods } = await mergeData({ foods: [food, otherFood] }, { foods: fileFoods });
    expect(foods.map(({ externalCode }) => externalCode)).toEqual([OTHER_BARCODE, BARCODE]);
  });

  const newerOwner = buildNewerVersion(otherFood, { externalCode: BARCODE });

  test.each([
    ['in the file', food, newerOwner],
    ['on the device', newerOwner, food],
  ])('a shared barcode stays with the newer food %s', async (_origin, deviceFood, fileFood) => {
    const { foods, summary } = await mergeData({ foods: [deviceFood] }, { foods: [fileFood] });
    expect(foods.map(({ externalCode }) => externalCode)).toEqual([null, BARCODE]);
    expect(summary.foodsLosingBarcode).toMatchObject([{ id: 'a' }]);
  });

  test('a newer online food does not take the barcode of an own food', async () => {
    const { foods } = await mergeData(
      { foods: [food] },
      { foods: [{ ...newerOwner, source: 'online' }] },
    );
    expect(foods.map(({ externalCode }) => externalCode)).toEqual([BARCODE, BARCODE]);
  });
});

describe('weights', () => {
  const first = buildWeight(YESTERDAY, 70);
  const second = buildWeight(TODAY, 71);

  test('of two weights on one date the newer stays', async () => {
    const newerWeight = buildNewerVersion(buildWeight(TODAY, 72));
    const { weights } = await mergeData({ weights: [first, second] }, { weights: [newerWeight] });
    expect(weights).toEqual([first, newerWeight]);
  });

  test('a weight that moved to another date is not duplicated', async () => {
    const movedWeight = buildNewerVersion(first, { date: TODAY });
    const { weights } = await mergeData({ weights: [first] }, { weights: [movedWeight] });
    expect(weights).toEqual([movedWeight]);
  });

  test('two weights can exchange their dates', async () => {
    const fileWeights = [
      buildNewerVersion(second, { date: YESTERDAY }),
      buildNewerVersion(first, { date: TODAY }),
    ];
    const { weights } = await mergeData({ weights: [first, second] }, { weights: fileWeights });
    expect(weights).toEqual(fileWeights);
  });
});

test('target sets are merged by their start date', async () => {
  const december = buildTargetSet(2200, { effectiveFrom: '2026-12-01' });
  const newerJanuary = buildNewerVersion(buildTargetSet(1800));
  const { targetSets } = await mergeData(
    { targetSets: [december, buildTargetSet(2000)] },
    { targetSets: [newerJanuary] },
  );
  expect(targetSets).toEqual([december, newerJanuary]);
});

test('the preferences of the device stay', async () => {
  const { settings } = await mergeData(
    { settings: { theme: 'dark' } },
    { entries: [buildQuickEntry()], settings: { theme: 'light' } },
  );
  expect(settings.theme).toBe('dark');
});
