import { screen } from '@testing-library/react-native';
import { readSettings } from '../../src/database/settingsRepository';
import { buildWeight, TODAY, YESTERDAY } from '../builders';
import type { SeedData } from '../seedData';
import { buildLinearWeights } from '../weightSeries';
import { fillField, openTab, pressButton, renderApp, selectOption } from './app';
import { performAccessibilityAction } from './screenReader';

const weights = [buildWeight('2026-12-30', 75), buildWeight(YESTERDAY, 75), buildWeight(TODAY, 74)];

async function openWeightTab(data: SeedData = {}) {
  const app = await renderApp(data);
  await openTab('Weight');
  return app;
}

function listRowLabels() {
  return screen.getAllByLabelText(/, [\d.]+ kg(,|$)/).map((row) => row.props.accessibilityLabel);
}

test('the first weight replaces the empty state', async () => {
  await openWeightTab();
  expect(screen.getByText('No weights yet')).toBeVisible();
  await pressButton('Add weight');
  await fillField('Weight', '74.8');
  await pressButton('Save');

  expect(screen.getByText('Today · Trend 74.8 kg')).toBeVisible();
});

test('the list is newest first, with the change from the previous weight', async () => {
  await openWeightTab({ weights });

  expect(listRowLabels()).toEqual([
    'Today, 74.0 kg, change −1.0',
    'Yesterday, 75.0 kg, change 0.0',
    'Wed, Dec 30, 2026, 75.0 kg',
  ]);
});

test('each month of the list has one heading', async () => {
  await openWeightTab({ weights });

  expect(screen.getByRole('heading', { name: 'January 2027' })).toBeVisible();
  expect(screen.getByRole('heading', { name: 'December 2026' })).toBeVisible();
});

test('a row edits its weight without a replace prompt', async () => {
  await openWeightTab({ weights });
  await pressButton(/^Yesterday/);
  await fillField('Weight', '74.5');
  await pressButton('Save');

  expect(listRowLabels()[0]).toBe('Today, 74.0 kg, change −0.5');
});

test('a screen reader deletes a row, and Undo restores it', async () => {
  await openWeightTab({ weights });
  await performAccessibilityAction(/^Yesterday/, 'Delete');
  expect(listRowLabels()).toHaveLength(2);

  await pressButton('Undo');
  expect(listRowLabels()).toHaveLength(3);
});

test('the trend moves a tenth of the way to today’s weight', async () => {
  await openWeightTab({ weights });

  expect(screen.getByText('Today · Trend 74.9 kg')).toBeVisible();
});

test.each([
  ['metric', -0.1, '−0.7 kg/week'],
  ['imperial', 0.1, '+1.5 lb/week'],
  ['metric', 0.001, 'Steady'],
] as const)('in %s units, %d kg a day reads "%s"', async (unitSystem, dailyChangeKg, text) => {
  await openWeightTab({ weights: buildLinearWeights({ dailyChangeKg }), settings: { unitSystem } });

  expect(screen.getByText(text)).toBeVisible();
});

test('the range "All" charts the weights from the first one on', async () => {
  await openWeightTab({ weights: [buildWeight('2020-03-01', 90), ...weights] });
  await selectOption('All');

  expect(
    screen.getByLabelText(
      'Weight chart, Mar 1, 2020 to Jan 12, 2027. Lowest 74.0 kg, highest 90.0 kg.',
    ),
  ).toBeVisible();
});

test.each([
  [178, ['BMI 23.4, Normal range']],
  [null, []],
])('a height of %s cm shows the BMI as %j', async (heightCm, expectedLabels) => {
  await openWeightTab({ weights, settings: { heightCm } });
  const cards = screen.queryAllByLabelText(/^BMI/);

  expect(cards.map((card) => card.props['aria-label'])).toEqual(expectedLabels);
});

describe('goal weight', () => {
  async function setGoal(text: string) {
    await openWeightTab({ weights: buildLinearWeights() });
    await pressButton(/Set a goal/);
    await fillField('Goal weight', text);
    await pressButton('Save');
  }

  test('a goal that the trend approaches has a projected date', async () => {
    await setGoal('72');

    expect(screen.getByText('Mid-February')).toBeVisible();
  });

  test('a goal that the trend moves away from has no date', async () => {
    await setGoal('80');

    expect(screen.getByText('4.1 kg away')).toBeVisible();
  });

  test('the goal can be deleted', async () => {
    const { database } = await openWeightTab({ weights, settings: { goalWeightKg: 72 } });
    await pressButton(/Goal 72.0 kg/);
    await pressButton('Delete');

    expect((await readSettings(database)).goalWeightKg).toBeNull();
  });
});
