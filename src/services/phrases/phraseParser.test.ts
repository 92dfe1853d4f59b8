import * as fc from 'fast-check';
import { LocalFoodIndex } from '../search/LocalFoodIndex';
import { parsePhrase } from './phraseParser';

const OWN_FOOD_NAMES = ['Milch 1,5%', '7 grain bread', '2 eggs on toast'];
const foodIndex = new LocalFoodIndex('en');

beforeAll(() =>
  foodIndex.updateFoods(
    OWN_FOOD_NAMES.map((name) => ({ id: name, name, source: 'own', brand: null, isFavorite: 0 })),
    [],
  ),
);

function listFoodTexts(text: string) {
  return parsePhrase(text, foodIndex).map((part) => part.foodText);
}

test.each([
  ['2 eggs, 30 g oats, banana', ['eggs', 'oats', 'banana']],
  ['2 eggs,3 tomatoes', ['eggs', 'tomatoes']],
  ['toast with butter, and jam', ['toast', 'butter', 'jam']],
  ['egg + ham; tea', ['egg', 'ham', 'tea']],
  ['banana, bread', ['banana', 'bread']],
  ['butter, salt', ['butter', 'salt']],
  ['scone and tea', ['scone', 'tea']],
  ['200 g rice, cooked, 2 eggs', ['rice, cooked', 'eggs']],
  ['mac and cheese and a cola', ['mac and cheese', 'cola']],
  ['0,2 l Milch 1,5%, apple', ['Milch 1,5%', 'apple']],
])('"%s" lists the foods %j', (text, expectedFoodTexts) => {
  expect(listFoodTexts(text)).toEqual(expectedFoodTexts);
});

test.each([
  'Rice, cooked',
  'mac and cheese',
  'half and half',
  'Milch 1,5%',
  '7 grain bread',
  'Ben & Jerry’s',
])('"%s" is one name without an amount', (text) => {
  expect(listFoodTexts(text)).toEqual([text]);
});

test.each([
  ['oats, 30 g', 30],
  ['one and a half bananas', 1.5],
  ['3 apples,', 3],
])('"%s" is one food with the quantity %d', (text, quantity) => {
  expect(parsePhrase(text, foodIndex).map((part) => part.amount?.quantity)).toEqual([quantity]);
});

test('an amount stays an amount although a longer name starts with it', () => {
  expect(listFoodTexts('2 eggs')).toEqual(['eggs']);
});

test('any text gives at least one part', () => {
  const fragments = fc.constantFrom(
    ' ',
    ',',
    'and',
    '1',
    '/',
    '½',
    'g',
    'egg',
    '%',
    '(',
    '\\',
    '+',
  );
  fc.assert(
    fc.property(
      fc.oneof(fc.string({ unit: fragments }), fc.string({ unit: 'grapheme' })),
      (text) => {
        expect(parsePhrase(text, foodIndex).length).toBeGreaterThan(0);
      },
    ),
  );
});
