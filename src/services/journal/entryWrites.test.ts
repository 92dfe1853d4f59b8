import {
  buildFood,
  buildFoodEntry,
  buildQuickEntry,
  TODAY,
  TOMORROW,
} from '../../../test/builders';
import { failStatementAt } from '../../../test/fakes/sqlConnection';
import { createTestStore } from '../../../test/fakes/store';
import { createSeededStore } from '../../../test/seedData';
import { listEntriesByDate } from '../../database/entryRepository';
import { findFoodById } from '../../database/foodRepository';
import { ROWS_PER_STATEMENT } from '../../database/upsertRows';
import { createBaseUnitPortion } from '../../domain/portions';
import { addEntries, logFoods } from './entryWrites';
import { saveFood } from './foodWrites';

test('logging a food that is not stored yet stores it', async () => {
  const store = await createTestStore();
  const food = buildFood({ source: 'online' });
  const items = [{ food, portion: createBaseUnitPortion(50) }];
  await logFoods(store, { items, slot: { date: TODAY, meal: 'lunch' } });

  expect(await findFoodById(store.database, food.id)).toMatchObject({ source: 'online' });
});

test('an entry keeps its snapshot when its serving is deleted', async () => {
  const food = buildFood();
  const store = await createSeededStore({ foods: [food], entries: [buildFoodEntry(food)] });
  await saveFood(store, { ...food, servings: [] });

  expect(await listEntriesByDate(store.database, TODAY)).toMatchObject([
    { servingId: null, servingLabel: 'slice', servingAmount: 40, quantity: 2, kcal: 200 },
  ]);
});

test('an entry that the import would reject is not stored', async () => {
  const store = await createTestStore();
  await expect(addEntries(store, [buildQuickEntry({ kcal: -1 })])).rejects.toThrow('kcal');
});

test('an entry cannot refer to a missing food', async () => {
  const store = await createTestStore();
  await expect(addEntries(store, [buildFoodEntry(buildFood())])).rejects.toThrow('FOREIGN KEY');
});

test.each([
  [0, 'BEGIN'],
  [1, 'the first INSERT'],
  [2, 'the second INSERT'],
  [3, 'COMMIT'],
])('a day copy that fails at statement %d (%s) changes nothing', async (statementIndex) => {
  const entries = Array.from({ length: ROWS_PER_STATEMENT + 1 }, () => buildQuickEntry());
  const store = await createSeededStore({ entries });
  const copies = entries.map((entry) => ({ ...entry, date: TOMORROW }));
  failStatementAt(store.connection, statementIndex);

  await expect(addEntries(store, copies)).rejects.toThrow('Injected');
  expect(await listEntriesByDate(store.database, TOMORROW)).toEqual([]);
  expect(await listEntriesByDate(store.database, TODAY)).toEqual(entries);
});
