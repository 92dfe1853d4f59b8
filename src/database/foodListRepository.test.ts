import { buildFood } from '../../test/builders';
import { createSeededStore } from '../../test/seedData';
import type { FoodWithServings } from '../domain/types';
import { listStoredFoods } from './foodListRepository';

const NAMES = [
  'Müsli',
  'Äpfel',
  'Weißbrot',
  'Cocoa 70%',
  'trail_mix',
  "Baker's rye",
  '12" pizza',
  'Banana bread',
  'Banana',
];

async function searchNames(
  query: string,
  foods: FoodWithServings[] = NAMES.map((name) => buildFood({ name })),
) {
  const { database } = await createSeededStore({ foods });
  const matches = await listStoredFoods(
    database,
    { group: 'all', query, hitIds: [] },
    { offset: 0, limit: 50 },
  );
  return matches.map((food) => food.name);
}

test.each([
  ['musli', 'Müsli'],
  ['muesli', 'Müsli'],
  ['MÜSLI', 'Müsli'],
  ['apfel', 'Äpfel'],
  ['weissbrot', 'Weißbrot'],
])('"%s" finds "%s" regardless of case and diacritics', async (query, name) => {
  expect(await searchNames(query)).toEqual([name]);
});

test.each([
  ['%', 'Cocoa 70%'],
  ['_', 'trail_mix'],
  ["'", "Baker's rye"],
  ['"', '12" pizza'],
])('%s is plain text', async (query, name) => {
  expect(await searchNames(query)).toEqual([name]);
});

test('"Banana" ranks above "Banana bread" and above a match inside a name', async () => {
  const foods = ['Apple and banana', 'Banana bread', 'Banana'].map((name) => buildFood({ name }));

  expect(await searchNames('banana', foods)).toEqual([
    'Banana',
    'Banana bread',
    'Apple and banana',
  ]);
});

test('terms match in any order', async () => {
  expect(await searchNames('bread banana')).toEqual(['Banana bread']);
});

test('the brand is searched', async () => {
  expect(await searchNames('mill', [buildFood({ brand: 'Old Mill' })])).toEqual(['House bread']);
});

test('without a query, foods are in alphabetical order and umlauts sort as vowels', async () => {
  const foods = ['Zucchini', 'banana', 'Äpfel'].map((name) => buildFood({ name }));

  expect(await searchNames('', foods)).toEqual(['Äpfel', 'banana', 'Zucchini']);
});

test('a deleted food is not listed', async () => {
  expect(await searchNames('', [buildFood({ deleted: true })])).toEqual([]);
});
