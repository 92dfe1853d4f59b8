import { buildFood, buildFoodEntry, buildQuickEntry } from '../../../test/builders';
import { getCatalogFood } from '../../../test/catalogFoods';
import { findCatalogItem, findFoodCategory, localizeEntry, localizeFood } from './catalog';
import { listMatchingCatalogFoodIds } from './catalogFilter';
import { findServingUnit } from './servingUnits';

const ryeBread = getCatalogFood('Rye bread');

test('a food is found by the id that holds its USDA id', () => {
  expect(findCatalogItem('usda-09040', 'de')?.food).toMatchObject({
    source: 'builtin',
    name: 'Banane',
    baseUnit: 'g',
    kcal100: 89,
    protein100: 1.09,
    carbs100: 20.24,
    fat100: 0.33,
    sugar100: 12.23,
    fiber100: 2.6,
    salt100: 0.003,
  });
});

test.each([null, 'food-1', 'usda-00000', 'constructor'])('the id %s finds no food', (foodId) => {
  expect(findCatalogItem(foodId, 'en')).toBeNull();
});

test.each([
  ['usda-09040', 'fruit'],
  ['food-1', null],
])('the category of %s is %s', (foodId, expected) => {
  expect(findFoodCategory(foodId)).toBe(expected);
});

test('a localized food equals the food of that language', () => {
  expect(localizeFood(ryeBread, 'de')).toEqual(getCatalogFood('Roggenmischbrot', 'de'));
});

test('localizing keeps the stored values of a food', () => {
  const storedFood = { ...ryeBread, isFavorite: true, kcal100: 200 };

  expect(localizeFood(storedFood, 'de')).toMatchObject({ isFavorite: true, kcal100: 200 });
});

test('an own food is not translated', () => {
  const food = buildFood();

  expect(localizeFood(food, 'de')).toBe(food);
});

test('an entry of a built-in food gets translated labels and keeps its numbers', () => {
  const entry = buildFoodEntry(ryeBread);

  expect(localizeEntry(entry, 'de')).toEqual({
    ...entry,
    label: 'Roggenmischbrot',
    servingLabel: 'Scheibe',
  });
});

test('a slice of pizza is a "Stück" in German', () => {
  const entry = buildFoodEntry(getCatalogFood('Cheese pizza'));

  expect(localizeEntry(entry, 'de').servingLabel).toBe('Stück');
});

test('the data is not loaded for an entry without a built-in food', () => {
  const evaluateDataModule = jest.fn(() => ({}));
  jest.isolateModules(() => {
    jest.doMock('./builtInFoods.json', evaluateDataModule);
    jest.requireActual('./catalog').localizeEntry(buildQuickEntry({ foodId: 'food-1' }), 'de');
  });
  jest.dontMock('./builtInFoods.json');

  expect(evaluateDataModule).not.toHaveBeenCalled();
});

test.each([
  ['Scheibe', 'slice'],
  ['slice', 'slice'],
  ['stück', 'piece'],
  ['el', 'tbsp'],
  ['jar', null],
])('the serving label %s is the unit %s', (label, expected) => {
  expect(findServingUnit(label)).toBe(expected);
});

test.each([
  ['ROGGENMISCH', ['usda-18060']],
  ['schrippe', ['usda-18353']],
  ['moehren gekocht erbsen', ['usda-11323']],
  ['rye bread', []],
  [' ', []],
])('the German text "%s" matches %j', (query, expected) => {
  expect(listMatchingCatalogFoodIds(query, 'de')).toEqual(expected);
});
