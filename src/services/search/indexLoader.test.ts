import { buildFood, buildFoodEntry } from '../../../test/builders';
import { getCatalogFood } from '../../../test/catalogFoods';
import { createSeededStore } from '../../../test/seedData';
import { upsertFood } from '../../database/foodRepository';
import type { Language } from '../../domain/types';
import type { Store } from '../Store';
import { FoodIndex } from './FoodIndex';
import { loadFoodIndex } from './indexLoader';

function createStoreWithNames(...names: string[]) {
  return createSeededStore({ foods: names.map((name) => buildFood({ name })) });
}

async function findStoredNames(store: Store, query: string, language: Language = 'en') {
  const { storedHits } = (await loadFoodIndex(store, language)).findHits(query);
  return storedHits.map((hit) => hit.name.text);
}

afterEach(() => jest.restoreAllMocks());

describe.each(['en', 'de'] as const)('with the app language %s', (language) => {
  test.each([
    ['musli', 'Müsli'],
    ['muesli', 'Müsli'],
    ['MÜSLI', 'Müsli'],
    ['müsli', 'Muesli'],
    ['apfel', 'Äpfel'],
    ['weissbrot', 'Weißbrot'],
    ['milch 1.5', 'Milch 1,5%'],
    ['omas kuchen', 'Oma’s Kuchen'],
  ])('"%s" finds "%s"', async (query, name) => {
    const store = await createStoreWithNames(name, 'Tofu');

    expect(await findStoredNames(store, query, language)).toEqual([name]);
  });
});

test.each([
  ['%', 'Milk 3%'],
  ['_', 'my_shake'],
  ['"', 'Sub 6"'],
])('%s is plain text', async (query, expectedName) => {
  const store = await createStoreWithNames('Milk 3%', 'my_shake', 'Sub 6"');

  expect(await findStoredNames(store, query)).toEqual([expectedName]);
});

test('"Banana" ranks above "Banana bread"', async () => {
  const store = await createStoreWithNames('Banana bread', 'Banana');

  expect(await findStoredNames(store, 'banana')).toEqual(['Banana', 'Banana bread']);
});

test('a cached online food is found by its brand', async () => {
  const food = buildFood({ name: 'Spread', brand: 'Millbrook', source: 'online' });
  const store = await createSeededStore({ foods: [food] });

  expect(await findStoredNames(store, 'millbrok')).toEqual(['Spread (Millbrook)']);
});

test('a logged food ranks above a closer name that was never logged', async () => {
  const foods = [buildFood({ name: 'Skyr' }), buildFood({ name: 'Skyr vanilla' })];
  const store = await createSeededStore({ foods, entries: [buildFoodEntry(foods[1])] });

  expect(await findStoredNames(store, 'skyr')).toEqual(['Skyr vanilla', 'Skyr']);
});

test('the more frequent of two logged foods ranks first', async () => {
  const foods = [buildFood({ name: 'Skyr lemon' }), buildFood({ name: 'Skyr vanilla' })];
  const entries = [foods[0], foods[1], foods[1]].map((food) => buildFoodEntry(food));
  const store = await createSeededStore({ foods, entries });

  expect(await findStoredNames(store, 'skyr')).toEqual(['Skyr vanilla', 'Skyr lemon']);
});

test('a built-in food that was stored in English is found in German', async () => {
  const store = await createSeededStore({ foods: [getCatalogFood('Cucumber')] });
  await loadFoodIndex(store, 'en');

  expect(await findStoredNames(store, 'Gurke', 'de')).toEqual(['Gurke']);
});

describe('after a write', () => {
  const skyr = buildFood({ name: 'Skyr' });

  async function createIndexedStore() {
    const store = await createSeededStore({ foods: [skyr, buildFood()] });
    await loadFoodIndex(store, 'en');
    return store;
  }

  test('a renamed food is found only by its new name', async () => {
    const store = await createIndexedStore();
    await upsertFood(store.database, { ...skyr, name: 'Quark' });

    expect(await findStoredNames(store, 'quark')).toEqual(['Quark']);
    expect(await findStoredNames(store, 'skyr')).toEqual([]);
  });

  test('a deleted food is not found', async () => {
    const store = await createIndexedStore();
    await upsertFood(store.database, { ...skyr, deleted: true });

    expect(await findStoredNames(store, 'skyr')).toEqual([]);
  });

  test('only the changed food is indexed again', async () => {
    const store = await createIndexedStore();
    const upsertSpy = jest.spyOn(FoodIndex.prototype, 'upsertFood');
    await upsertFood(store.database, { ...skyr, name: 'Quark' });
    await loadFoodIndex(store, 'en');

    expect(upsertSpy).toHaveBeenCalledTimes(1);
  });
});

test('a load succeeds after a failed one', async () => {
  const store = await createStoreWithNames('Skyr');
  store.connection.shouldFail = (statement) => statement.includes('"foods"');
  await expect(loadFoodIndex(store, 'en')).rejects.toThrow('Injected disk I/O error');
  store.connection.shouldFail = () => false;

  expect(await findStoredNames(store, 'skyr')).toEqual(['Skyr']);
});
