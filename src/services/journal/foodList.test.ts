import { buildFood } from '../../../test/builders';
import { getCatalogFood } from '../../../test/catalogFoods';
import { createSeededStore } from '../../../test/seedData';
import type { FoodWithServings } from '../../domain/types';
import { readFoodListPage, type FoodListFilter } from './foodList';

const ownFoods = ['Own A', 'Own B', 'Own C'].map((name) => buildFood({ name }));

async function readPage(foods: FoodWithServings[], filter: Partial<FoodListFilter>, offset = 0) {
  const store = await createSeededStore({ foods });
  const completeFilter: FoodListFilter = { group: 'all', query: '', category: null, ...filter };
  return readFoodListPage(store, completeFilter, 'en', { offset, limit: 2 });
}

test.each([
  [0, ['Own A', 'Own B']],
  [2, ['Own C', 'Acorn squash, baked']],
  [4, ['Adzuki beans, cooked', 'Alaska pollock, cooked']],
])(
  'built-in foods follow the stored ones without a gap, at offset %d',
  async (offset, expected) => {
    const foods = await readPage(ownFoods, {}, offset);

    expect(foods.map((food) => food.name)).toEqual(expected);
  },
);

test('a group of stored foods ends without built-in foods', async () => {
  expect(await readPage(ownFoods, { group: 'own' }, 2)).toMatchObject([{ name: 'Own C' }]);
});

test('a category narrows the built-in foods', async () => {
  const foods = await readPage([], { group: 'builtin', category: 'eggs' });

  expect(foods).toMatchObject([{ name: 'Boiled egg' }, { name: 'Duck egg' }]);
});

test('a stored built-in food is listed once, with its star, in the requested language', async () => {
  const storedFood = { ...getCatalogFood('Eichelkürbis, gebacken', 'de'), isFavorite: true };

  expect(await readPage([storedFood], {})).toMatchObject([
    { name: 'Acorn squash, baked', isFavorite: true },
    { name: 'Adzuki beans, cooked', isFavorite: false },
  ]);
});

test('a misspelled query finds stored foods, then built-in ones', async () => {
  const foods = await readPage([buildFood({ name: 'Banana shake' })], { query: 'bananna' });

  expect(foods).toMatchObject([{ name: 'Banana shake' }, { name: 'Banana' }]);
});

test('a food that matches only a part of the query is not listed', async () => {
  expect(await readPage([], { query: 'greek yogurt' })).toEqual([]);
});
