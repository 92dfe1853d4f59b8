import { screen } from '@testing-library/react-native';
import { listEntriesByDate } from '../../src/database/entryRepository';
import { findFoodById } from '../../src/database/foodRepository';
import { buildFood, buildFoodEntry, TODAY, YESTERDAY } from '../builders';
import { isWriteStatement } from '../fakes/sqlConnection';
import {
  fillField,
  fillFields,
  getField,
  longPressButton,
  openTab,
  pressButton,
  renderApp,
  selectOption,
} from './app';
import { listFoodNames, openFoodDetails, renderFoodsTab, selectFoodAction } from './foodsTab';

const bread = buildFood({ salt100: 1.25 });

test('a tap shows the nutrients per 100 g', async () => {
  await renderFoodsTab({ foods: [bread] });
  await openFoodDetails('House bread');

  expect(screen.getByText('My food · per 100 g')).toBeVisible();
  expect(screen.getByLabelText('250 kcal, Protein 9 g, Carbs 43 g, Fat 3.5 g')).toBeVisible();
  expect(screen.getByLabelText('Salt 1.25 g')).toBeVisible();
});

test('a created food appears in the list', async () => {
  await renderFoodsTab();
  await pressButton('Create');
  await pressButton('New food');
  await fillFields({ Name: 'Rye loaf', Calories: '230' });
  await pressButton('Save food');

  expect(screen.getByLabelText('Rye loaf, 100 g · 230 kcal')).toBeVisible();
});

test('"Create" also starts a recipe', async () => {
  await renderFoodsTab();
  await pressButton('Create');
  await pressButton('New recipe');

  expect(screen.getByRole('button', { name: 'Save recipe' })).toBeVisible();
});

test('acceptance check 9: editing a food’s kcal leaves past totals unchanged', async () => {
  await renderFoodsTab({ foods: [bread], entries: [buildFoodEntry(bread, { date: YESTERDAY })] });
  await selectFoodAction('House bread', 'Edit food');
  await fillField('Calories', '400');
  await pressButton('Save food');
  expect(screen.getByLabelText('House bread, 1 slice (40 g) · 160 kcal')).toBeVisible();
  await openTab('Journal');
  await pressButton('Previous day');

  expect(screen.getByRole('heading', { name: 'Breakfast, 200 kcal' })).toBeVisible();
});

test('the add button logs to today, also while the Journal shows another day', async () => {
  const { database } = await renderApp({ foods: [bread] });
  await pressButton('Previous day');
  await openTab('Foods');
  await pressButton('Add House bread');
  await pressButton('Save');

  expect(screen.getByLabelText('House bread, 1 slice (40 g), 100 kcal')).toBeVisible();
  expect(await listEntriesByDate(database, TODAY)).toMatchObject([{ meal: 'breakfast' }]);
});

test('adding an incomplete food asks for its calories first', async () => {
  await renderFoodsTab({ foods: [{ ...bread, kcal100: null }] });
  await pressButton('Add House bread');
  await fillField('Calories', '300');
  await pressButton('Save food');

  expect(screen.getByLabelText(/^120 kcal, Protein/)).toBeVisible();
});

test('a food can be starred', async () => {
  const { database } = await renderFoodsTab({ foods: [bread] });
  await selectFoodAction('House bread', 'Add to favorites');

  expect(await findFoodById(database, bread.id)).toMatchObject({ isFavorite: true });
});

describe('"Use as template"', () => {
  const onlineBread = buildFood({ source: 'online', externalCode: '4006040012344' });

  test('leaves out the barcode', async () => {
    await renderFoodsTab({ foods: [onlineBread] });
    await selectFoodAction('House bread', 'Use as template');

    expect(getField('Barcode')).toHaveDisplayValue('');
  });

  test('creates an own food and leaves the original unchanged', async () => {
    const { database } = await renderFoodsTab({ foods: [onlineBread] });
    await selectFoodAction('House bread', 'Use as template');
    await fillField('Name', 'My bread');
    await pressButton('Save food');
    await selectOption('Own');

    expect(screen.getByLabelText('My bread, 1 slice (40 g) · 100 kcal')).toBeVisible();
    expect(await findFoodById(database, onlineBread.id)).toEqual(onlineBread);
  });
});

describe('"Delete"', () => {
  test('removes the food from the list', async () => {
    await renderFoodsTab({ foods: [bread] });
    await selectOption('Own');
    await selectFoodAction('House bread', 'Delete');

    expect(screen.getByText('No foods of your own yet')).toBeVisible();
  });

  test('is also offered on a long press', async () => {
    await renderFoodsTab({ foods: [bread] });
    await longPressButton(/^House bread/);
    await pressButton('Delete');

    expect(screen.getByText('House bread deleted')).toBeOnTheScreen();
  });

  test('can be undone', async () => {
    await renderFoodsTab({ foods: [bread] });
    await selectFoodAction('House bread', 'Delete');
    await pressButton('Undo');

    expect(screen.getByLabelText('House bread, 1 slice (40 g) · 100 kcal')).toBeVisible();
  });

  test('leaves the food’s entries readable', async () => {
    await renderFoodsTab({ foods: [bread], entries: [buildFoodEntry(bread)] });
    await selectFoodAction('House bread', 'Delete');
    await openTab('Journal');

    expect(screen.getByLabelText('House bread, 2 × slice (80 g), 200 kcal')).toBeVisible();
  });

  test('keeps the food and shows an error if the write fails', async () => {
    const { connection } = await renderFoodsTab({ foods: [bread] });
    connection.shouldFail = isWriteStatement;
    await selectFoodAction('House bread', 'Delete');

    expect(screen.getByText('Couldn’t save. Nothing was changed. Try again.')).toBeOnTheScreen();
    expect(listFoodNames()).toContain('House bread');
  });
});
