import { screen } from '@testing-library/react-native';
import { findCatalogItem } from '../../src/services/catalog/catalog';
import { buildFoodEntry, buildQuickEntry, buildTargetSet, YESTERDAY } from '../builders';
import type { SeedData } from '../seedData';
import { buildLinearWeights } from '../weightSeries';
import { fillField, openTab, pressButton, renderApp, selectOption } from './app';
import { performAccessibilityAction } from './screenReader';

const journal = {
  targetSets: [buildTargetSet(2000)],
  entries: [
    buildQuickEntry({ date: '2026-12-20', kcal: 2400, protein: 100, carbs: 175, fat: 100 }),
    buildQuickEntry({ date: YESTERDAY, kcal: 1800 }),
  ],
};

async function openStatistics(data: SeedData = {}) {
  const app = await renderApp(data);
  await openTab('Statistics');
  return app;
}

async function pickCustomDate(fieldName: RegExp, date: string) {
  await selectOption('Custom');
  await pressButton(fieldName);
  await fillField('Date', date);
  await pressButton('Done');
}

function selectLastBar() {
  return performAccessibilityAction(/^Calorie chart/, 'decrement');
}

async function addQuickEntry(kcalText: string) {
  await pressButton('Add');
  await pressButton('Quick entry');
  await fillField('Calories', kcalText);
  await pressButton('Save');
}

test('without data the empty state shows', async () => {
  await openStatistics();

  expect(screen.getByText('Log food to see statistics')).toBeVisible();
});

test('the tiles show the average and the days within target, with the logged days', async () => {
  await openStatistics(journal);

  expect(screen.getByText('2,100 kcal')).toBeVisible();
  expect(screen.getByText('over 2 logged days')).toBeVisible();
  expect(screen.getByText('1 of 2 days')).toBeVisible();
});

test('without a target the tile offers to set one', async () => {
  await openStatistics({ entries: journal.entries });

  expect(screen.getByRole('button', { name: /Set a target/ })).toBeVisible();
});

test.each([
  ['7 days', 'Jan 6, 2027'],
  ['30 days', 'Dec 14, 2026'],
  ['90 days', 'Oct 15, 2026'],
])('the range "%s" runs from %s to today', async (optionName, startDate) => {
  await openStatistics(journal);
  await selectOption(optionName);

  expect(screen.getByLabelText(new RegExp(`chart, ${startDate} to Jan 12, 2027`))).toBeVisible();
});

test('a custom range ends on the picked date', async () => {
  await openStatistics(journal);
  await pickCustomDate(/^To:/, '2026-12-20');

  expect(screen.getByText('0 of 1 day')).toBeVisible();
});

test('an end before the start moves the start too', async () => {
  await openStatistics(journal);
  await pickCustomDate(/^To:/, '2026-11-01');

  expect(screen.getByRole('button', { name: 'From: Nov 1, 2026' })).toBeVisible();
});

test('a selected bar shows its value and opens its day', async () => {
  await openStatistics(journal);
  await selectLastBar();
  await pressButton('Yesterday, Target 2,000 kcal, 1,800 kcal');

  expect(screen.getByRole('button', { name: 'Date: Yesterday' })).toBeVisible();
});

test('a selected week opens its days', async () => {
  await openStatistics(journal);
  await pickCustomDate(/^From:/, '2026-01-01');
  await selectLastBar();
  await performAccessibilityAction(/^Calorie chart/, 'decrement');
  await pressButton(/^Dec 14 – Dec 20, 2026/);

  expect(screen.getByLabelText(/^Calorie chart, Dec 14, 2026 to Dec 20, 2026/)).toBeVisible();
});

test('the macro split averages known values and shows a dash for unknown ones', async () => {
  await openStatistics(journal);

  expect(screen.getByLabelText('Fat, 100 g, 45%')).toBeVisible();
  expect(screen.getByLabelText('Salt –')).toBeVisible();
});

test('weights alone show their chart, change and weekly rate', async () => {
  await openStatistics({ weights: buildLinearWeights() });

  expect(screen.getByLabelText(/^Weight chart/)).toBeVisible();
  expect(screen.getByText('From 77.9 to 75.0 kg')).toBeVisible();
  expect(screen.getByText('−0.7 kg/week')).toBeVisible();
});

test('a built-in top food follows the app language', async () => {
  const { food } = findCatalogItem('usda-09040', 'en');
  const entries = [buildFoodEntry(food, { kcal: 210 })];
  await renderApp({ foods: [food], entries, settings: { language: 'de' } });
  await openTab('Statistik');

  expect(screen.getByLabelText('Banane, 210 kcal, 1 Eintrag')).toBeVisible();
});

describe('logging while another tab is selected', () => {
  async function logFromJournal() {
    const app = await openStatistics();
    await openTab('Journal');
    app.connection.statements.length = 0;
    await addQuickEntry('350');
    return app;
  }

  test('does not read the statistics', async () => {
    const { connection } = await logFromJournal();

    expect(connection.statements.filter(({ statement }) => /totalKcal/.test(statement))).toEqual(
      [],
    );
  });

  test('shows in the statistics on return', async () => {
    await logFromJournal();
    await openTab('Statistics');

    expect(screen.getByLabelText('Quick entry, 350 kcal, 1 entry')).toBeVisible();
  });
});
