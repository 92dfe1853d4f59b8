import { FlashList } from '@shopify/flash-list';
import { act, screen } from '@testing-library/react-native';
import { createBaseUnitPortion } from '../../src/domain/portions';
import { buildFood } from '../builders';
import { fillField, getField, pressButton, selectOption, waitUntilIdle } from './app';
import { listFoodNames, renderFoodsTab, selectFoodAction } from './foodsTab';

const bread = buildFood();
const granola = buildFood({ name: 'Nut granola', source: 'online' });
const toast = buildFood({
  name: 'Sunday toast',
  recipe: {
    ingredients: [{ ...bread, ...createBaseUnitPortion(80), foodId: bread.id }],
    portionCount: 2,
    cookedWeightGrams: null,
  },
});
const foods = [bread, granola, toast];

test('"All" lists stored foods and built-in foods', async () => {
  await renderFoodsTab({ foods });

  expect(listFoodNames()).toEqual(
    expect.arrayContaining(['House bread', 'Nut granola', 'Sunday toast', 'Acorn squash, baked']),
  );
});

test.each([
  ['Own', ['House bread', 'Sunday toast']],
  ['Recipes', ['Sunday toast']],
  ['Online', ['Nut granola']],
])('the filter "%s" lists %j', async (filterLabel, expected) => {
  await renderFoodsTab({ foods });
  await selectOption(filterLabel);

  expect(listFoodNames().sort()).toEqual(expected);
});

test('built-in foods can be browsed by category', async () => {
  await renderFoodsTab({ foods });
  await selectOption('Common');
  await pressButton('Category: All categories');
  await selectOption('Eggs');

  expect(screen.getByLabelText('Boiled egg, 1 egg (50 g) · 78 kcal')).toBeVisible();
  expect(listFoodNames()).not.toContain('Acorn squash, baked');
});

test('a search finds stored and built-in foods', async () => {
  await renderFoodsTab({ foods: [bread, buildFood({ name: 'Müsli' })] });
  await fillField('Search foods', 'muesli');

  expect(listFoodNames()).toEqual(expect.arrayContaining(['Müsli', 'Muesli']));
  expect(listFoodNames()).not.toContain('House bread');
});

test('reaching the end of the list loads the next 50 foods', async () => {
  await renderFoodsTab();
  const getList = () => screen.UNSAFE_getByType(FlashList);
  expect(getList().props.data).toHaveLength(50);
  act(() => getList().props.onEndReached());
  await waitUntilIdle();

  expect(getList().props.data).toHaveLength(100);
});

test('a food without calories is flagged', async () => {
  await renderFoodsTab({ foods: [{ ...granola, kcal100: null }] });

  expect(screen.getByLabelText('Nut granola, Incomplete')).toBeVisible();
});

test('a recipe is edited in the recipe editor', async () => {
  await renderFoodsTab({ foods });
  await selectFoodAction('Sunday toast', 'Edit food');

  expect(screen.getByRole('heading', { name: 'Edit recipe' })).toBeVisible();
});

describe('empty states', () => {
  test.each([
    ['Own', 'No foods of your own yet', 'Create food', 'New food'],
    ['Recipes', 'No recipes yet', 'Create recipe', 'New recipe'],
    ['Online', 'No online foods yet', 'Scan a product', 'Scan barcode'],
  ])('"%s" says "%s" and offers "%s"', async (filterLabel, title, actionLabel, nextTitle) => {
    await renderFoodsTab();
    await selectOption(filterLabel);
    expect(screen.getByRole('heading', { name: title })).toBeVisible();
    await pressButton(actionLabel);

    expect(screen.getByRole('heading', { name: nextTitle })).toBeVisible();
  });

  test('a search without a match offers to create the food under that name', async () => {
    await renderFoodsTab();
    await fillField('Search foods', 'Skyr');
    await pressButton('Create food');

    expect(getField('Name')).toHaveDisplayValue('Skyr');
  });

  test('a search without a match under a filter offers to search all foods', async () => {
    await renderFoodsTab({ foods });
    await selectOption('Online');
    await fillField('Search foods', 'house bread');
    await pressButton('Search all foods');

    expect(listFoodNames()).toContain('House bread');
  });
});

describe('online search', () => {
  test('typing sends no request', async () => {
    const { services } = await renderFoodsTab();
    await fillField('Search foods', 'flapjack');

    expect(services.foodLookup.requests).toEqual([]);
  });

  test('a food that is not on the phone can be looked up', async () => {
    await renderFoodsTab();
    await fillField('Search foods', 'flapjack');
    await pressButton(/^Search online for “flapjack”/);

    expect(screen.getByText('Honey oat flapjack')).toBeVisible();
  });
});
