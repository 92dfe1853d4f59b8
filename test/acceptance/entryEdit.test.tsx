import { screen } from '@testing-library/react-native';
import { listEntriesByDate } from '../../src/database/entryRepository';
import type { FoodWithServings } from '../../src/domain/types';
import { buildFood, buildFoodEntry, buildQuickEntry, TODAY } from '../builders';
import { fillField, pressButton, renderApp } from './app';

const bread = buildFood();

/** Opens an entry of two slices (200 kcal) whose food has since had `changes`. */
async function openEntry(changes: Partial<FoodWithServings> = {}) {
  await renderApp({ foods: [{ ...bread, ...changes }], entries: [buildFoodEntry(bread)] });
  await pressButton(/^House bread/);
}

test('an edited entry is calculated from the current food', async () => {
  await openEntry({ kcal100: 300 });
  expect(screen.getByLabelText(/^240 kcal/)).toBeVisible();
  await pressButton('Save');

  expect(screen.getByLabelText('House bread, 2 × slice (80 g), 240 kcal')).toBeVisible();
});

test.each([
  ['is deleted', { deleted: true }],
  ['has another base unit', { baseUnit: 'ml' }],
])('an edit scales the snapshot when the food %s', async (_, changes) => {
  await openEntry({ ...changes, kcal100: 900 });
  await fillField('Quantity', '3');
  await pressButton('Save');

  expect(screen.getByLabelText('House bread, 3 × slice (120 g), 300 kcal')).toBeVisible();
});

test('saving an unchanged amount in ounces keeps the stored grams', async () => {
  const gramPortion = { servingId: null, servingLabel: null, servingAmount: 1, quantity: 60 };
  const { database } = await renderApp({
    foods: [bread],
    entries: [{ ...buildFoodEntry(bread), ...gramPortion }],
    settings: { unitSystem: 'imperial' },
  });
  await pressButton(/^House bread, 2.12 oz/);
  await pressButton('Save');

  expect(await listEntriesByDate(database, TODAY)).toMatchObject([{ quantity: 60, kcal: 150 }]);
});

test('editing a quick entry keeps the nutrients that the form does not show', async () => {
  const { database } = await renderApp({ entries: [buildQuickEntry({ salt: 1.25 })] });
  await pressButton(/^Quick entry/);
  await fillField('Calories', '420');
  await pressButton('Save');

  expect(await listEntriesByDate(database, TODAY)).toMatchObject([{ kcal: 420, salt: 1.25 }]);
});

test('Delete removes the entry', async () => {
  await openEntry();
  await pressButton('Delete');

  expect(screen.getByText('Nothing logged yet')).toBeVisible();
});

test('Undo restores a deleted entry', async () => {
  await openEntry();
  await pressButton('Delete');
  await pressButton('Undo');

  expect(screen.getByLabelText('House bread, 2 × slice (80 g), 200 kcal')).toBeVisible();
});
