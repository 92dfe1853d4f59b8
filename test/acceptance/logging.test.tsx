import { fireEvent, screen } from '@testing-library/react-native';
import { listEntriesByDate } from '../../src/database/entryRepository';
import { buildFood, buildFoodEntry, TODAY, TOMORROW, YESTERDAY } from '../builders';
import { isWriteStatement } from '../fakes/sqlConnection';
import type { SeedData } from '../seedData';
import {
  fillField,
  fillFields,
  getField,
  pressButton,
  renderApp,
  selectOption,
  waitUntilIdle,
} from './app';

const bread = buildFood();

async function openAmountSheet(data: SeedData = {}) {
  const app = await renderApp({ foods: [bread], ...data });
  await pressButton('Add to Breakfast');
  await fillField('Search foods', 'House bread');
  await pressButton(/^House bread/);
  return app;
}

async function openQuickEntry() {
  const app = await renderApp();
  await pressButton('Add');
  await pressButton('Quick entry');
  return app;
}

describe('acceptance check 1: fresh install, first food', () => {
  test('a fresh install shows the empty state and no remainder', async () => {
    await renderApp();

    expect(screen.getByText('Nothing logged yet')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Set a target' })).toBeVisible();
    expect(screen.queryByText('kcal left')).toBeNull();
  });

  test('two slices of a new food show as 200 kcal in breakfast, also after a restart', async () => {
    const { restartApp } = await renderApp();

    await pressButton('Add to Breakfast');
    await pressButton(/^Create food/);
    await pressButton('Add serving');
    await fillFields({ Name: 'Rye loaf', Calories: '250', 'Serving name': 'slice', Amount: '40' });
    await pressButton('Save food');
    await fillField('Quantity', '2');
    await pressButton('Save');
    expect(screen.getByRole('heading', { name: 'Breakfast, 200 kcal' })).toBeVisible();

    await restartApp();
    expect(screen.getByLabelText('Rye loaf, 2 × slice (80 g), 200 kcal')).toBeVisible();
  });
});

describe('Amount sheet', () => {
  test('opens on one default serving for a food that was never logged', async () => {
    await openAmountSheet();

    expect(screen.getByRole('radio', { name: '1 slice (40 g)' })).toBeChecked();
    expect(getField('Quantity')).toHaveDisplayValue('1');
  });

  test('opens on the amount last used for the food', async () => {
    await openAmountSheet({ entries: [buildFoodEntry(bread, { date: YESTERDAY, quantity: 3 })] });

    expect(getField('Quantity')).toHaveDisplayValue('3');
  });

  test('previews kcal and macros while the quantity is typed', async () => {
    await openAmountSheet();
    await fillField('Quantity', '2');

    expect(screen.getByLabelText('200 kcal, Protein 7.2 g, Carbs 34.4 g, Fat 2.8 g')).toBeVisible();
  });

  test('previews an unknown nutrient as a dash and zero as a value', async () => {
    await openAmountSheet({ foods: [buildFood({ protein100: null, fat100: 0 })] });

    expect(screen.getByLabelText('100 kcal, Protein –, Carbs 17.2 g, Fat 0 g')).toBeVisible();
  });

  test('keeps the amount when a serving is switched to grams', async () => {
    await openAmountSheet();
    await pressButton('More');
    await selectOption('Grams');

    expect(getField('Quantity')).toHaveDisplayValue('80');
  });

  test('reads "1,000" grams as one thousand', async () => {
    await openAmountSheet();
    await selectOption('Grams');
    await fillField('Quantity', '1,000');
    await pressButton('Save');

    expect(screen.getByLabelText('House bread, 1,000 g, 2,500 kcal')).toBeVisible();
  });

  test('stores ounces as grams', async () => {
    const { database } = await openAmountSheet({ settings: { unitSystem: 'imperial' } });
    await selectOption('Ounces');
    await fillField('Quantity', '2');
    await pressButton('Save');

    expect(screen.getByLabelText('House bread, 2 oz, 142 kcal')).toBeVisible();
    expect(await listEntriesByDate(database, TODAY)).toMatchObject([{ quantity: 56.699 }]);
  });

  test.each(['', '0', '10001'])('states the allowed quantities for "%s"', async (text) => {
    await openAmountSheet();
    await fillField('Quantity', text);
    await pressButton('Save');

    expect(screen.getByText('Enter a value above 0, up to 10,000.')).toBeVisible();
  });

  test('stores an entry above 5,000 kcal only after confirmation', async () => {
    const { database } = await openAmountSheet();
    await fillField('Quantity', '150');
    await pressButton('Save');
    expect(screen.getByText('Log 15,000 kcal?')).toBeVisible();
    expect(await listEntriesByDate(database, TODAY)).toEqual([]);

    await pressButton('Log it');
    expect(screen.getByRole('heading', { name: 'Breakfast, 15,000 kcal' })).toBeVisible();
  });

  test('stores one entry for a double tap on Save', async () => {
    const { database } = await openAmountSheet();
    const saveButton = screen.getByRole('button', { name: 'Save' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await waitUntilIdle();

    expect(await listEntriesByDate(database, TODAY)).toHaveLength(1);
  });

  test('logs to a changed date and meal, and shows that day', async () => {
    const { database } = await openAmountSheet();
    await pressButton('Date: Today');
    await selectOption('Tomorrow');
    await pressButton('Done');
    await pressButton('Meal: Breakfast');
    await selectOption('Dinner');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Date: Tomorrow' })).toBeVisible();
    expect(await listEntriesByDate(database, TOMORROW)).toMatchObject([{ meal: 'dinner' }]);
  });

  test('shows an error and keeps its values when the write fails', async () => {
    const { connection } = await openAmountSheet();
    connection.shouldFail = isWriteStatement;
    await fillField('Quantity', '2,5');
    await pressButton('Save');

    expect(screen.getByText('Couldn’t save. Nothing was changed. Try again.')).toBeOnTheScreen();
    expect(getField('Quantity')).toHaveDisplayValue('2,5');
  });
});

describe('Quick entry', () => {
  test('is shown as "Quick entry" when it has no label', async () => {
    await openQuickEntry();
    await fillField('Calories', '350');
    await pressButton('Save');

    expect(screen.getByLabelText('Quick entry, 350 kcal')).toBeVisible();
  });

  test.each([
    ['2.000', 2000],
    ['350,5', 351],
  ])('stores "%s" as %d kcal with unknown macros', async (text, kcal) => {
    const { database } = await openQuickEntry();
    await fillField('Calories', text);
    await pressButton('Save');

    expect(await listEntriesByDate(database, TODAY)).toMatchObject([{ kcal, protein: null }]);
  });

  test('requires kcal', async () => {
    await openQuickEntry();
    await pressButton('Save');

    expect(screen.getByText('Enter a value from 0 to 10,000.')).toBeVisible();
  });

  test('defaults to the meal of the time of day when opened from the plus menu', async () => {
    jest.setSystemTime(new Date(`${TODAY}T19:00:00`));
    await openQuickEntry();

    expect(screen.getByRole('button', { name: 'Meal: Dinner' })).toBeVisible();
  });
});
