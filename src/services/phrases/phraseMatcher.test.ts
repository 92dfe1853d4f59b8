import { buildFood, buildFoodEntry } from '../../../test/builders';
import { getCatalogFood } from '../../../test/catalogFoods';
import { createSeededStore, type SeedData } from '../../../test/seedData';
import type { Language } from '../../domain/types';
import { loadFoodIndex } from '../search/indexLoader';
import { matchPhraseParts } from './phraseMatcher';
import { parsePhrase } from './phraseParser';

/** Returns the food name, quantity and serving label of each item. */
async function matchPhrase(text: string, data: SeedData = {}, language: Language = 'en') {
  const store = await createSeededStore(data);
  const parts = parsePhrase(text, await loadFoodIndex(store, language));
  const items = await matchPhraseParts(store.database, parts, language);
  return items.map(({ food, portion }) => [
    food?.name ?? null,
    portion?.quantity ?? null,
    portion?.servingLabel ?? null,
  ]);
}

test('an English phrase gives foods with amounts', async () => {
  expect(await matchPhrase('2 eggs, 30 g oats, banana')).toEqual([
    ['Egg', 2, 'egg'],
    ['Oats', 30, null],
    ['Banana', 1, 'medium'],
  ]);
});

test('a German phrase gives foods with amounts', async () => {
  expect(await matchPhrase('2 Eier, 0,2 l Milch und 1,5 Bananen', {}, 'de')).toEqual([
    ['Ei', 2, 'Ei'],
    ['Vollmilch', 200, null],
    ['Banane', 1.5, 'mittleres Stück'],
  ]);
});

test.each([
  ['2 oz cheddar', ['Cheddar', 56.699, null]],
  ['1 lb grapes', ['Grapes', 453.59237, null]],
  ['8 fl oz milk', ['Whole milk', 236.588, null]],
  ['2 tablespoons of honey', ['Honey', 2, 'tbsp']],
  ['2 large eggs', ['Egg', 2, 'large']],
  ['2 egg whites', ['Egg white', 2, 'piece']],
  ['10 almonds', ['Almonds', 10, 'piece']],
  ['5 cherry tomatoes', ['Tomato', 5, 'cherry tomato']],
  ['1/2 pizza', ['Cheese pizza', 0.5, 'whole pizza']],
  ['two and a half bananas', ['Banana', 2.5, 'medium']],
  ['1 and 1/2 cups rice', ['White rice, cooked', 1.5, 'cup']],
  ['1 000 ml milk', ['Whole milk', 1000, null]],
  ['oats 1 200 g', ['Oats', 1200, null]],
  ['2 coffees', ['Coffee, black', 2, 'cup']],
  ['2 bannanas', ['Banana', 2, 'medium']],
])('"%s" is %j', async (text, expectedItem) => {
  expect(await matchPhrase(text)).toEqual([expectedItem]);
});

test.each([
  ['a volume of a food in grams', '100 ml oats', 'Oats'],
  ['a mass of a drink', '8 oz milk', 'Whole milk'],
  ['a serving that the food lacks', '2 slices milk', 'Whole milk'],
  ['an unknown unit', '1 ladle oats', 'Oats'],
  ['a count of a food that is only measured', '3 walnuts', 'Walnuts'],
  ['a large number without a unit', '100 oats', 'Oats'],
  ['a count of pieces of a food in portions', '3 fries', 'French fries'],
  ['a fraction of a food in slices', 'half a baguette', 'Baguette'],
  ['zero', '0 eggs', 'Egg'],
  ['a division by zero', '1/0 banana', 'Banana'],
  ['more than 10 kg', '11 kg oats', 'Oats'],
])('%s gets no portion', async (_description, text, expectedName) => {
  expect(await matchPhrase(text)).toEqual([[expectedName, null, null]]);
});

test.each([
  ['a missing food', '250 g quark'],
  ['the start of a name', '2 hambu'],
  ['a word for many foods', '200 ml nectar'],
  ['a fat content that no food has', '200 ml milk 1.5%'],
])('%s gets no food', async (_description, text) => {
  expect(await matchPhrase(text)).toEqual([[null, null, null]]);
});

test('an own food takes precedence over a built-in food with its name', async () => {
  const foods = [buildFood({ name: 'Oats, organic' })];

  expect(await matchPhrase('30 g oats', { foods })).toEqual([['Oats, organic', 30, null]]);
});

test('a logged food that only contains the word does not replace the plain food', async () => {
  const food = buildFood({ name: 'Peanut butter' });
  const data = { foods: [food], entries: [buildFoodEntry(food)] };

  expect(await matchPhrase('10 g butter', data)).toEqual([['Butter', 10, null]]);
});

test('a serving with a label of the user’s own is a unit', async () => {
  const food = buildFood({ name: 'Overnight oats' });
  const foods = [{ ...food, servings: [{ ...food.servings[0], label: 'jar' }] }];

  expect(await matchPhrase('2 jars overnight oats', { foods })).toEqual([
    ['Overnight oats', 2, 'jar'],
  ]);
});

test('an incomplete food is not matched', async () => {
  const foods = [buildFood({ name: 'Skyr', kcal100: null })];

  expect(await matchPhrase('150 g skyr', { foods })).toEqual([[null, null, null]]);
});

test('without an amount, a piece counts once and a drink repeats its last amount', async () => {
  const foods = [getCatalogFood('Banana'), getCatalogFood('Whole milk')];
  const entries = foods.map((food) => buildFoodEntry(food, { quantity: 0.5 }));

  expect(await matchPhrase('banana, milk', { foods, entries })).toEqual([
    ['Banana', 1, 'medium'],
    ['Whole milk', 0.5, 'glass'],
  ]);
});
