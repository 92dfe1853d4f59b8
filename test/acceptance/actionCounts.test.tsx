import { fireEvent } from '@testing-library/react-native';
import { listEntriesByDate } from '../../src/database/entryRepository';
import { findWeightByDate } from '../../src/database/weightRepository';
import { buildFood, buildFoodEntry, buildQuickEntry, TODAY, YESTERDAY } from '../builders';
import { BARCODES } from '../fakes/products';
import { fillField, pressButton, renderApp } from './app';
import { typeQuery } from './foodSearch';
import { scanBarcode } from './scanning';

const bread = buildFood();
const history = {
  foods: [bread],
  entries: [
    buildFoodEntry(bread, { date: YESTERDAY, quantity: 3 }),
    buildQuickEntry({ date: YESTERDAY, label: 'Latte', kcal: 120 }),
  ],
};

const { press, changeText } = fireEvent;
let actionCount = 0;

// Counts the events that reach the app. A field that does not focus itself also costs a tap.
beforeEach(() => {
  actionCount = 0;
  jest.spyOn(fireEvent, 'press').mockImplementation((control) => {
    actionCount += 1;
    return press(control);
  });
  jest.spyOn(fireEvent, 'changeText').mockImplementation((field, text) => {
    actionCount += field.props.autoFocus ? 1 : 2;
    return changeText(field, text);
  });
});

test('repeating yesterday’s breakfast takes 1 action', async () => {
  const { database } = await renderApp(history);
  await pressButton(/^Same as yesterday/);

  expect(await listEntriesByDate(database, TODAY)).toMatchObject([
    { meal: 'breakfast', label: 'House bread', kcal: 300 },
    { meal: 'breakfast', label: 'Latte', kcal: 120 },
  ]);
  expect(actionCount).toBe(1);
});

test('a recent food at its last amount takes 2 actions', async () => {
  const { database } = await renderApp(history);
  await pressButton('Add to Lunch');
  await pressButton('Add House bread');

  expect(await listEntriesByDate(database, TODAY)).toMatchObject([{ meal: 'lunch', quantity: 3 }]);
  expect(actionCount).toBe(2);
});

test('three foods with amounts take 3 actions on a fresh install', async () => {
  const { database } = await renderApp();
  await pressButton('Add to Breakfast');
  await typeQuery('2 eggs, 30 g oats, banana');
  await pressButton('Add all');

  expect(await listEntriesByDate(database, TODAY)).toMatchObject([
    { label: 'Egg', quantity: 2, servingAmount: 50 },
    { label: 'Oats', quantity: 30, servingAmount: 1 },
    { label: 'Banana', quantity: 1, servingAmount: 118 },
  ]);
  expect(actionCount).toBe(3);
});

test('scanning a product takes 2 actions', async () => {
  const { database, services } = await renderApp();
  await pressButton('Scan barcode');
  await scanBarcode(services, BARCODES.granola);
  await pressButton('Save');

  expect(await listEntriesByDate(database, TODAY)).toMatchObject([
    { label: 'Crunchy oat granola' },
  ]);
  expect(actionCount).toBe(2);
});

test('a quick entry of 350 kcal takes 3 actions', async () => {
  const { database } = await renderApp();
  await pressButton('Add to Dinner');
  await typeQuery('350');
  await pressButton('Add 350 kcal');

  expect(await listEntriesByDate(database, TODAY)).toMatchObject([
    { kind: 'quick', meal: 'dinner', kcal: 350 },
  ]);
  expect(actionCount).toBe(3);
});

test('recording a weight takes 3 actions', async () => {
  const { database } = await renderApp();
  await pressButton('Add weight');
  await fillField('Weight', '74.8');
  await pressButton('Save');

  expect(await findWeightByDate(database, TODAY)).toMatchObject({ weightKg: 74.8 });
  expect(actionCount).toBe(3);
});
