import { buildFood, buildFoodEntry } from '../../../test/builders';
import { createSeededStore } from '../../../test/seedData';
import { findFoodById } from '../../database/foodRepository';
import { removeFood, restoreFood } from './foodDeletion';
import { saveFood } from './foodWrites';

const BARCODE = '4006040012344';
const food = buildFood({ externalCode: BARCODE });
const LOGGED_FOOD_DATA = { foods: [food], entries: [buildFoodEntry(food)] };

test('a food without entries is deleted with its servings', async () => {
  const store = await createSeededStore({ foods: [food] });
  await removeFood(store, food);

  expect(await findFoodById(store.database, food.id)).toBeNull();
  expect(await store.database.selectFrom('servings').selectAll().execute()).toEqual([]);
});

test('a logged food is marked as deleted, with a new updatedAt for merges', async () => {
  const store = await createSeededStore(LOGGED_FOOD_DATA);
  await removeFood(store, food);

  const updatedAt = store.clock.getNow().toISOString();
  expect(await findFoodById(store.database, food.id)).toEqual({
    ...food,
    deleted: true,
    updatedAt,
  });
});

test.each([
  ['hard', { foods: [food] }],
  ['soft', LOGGED_FOOD_DATA],
])('restoring reverts a %s deletion', async (_kind, data) => {
  const store = await createSeededStore(data);
  await removeFood(store, food);
  await restoreFood(store, food);

  const updatedAt = store.clock.getNow().toISOString();
  expect(await findFoodById(store.database, food.id)).toEqual({ ...food, updatedAt });
});

test('restoring fails once another own food has the barcode', async () => {
  const store = await createSeededStore(LOGGED_FOOD_DATA);
  await removeFood(store, food);
  await saveFood(store, buildFood({ externalCode: BARCODE }));

  await expect(restoreFood(store, food)).rejects.toThrow('UNIQUE constraint failed');
});
