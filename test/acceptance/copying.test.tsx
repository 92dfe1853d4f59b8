import { fireEvent, screen } from '@testing-library/react-native';
import { listEntriesByDate } from '../../src/database/entryRepository';
import {
  buildFood,
  buildFoodEntry,
  buildQuickEntry,
  TODAY,
  TOMORROW,
  YESTERDAY,
} from '../builders';
import { longPressButton, pressButton, renderApp, selectOption, waitUntilIdle } from './app';

const bread = buildFood();
const entries = [
  buildFoodEntry(bread),
  buildQuickEntry({ label: 'Latte', kcal: 120, protein: 6.5 }),
  buildQuickEntry({ label: 'Soup', kcal: 310, meal: 'dinner' }),
];

// The food has changed since it was logged, so a copy that is recalculated would differ.
const data = { foods: [{ ...bread, kcal100: 300 }], entries };

async function copyDayTo(dayName: string) {
  await pressButton('Day options');
  await pressButton('Copy day to…');
  await selectOption(dayName);
  await pressButton('Copy');
}

async function moveBreadToLunch() {
  await longPressButton(/^House bread/);
  await pressButton('Move to meal…');
  await selectOption('Lunch');
}

test('acceptance check 3: a copied day has the same nutrients and leaves the originals', async () => {
  const { database } = await renderApp(data);
  await copyDayTo('Tomorrow');

  expect(await listEntriesByDate(database, TOMORROW)).toMatchObject([
    { label: 'House bread', meal: 'breakfast', kcal: 200, protein: 7.2, carbs: 34.4, fat: 2.8 },
    { label: 'Latte', meal: 'breakfast', kcal: 120, protein: 6.5, carbs: null, fat: null },
    { label: 'Soup', meal: 'dinner', kcal: 310, protein: null, carbs: null, fat: null },
  ]);
  expect(await listEntriesByDate(database, TODAY)).toEqual(entries);
});

test('copying a day onto itself duplicates its entries', async () => {
  await renderApp(data);
  await copyDayTo('Today');

  expect(screen.getByLabelText('1,260 kcal eaten')).toBeVisible();
});

test('Undo removes only the copies', async () => {
  const { database } = await renderApp(data);
  await copyDayTo('Today');
  await pressButton('Undo');

  expect(await listEntriesByDate(database, TODAY)).toEqual(entries);
});

test('a copied meal keeps its meal', async () => {
  const { database } = await renderApp(data);
  await pressButton('Dinner options');
  await pressButton('Copy meal to…');
  await pressButton('Copy');

  expect(await listEntriesByDate(database, TOMORROW)).toMatchObject([
    { label: 'Soup', meal: 'dinner' },
  ]);
});

test.each([
  ['a long press', longPressButton],
  ['Entry Edit', pressButton],
])('an entry is copied to another meal from %s', async (_, openEntry) => {
  const { database } = await renderApp(data);
  await openEntry(/^House bread/);
  await pressButton('Copy to…');
  await pressButton('Meal: Breakfast');
  await selectOption('Snacks');
  await pressButton('Copy');

  expect(await listEntriesByDate(database, TOMORROW)).toMatchObject([{ meal: 'snack', kcal: 200 }]);
});

test('a moved entry keeps its snapshot', async () => {
  await renderApp(data);
  await moveBreadToLunch();

  expect(screen.getByRole('heading', { name: 'Lunch, 200 kcal' })).toBeVisible();
});

test('Undo moves an entry back', async () => {
  await renderApp(data);
  await moveBreadToLunch();
  await pressButton('Undo');

  expect(screen.getByRole('heading', { name: 'Breakfast, 320 kcal' })).toBeVisible();
});

test('a screen reader can run a long-press action directly', async () => {
  await renderApp(data);
  fireEvent(screen.getByRole('button', { name: /^Soup/ }), 'accessibilityAction', {
    nativeEvent: { actionName: 'Delete' },
  });
  await waitUntilIdle();

  expect(screen.getByLabelText('320 kcal eaten')).toBeVisible();
});

test('an empty meal offers yesterday’s, calculated from the current foods', async () => {
  await renderApp({ ...data, entries: entries.map((entry) => ({ ...entry, date: YESTERDAY })) });
  await pressButton('Same as yesterday, House bread + Latte · 360 kcal');

  expect(screen.getByRole('heading', { name: 'Breakfast, 360 kcal' })).toBeVisible();
});

test('opening a sheet dismisses the toast that would cover its actions', async () => {
  await renderApp(data);
  await moveBreadToLunch();
  await pressButton('Day options');

  expect(screen.queryByText('Moved to Lunch', { includeHiddenElements: true })).toBeNull();
});
