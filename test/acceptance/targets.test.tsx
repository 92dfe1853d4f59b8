import { screen } from '@testing-library/react-native';
import { buildQuickEntry, buildTargetSet, YESTERDAY } from '../builders';
import {
  fillField,
  fillFields,
  getField,
  openTab,
  pressButton,
  pressControl,
  renderApp,
} from './app';

test('acceptance check 2: a Tuesday target of 1500 with 200 kcal logged leaves 1300', async () => {
  await renderApp({ entries: [buildQuickEntry({ kcal: 200 })] });
  await pressButton('Set a target');
  await pressControl('switch', 'Same for all days');
  await fillFields({ Monday: '2000', Tuesday: '1500' });
  await pressButton('Save targets');

  expect(screen.getByLabelText('1,300 kcal left')).toBeVisible();
});

test('a target typed as "2.000" applies to every weekday as 2000', async () => {
  await renderApp();
  await pressButton('Set a target');
  await fillField('Every day', '2.000');
  await pressButton('Save targets');
  await pressButton('Next day');

  expect(screen.getByLabelText('2,000 kcal left')).toBeVisible();
});

test('the weekday fields start from the value for all days', async () => {
  await renderApp();
  await pressButton('Set a target');
  await fillField('Every day', '1900');
  await pressControl('switch', 'Same for all days');

  expect(getField('Sunday')).toHaveDisplayValue('1900');
});

test('a target above the limit shows the allowed values', async () => {
  await renderApp();
  await openTab('Settings');
  await pressButton(/^Calories/);
  await fillField('Every day', '10001');
  await pressButton('Save targets');

  expect(screen.getByText('Enter a value from 0 to 10,000.')).toBeVisible();
});

test('a new target does not change yesterday’s remainder', async () => {
  await renderApp({
    targetSets: [buildTargetSet(2000)],
    entries: [buildQuickEntry({ date: YESTERDAY, kcal: 1900 })],
  });
  await pressButton('Day options');
  await pressButton('Edit targets');
  await fillField('Every day', '1800');
  await pressButton('Save targets');
  expect(screen.getByLabelText('1,800 kcal left')).toBeVisible();

  await pressButton('Previous day');
  expect(screen.getByLabelText('100 kcal left')).toBeVisible();
});

test('macro targets appear on the macro cards', async () => {
  await renderApp({ entries: [buildQuickEntry({ protein: 30, carbs: 12 })] });
  await pressButton('Set a target');
  await fillField('Protein', '120');
  await pressButton('Save targets');

  expect(screen.getByLabelText('Protein 30 of 120 g, Carbs 12 g, Fat – g')).toBeVisible();
});
