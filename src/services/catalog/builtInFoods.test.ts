import { readFoodLabels } from '../../../scripts/catalog/foodLabels';
import { getCatalogFood } from '../../../test/catalogFoods';
import { FOOD_CATEGORIES } from '../../domain/foodCategories';
import { foodSchema, servingSchema } from '../../domain/schemas';
import { normalizeSearchText } from '../../domain/searchText';
import { LANGUAGES } from '../../domain/types';
import { listCatalogItems, type CatalogItem } from './catalog';
import { loadCatalogRecords } from './catalogRecords';

function listNamesWhere(predicate: (item: CatalogItem) => boolean) {
  return listCatalogItems('en')
    .filter(predicate)
    .map(({ food }) => food.name);
}

function listDuplicates(values: string[]) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

describe.each(LANGUAGES)('in language %s', (language) => {
  const items = listCatalogItems(language);
  const foods = items.map((item) => item.food);
  const servings = foods.flatMap((food) => food.servings);
  const names = items.flatMap(({ food, synonyms }) => [food.name, ...synonyms]);

  test('there are at least 1,200 foods', () => {
    expect(foods.length).toBeGreaterThanOrEqual(1200);
  });

  test('every food passes the storage schema', () => {
    expect(foods.filter((food) => !foodSchema.safeParse(food).success)).toEqual([]);
  });

  test('every serving passes the storage schema', () => {
    expect(servings.filter((serving) => !servingSchema.safeParse(serving).success)).toEqual([]);
  });

  test('a name or synonym belongs to one food', () => {
    expect(listDuplicates(names.map((name) => name.toLowerCase()))).toEqual([]);
  });

  test('no food has two servings with the same label', () => {
    expect(listDuplicates(servings.map(({ foodId, label }) => `${foodId} ${label}`))).toEqual([]);
  });

  test.each([
    'quark',
    'topfen',
    'skyr',
    'kefir',
    'greek',
    'griechisch',
    'pesto',
    'oat milk',
    'hafermilch',
  ])('no food stands in for %s, which USDA SR24 lacks', (word) => {
    expect(names.filter((name) => normalizeSearchText(name).startsWith(word))).toEqual([]);
  });
});

test('the committed data holds the current label tables', () => {
  const labelTexts = FOOD_CATEGORIES.flatMap((category) =>
    readFoodLabels(category).map(({ usdaId, en, de, popularity, servings }) => [
      `usda-${usdaId}`,
      { en, de },
      category,
      popularity,
      servings.map(({ unit }) => unit),
    ]),
  );
  const recordTexts = Object.entries(loadCatalogRecords()).map(
    ([foodId, [names, category, popularity, , , servings]]) => [
      foodId,
      names,
      category,
      popularity,
      servings.map(([unit]) => unit),
    ],
  );

  expect(recordTexts).toEqual(labelTexts);
});

test('every food has exactly one default serving', () => {
  expect(
    listNamesWhere(({ food }) => food.servings.filter((serving) => serving.isDefault).length !== 1),
  ).toEqual([]);
});

test('no default serving exceeds 400 g or ml', () => {
  expect(listNamesWhere(({ food }) => food.servings[0].amount > 400)).toEqual([]);
});

test('drinks are stored per 100 ml, except for their powders', () => {
  const drinkCategories = ['drinks', 'hotDrinks', 'alcohol'];

  expect(
    listNamesWhere(
      ({ food, category }) => drinkCategories.includes(category) && food.baseUnit !== 'ml',
    ),
  ).toEqual([
    'Instant coffee powder',
    'Instant cappuccino powder, sweetened',
    'Drinking chocolate powder',
  ]);
});

test('energy is within 25% or 25 kcal of the energy of the macros, with known exceptions', () => {
  const outliers = listNamesWhere(({ food, category }) => {
    const macroKcal =
      4 * (food.protein100 + food.carbs100) + 9 * food.fat100 + 2 * (food.fiber100 ?? 0);
    return (
      category !== 'alcohol' &&
      Math.abs(macroKcal - food.kcal100) > Math.max(25, 0.25 * food.kcal100)
    );
  });

  // Vanilla extract holds alcohol. USDA counts the others as only partly digestible.
  expect(outliers).toEqual([
    'Oat bran',
    'Wheat bran',
    'Vanilla extract',
    'Baking powder',
    'Spirulina, dried',
    'Chewing gum, sugar-free',
    'Cocoa powder, unsweetened',
  ]);
});

test.each([
  ['Banana', 89, 'medium', 118],
  ['Egg', 143, 'egg', 50],
  ['Rye bread', 258, 'slice', 32],
  ['White rice, cooked', 130, 'portion', 158],
  ['Peanut butter', 588, 'tbsp', 16],
  ['Lard', 900, 'tbsp', 12.8],
  ['Whole milk', 62.91, 'glass', 237],
  ['Vodka', 217.15, 'shot', 44],
])('%s has %d kcal per 100 and defaults to 1 %s of %d', (name, kcal100, label, amount) => {
  const food = getCatalogFood(name);

  expect([food.kcal100, food.servings[0]]).toMatchObject([kcal100, { label, amount }]);
});
