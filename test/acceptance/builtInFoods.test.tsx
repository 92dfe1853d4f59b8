import { act, screen } from '@testing-library/react-native';
import { findFoodById } from '../../src/database/foodRepository';
import { buildFoodEntry } from '../builders';
import { getCatalogFood } from '../catalogFoods';
import { configureDevice, GERMAN } from '../fakes/device';
import { fillField, pressButton, renderApp, selectOption, waitUntilIdle } from './app';
import { openFoodDetails, renderFoodsTab, selectFoodAction } from './foodsTab';

const ryeBread = getCatalogFood('Rye bread');
const LOGGED_IN_ENGLISH = { foods: [ryeBread], entries: [buildFoodEntry(ryeBread)] };

async function findBananaInFoodsTab() {
  const app = await renderFoodsTab();
  await fillField('Search foods', 'banana');
  return app;
}

async function switchToGerman() {
  act(() => configureDevice({ locales: [GERMAN] }));
  await waitUntilIdle();
}

test('a built-in food is stored once it is logged', async () => {
  const { database } = await findBananaInFoodsTab();
  await pressButton('Add Banana');
  expect(await findFoodById(database, 'usda-09040')).toBeNull();
  await pressButton('Save');

  expect(screen.getByLabelText('Banana, 1 medium (118 g), 105 kcal')).toBeVisible();
  expect(await findFoodById(database, 'usda-09040')).toMatchObject({ source: 'builtin' });
});

test('a built-in food can be neither edited nor deleted', async () => {
  await findBananaInFoodsTab();
  await openFoodDetails('Banana');

  expect(screen.getByText('Common food · per 100 g')).toBeVisible();
  expect(screen.queryByRole('button', { name: /^(Edit|Delete)/ })).toBeNull();
});

test('a built-in food is a template for an own food', async () => {
  await findBananaInFoodsTab();
  await selectFoodAction('Banana', 'Use as template');
  await fillField('Calories', '100');
  await pressButton('Save food');
  await selectOption('Own');

  expect(screen.getByLabelText('Banana, 1 medium (118 g) · 118 kcal')).toBeVisible();
});

test('a built-in food keeps its star', async () => {
  await findBananaInFoodsTab();
  await selectFoodAction('Banana', 'Add to favorites');
  await openFoodDetails('Banana');

  expect(screen.getByRole('button', { name: 'Remove from favorites' })).toBeVisible();
});

describe('after a switch to German', () => {
  test('an entry shows the German name and serving', async () => {
    await renderApp(LOGGED_IN_ENGLISH);
    await switchToGerman();

    expect(screen.getByLabelText('Roggenmischbrot, 2 × Scheibe (64 g), 165 kcal')).toBeVisible();
  });

  test('Entry Edit offers the German servings', async () => {
    await renderApp(LOGGED_IN_ENGLISH);
    await switchToGerman();
    await pressButton(/^Roggenmischbrot,/);

    expect(screen.getByRole('radio', { name: '1 Scheibe (32 g)' })).toBeChecked();
  });

  test('the open Foods tab lists German names', async () => {
    await renderFoodsTab();
    await switchToGerman();

    expect(screen.getByLabelText('Aal, gegart, 1 Portion (85 g) · 201 kcal')).toBeVisible();
  });
});
