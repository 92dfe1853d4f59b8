import { fireEvent, screen } from '@testing-library/react-native';
import type { Database } from '../../src/database/tables';
import { listWeightsInRange } from '../../src/database/weightRepository';
import { SUPPORTED_DATE_RANGE } from '../../src/domain/dates';
import { buildWeight, TODAY, YESTERDAY } from '../builders';
import { isWriteStatement } from '../fakes/sqlConnection';
import { fillField, getField, pressButton, renderApp, selectOption } from './app';

async function readWeightsByDate(database: Database) {
  const weights = await listWeightsInRange(database, SUPPORTED_DATE_RANGE);
  return Object.fromEntries(weights.map(({ date, weightKg }) => [date, weightKg]));
}

async function addWeight(text: string) {
  await pressButton('Add weight');
  await fillField('Weight', text);
  await pressButton('Save');
}

async function saveOnYesterday() {
  await pressButton('Date: Today');
  await selectOption('Yesterday');
  await pressButton('Done');
  await pressButton('Save');
}

test('acceptance check 7: 165.0 lb is stored as 74.8 kg and displays as 165.0 lb', async () => {
  const { database } = await renderApp({ settings: { unitSystem: 'imperial' } });
  await addWeight('165.0');

  expect(await readWeightsByDate(database)).toEqual({ [TODAY]: expect.closeTo(74.84274105, 8) });
  expect(screen.getByRole('button', { name: 'Body weight, 165.0 lb' })).toBeVisible();
});

test('the sheet opens focused on the last weight, selected', async () => {
  await renderApp({ weights: [buildWeight('2027-01-02', 76), buildWeight(YESTERDAY, 75)] });
  await pressButton('Add weight');
  const setSelection = jest.fn();
  fireEvent(getField('Weight'), 'focus', { currentTarget: { setSelection } });

  expect(getField('Weight').props).toMatchObject({ value: '75.0', autoFocus: true });
  expect(setSelection).toHaveBeenCalledWith(0, 4);
});

test('the Journal row adds the weight to the day that it shows', async () => {
  const { database } = await renderApp();
  await pressButton('Previous day');
  await addWeight('74,8');

  expect(await readWeightsByDate(database)).toEqual({ [YESTERDAY]: 74.8 });
});

test.each([
  ['metric', '19.9', 'Enter a value from 20 to 400.'],
  ['metric', '', 'Enter a value from 20 to 400.'],
  ['imperial', '881.9', 'Enter a value from 44.1 to 881.8.'],
] as const)('in %s units, "%s" shows the allowed values', async (unitSystem, text, message) => {
  await renderApp({ settings: { unitSystem } });
  await addWeight(text);

  expect(screen.getByText(message)).toBeVisible();
});

test('saving an unchanged value in pounds keeps the stored kilograms', async () => {
  const { database } = await renderApp({
    weights: [buildWeight(TODAY, 75)],
    settings: { unitSystem: 'imperial' },
  });
  await pressButton('Body weight, 165.3 lb');
  await pressButton('Save');

  expect(await readWeightsByDate(database)).toEqual({ [TODAY]: 75 });
});

test('a failed save shows an error and keeps the typed value', async () => {
  const { connection } = await renderApp();
  connection.shouldFail = isWriteStatement;
  await addWeight('74.8');

  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  expect(getField('Weight')).toHaveDisplayValue('74.8');
});

test('the sheet deletes its weight', async () => {
  const { database } = await renderApp({ weights: [buildWeight(TODAY, 75)] });
  await pressButton('Body weight, 75.0 kg');
  await pressButton('Delete');

  expect(await readWeightsByDate(database)).toEqual({});
});

describe('adding to a date that has a weight', () => {
  async function addSecondWeight() {
    const app = await renderApp({ weights: [buildWeight(YESTERDAY, 75)] });
    await pressButton('Add weight');
    await fillField('Weight', '74.2');
    await saveOnYesterday();
    return app;
  }

  test('asks with both values', async () => {
    await addSecondWeight();

    expect(
      screen.getByText('Mon, Jan 11 already has 75.0 kg. Replace it with 74.2 kg?'),
    ).toBeVisible();
  });

  test.each([
    ['Replace', 74.2],
    ['Cancel', 75],
  ])('"%s" leaves %d kg', async (buttonName, expectedKg) => {
    const { database } = await addSecondWeight();
    await pressButton(buttonName);

    expect(await readWeightsByDate(database)).toEqual({ [YESTERDAY]: expectedKg });
  });
});

describe('moving a weight onto a date that has one', () => {
  async function moveAndReplace() {
    const app = await renderApp({ weights: [buildWeight(YESTERDAY, 75), buildWeight(TODAY, 74)] });
    await pressButton('Body weight, 74.0 kg');
    await saveOnYesterday();
    await pressButton('Replace');
    return app;
  }

  test('replaces it after confirmation', async () => {
    const { database } = await moveAndReplace();

    expect(await readWeightsByDate(database)).toEqual({ [YESTERDAY]: 74 });
  });

  test('Undo restores both weights', async () => {
    const { database } = await moveAndReplace();
    await pressButton('Undo');

    expect(await readWeightsByDate(database)).toEqual({ [YESTERDAY]: 75, [TODAY]: 74 });
  });
});
