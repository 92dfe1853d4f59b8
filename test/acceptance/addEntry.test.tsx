import { fireEvent, screen } from '@testing-library/react-native';
import { listEntriesByDate } from '../../src/database/entryRepository';
import { findFoodById } from '../../src/database/foodRepository';
import { buildFood, buildFoodEntry, TODAY, YESTERDAY } from '../builders';
import {
  advanceTime,
  fillField,
  getField,
  longPressButton,
  pressButton,
  selectOption,
  waitUntilIdle,
} from './app';
import { listFoodRowLabels, renderFoodSearch } from './foodSearch';

const bread = buildFood();
const soup = buildFood({ name: 'Leek stew', servings: [] });
const skyr = buildFood({ name: 'Skyr', servings: [], isFavorite: true });
const history = {
  foods: [bread, soup, skyr],
  entries: [
    buildFoodEntry(bread, { date: YESTERDAY, quantity: 3, createdAt: '2027-01-11T08:00:00.000Z' }),
    buildFoodEntry(soup, {
      date: YESTERDAY,
      meal: 'dinner',
      quantity: 200,
      createdAt: '2027-01-11T19:00:00.000Z',
    }),
  ],
};

const BREAD_ROW = 'House bread, 3 × slice (120 g) · 300 kcal';
const SOUP_ROW = 'Leek stew, 200 g · 500 kcal';

describe('before typing', () => {
  test('the usual foods of the meal come before favorites and other recent foods', async () => {
    await renderFoodSearch(history);

    expect(listFoodRowLabels()).toEqual([BREAD_ROW, 'Skyr, 100 g · 250 kcal', SOUP_ROW]);
  });

  test('the Recent tab starts with the food that was logged last', async () => {
    await renderFoodSearch(history);
    await selectOption('Recent');

    expect(listFoodRowLabels()).toEqual([SOUP_ROW, BREAD_ROW]);
  });

  test('the empty Recent tab leads to the search', async () => {
    await renderFoodSearch();
    await selectOption('Recent');
    await pressButton('Search foods');

    expect(screen.getByRole('radio', { name: 'Search' })).toBeChecked();
  });
});

describe('the add button', () => {
  test('keeps the list open and marks the row', async () => {
    await renderFoodSearch(history);
    await pressButton('Add House bread');

    expect(screen.getByRole('button', { name: 'Add House bread again' })).toBeVisible();
  });

  test('can be undone, which also clears the mark', async () => {
    const { database } = await renderFoodSearch(history);
    await pressButton('Add House bread');
    await pressButton('Undo');

    expect(await listEntriesByDate(database, TODAY)).toEqual([]);
    expect(screen.getByRole('button', { name: 'Add House bread' })).toBeVisible();
  });

  test('stores one entry for a double tap', async () => {
    const { database } = await renderFoodSearch(history);
    const addButton = screen.getByRole('button', { name: 'Add House bread' });
    fireEvent.press(addButton);
    fireEvent.press(addButton);
    await waitUntilIdle();

    expect(await listEntriesByDate(database, TODAY)).toHaveLength(1);
  });

  test('moves no row', async () => {
    await renderFoodSearch({}, 'banana');
    const initialLabels = listFoodRowLabels();
    await pressButton('Add Banana chips');

    expect(initialLabels[0]).toMatch(/^Banana, /);
    expect(listFoodRowLabels()).toEqual(initialLabels);
  });

  test('asks for the kcal of an incomplete food', async () => {
    await renderFoodSearch({ foods: [buildFood({ kcal100: null })] });
    await pressButton('Add House bread');

    expect(screen.getByRole('heading', { name: 'Edit food' })).toBeVisible();
  });

  test('stores an amount that was typed with the name', async () => {
    const { database } = await renderFoodSearch(history, '50 g house bread');
    await pressButton('Add House bread');

    expect(await listEntriesByDate(database, TODAY)).toMatchObject([{ quantity: 50, kcal: 125 }]);
  });

  test('opens the Amount sheet if the typed unit does not fit the food', async () => {
    const { database } = await renderFoodSearch(history, '50 ml house bread');
    await pressButton('Add House bread');

    expect(getField('Quantity')).toBeVisible();
    expect(await listEntriesByDate(database, TODAY)).toEqual([]);
  });
});

describe('search results', () => {
  test('show the user’s foods above the common foods', async () => {
    await renderFoodSearch(history, 'bread');

    const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);
    expect(headings).toEqual(['Your foods', 'Common foods']);
    expect(listFoodRowLabels()[0]).toBe(BREAD_ROW);
  });

  test('grow on "Show more"', async () => {
    await renderFoodSearch({}, 'bread');
    expect(listFoodRowLabels()).toHaveLength(6);
    await pressButton('Show more: Common foods');

    expect(listFoodRowLabels().length).toBeGreaterThan(6);
  });

  test('offer the online search for a missing food without sending a request', async () => {
    const { services } = await renderFoodSearch({}, '250 g quark');

    expect(screen.getByRole('button', { name: /^Search online for “quark”/ })).toBeVisible();
    expect(services.foodLookup.requests).toEqual([]);
  });

  test('keep an unknown word after a number in the online query', async () => {
    await renderFoodSearch({}, '1 oat milk');

    expect(screen.getByRole('button', { name: /^Search online for “oat milk”/ })).toBeVisible();
  });

  test('are the suggestions at that amount while only an amount is typed', async () => {
    await renderFoodSearch(history, '50 g');

    expect(listFoodRowLabels()[0]).toBe('House bread, 50 g · 125 kcal');
  });

  test('offer to create a missing food under the typed name', async () => {
    await renderFoodSearch({}, '250 g Quark');
    await pressButton(/^Create food/);

    expect(getField('Name')).toHaveDisplayValue('Quark');
  });

  test('return after a visit to another tab', async () => {
    await renderFoodSearch(history, 'house');
    await selectOption('Recent');
    await selectOption('Search');

    expect(listFoodRowLabels()).toEqual([BREAD_ROW]);
  });
});

test('the search index is built only after Add Entry has opened', async () => {
  const { connection } = await renderFoodSearch(history);
  const hasLoadedIndex = () =>
    connection.statements.some(({ statement }) => statement.includes('total_changes'));
  expect(hasLoadedIndex()).toBe(false);

  await advanceTime(1_000);
  expect(hasLoadedIndex()).toBe(true);
});

describe('a long press on a row', () => {
  test('stars the food', async () => {
    const { database } = await renderFoodSearch(history);
    await longPressButton(BREAD_ROW);
    await pressButton('Add to favorites');

    expect(await findFoodById(database, bread.id)).toMatchObject({ isFavorite: true });
  });

  test('copies the food, and the results then include the copy', async () => {
    await renderFoodSearch(history, 'house');
    await longPressButton(BREAD_ROW);
    await pressButton('Use as template');
    await fillField('Name', 'House toast');
    await pressButton('Save food');

    expect(listFoodRowLabels()).toContain('House toast, 1 slice (40 g) · 100 kcal');
  });
});
