import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen } from '@testing-library/react-native';
import { addDays } from '../../src/domain/dates';
import { findCatalogItem } from '../../src/services/catalog/catalog';
import { buildFoodEntry, buildQuickEntry, TODAY } from '../builders';
import type { SeedData } from '../seedData';
import { fillField, pressButton, renderApp, selectOption, waitUntilIdle } from './app';

const entries = [
  buildQuickEntry({ label: 'Pizza', date: '2026-12-30', meal: 'dinner', kcal: 1200 }),
  buildQuickEntry({ label: 'Porridge', date: '2027-01-05' }),
];

async function openJournalSearch(data: SeedData) {
  await renderApp(data);
  await pressButton('Search journal');
}

async function searchInGerman(data: SeedData, query: string) {
  await renderApp({ ...data, settings: { language: 'de' } });
  await pressButton('Im Tagebuch suchen');
  await fillField('Einträge durchsuchen', query);
}

function listResultLabels() {
  return screen
    .queryAllByRole('button', { name: / kcal$/ })
    .map((row) => row.props.accessibilityLabel);
}

describe('acceptance check 6: quick entry', () => {
  async function addQuickEntryToDinner() {
    await renderApp();
    await pressButton('Add to Dinner');
    await selectOption('Quick entry');
    await fillField('Calories', '350');
    await pressButton('Save');
  }

  test('dinner totals 350 kcal', async () => {
    await addQuickEntryToDinner();

    expect(screen.getByRole('heading', { name: 'Dinner, 350 kcal' })).toBeVisible();
  });

  test('Journal Search finds it as "Quick entry", with its date', async () => {
    await addQuickEntryToDinner();
    await pressButton('Search journal');
    await fillField('Search entries', 'quick entry');

    expect(listResultLabels()).toEqual(['Quick entry, Tue, Jan 12 · Dinner, 350 kcal']);
  });
});

test('the latest entries are listed before anything is typed', async () => {
  await openJournalSearch({ entries });

  expect(listResultLabels()).toEqual([
    'Porridge, Tue, Jan 5 · Breakfast, 200 kcal',
    'Pizza, Wed, Dec 30, 2026 · Dinner, 1,200 kcal',
  ]);
});

test('a tap opens the day of the entry', async () => {
  await openJournalSearch({ entries });
  await pressButton(/^Porridge/);

  expect(screen.getByRole('button', { name: 'Date: Tue, Jan 5' })).toBeVisible();
});

test('a query without matches shows the empty state', async () => {
  await openJournalSearch({ entries });
  await fillField('Search entries', 'sushi');

  expect(screen.getByText('No entry found')).toBeVisible();
});

test('an empty journal has its own empty state', async () => {
  await openJournalSearch({});

  expect(screen.getByText('No entries yet')).toBeVisible();
});

test('reaching the end of the list loads the next page', async () => {
  const dailyEntries = Array.from({ length: 60 }, (_, index) =>
    buildQuickEntry({ date: addDays(TODAY, -index) }),
  );
  await openJournalSearch({ entries: dailyEntries });
  expect(screen.UNSAFE_getByType(FlashList).props.data).toHaveLength(50);

  fireEvent(screen.getByText('Latest entries'), 'endReached');
  await waitUntilIdle();

  expect(screen.UNSAFE_getByType(FlashList).props.data).toHaveLength(60);
});

test('in German, an entry without a label is found as "Schnelleintrag"', async () => {
  await searchInGerman({ entries: [buildQuickEntry(), ...entries] }, 'schnelleintrag');

  expect(listResultLabels()).toEqual([expect.stringMatching(/^Schnelleintrag, /)]);
});

test('in German, a built-in food that was logged in English is found as "Banane"', async () => {
  const banana = findCatalogItem('usda-09040', 'en')!.food;
  await searchInGerman(
    { foods: [banana], entries: [buildFoodEntry(banana), ...entries] },
    'banane',
  );

  expect(listResultLabels()).toEqual([expect.stringMatching(/^Banane, /)]);
});
