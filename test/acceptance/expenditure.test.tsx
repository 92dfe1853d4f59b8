import { screen } from '@testing-library/react-native';
import type { SeedData } from '../seedData';
import { buildSteadyJournal } from '../steadyJournal';
import { openTab, pressButton, renderApp } from './app';

async function openWeightTab(data: SeedData) {
  await renderApp(data);
  await openTab('Weight');
}

test('the Weight tab shows the expenditure with its range', async () => {
  await openWeightTab(buildSteadyJournal(56));

  expect(screen.getByText('2,550 kcal/day')).toBeVisible();
  expect(screen.getByText('likely 2,460–2,640')).toBeVisible();
});

test('the sheet derives the expenditure from the intake and the weight change', async () => {
  await openWeightTab(buildSteadyJournal(56));
  await pressButton(/You burn about/);

  expect(screen.getByText('2,000 kcal')).toBeVisible();
  expect(screen.getByText('You lost 0.5 kg a week')).toBeVisible();
  expect(screen.getByText('+550 kcal')).toBeVisible();
});

test('the sheet uses pounds in the imperial system', async () => {
  await openWeightTab({ ...buildSteadyJournal(56), settings: { unitSystem: 'imperial' } });
  await pressButton(/You burn about/);

  expect(screen.getByText('You lost 1.1 lb a week')).toBeVisible();
  expect(screen.getByText(/Each lb lost or gained stands for about 3,500 kcal/)).toBeVisible();
});

test('with 20 days of data the tile asks for one more day', async () => {
  await openWeightTab(buildSteadyJournal(20));

  expect(screen.getByText('1 more day')).toBeVisible();
});

test('with a single weight the tile asks for two more', async () => {
  const { entries, weights } = buildSteadyJournal(28);
  await openWeightTab({ entries, weights: weights.slice(-1) });

  expect(screen.getByText('2 more weights')).toBeVisible();
});

test('without an estimate the sheet lists each requirement', async () => {
  await openWeightTab(buildSteadyJournal(9));
  await pressButton(/Energy you burn/);

  for (const text of ['9 of 21', '9 of 12', '2 of 3']) expect(screen.getByText(text)).toBeVisible();
});
