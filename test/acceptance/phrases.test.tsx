import { screen } from '@testing-library/react-native';
import { listEntriesByDate } from '../../src/database/entryRepository';
import { TODAY } from '../builders';
import { configureDevice, GERMAN } from '../fakes/device';
import { isWriteStatement } from '../fakes/sqlConnection';
import { fillField, getField, pressButton, renderApp } from './app';
import { listFoodRowLabels, renderFoodSearch, typeQuery } from './foodSearch';

const PHRASE = '2 eggs, 30 g oats, banana';

test('a phrase previews each food with its amount and kcal', async () => {
  await renderFoodSearch({}, PHRASE);

  expect(listFoodRowLabels()).toEqual([
    'Egg, 2 × egg (100 g) · 143 kcal',
    'Oats, 30 g · 114 kcal',
    'Banana, 1 medium (118 g) · 105 kcal',
  ]);
  expect(screen.getByText('Total · 362 kcal')).toBeVisible();
});

test('a German phrase with decimal commas is stored', async () => {
  configureDevice({ locales: [GERMAN] });
  const { database } = await renderApp();
  await pressButton('Hinzufügen');
  await pressButton('Essen suchen');
  await fillField('Lebensmittel suchen', '2 Eier, 0,2 l Milch und 1,5 Bananen');
  await pressButton('Alle hinzufügen');

  expect(await listEntriesByDate(database, TODAY)).toMatchObject([
    { label: 'Ei', quantity: 2 },
    { label: 'Vollmilch', quantity: 200, baseUnit: 'ml' },
    { label: 'Banane', quantity: 1.5 },
  ]);
});

test('a removed row is not stored', async () => {
  const { database } = await renderFoodSearch({}, PHRASE);
  await pressButton('Remove Oats');
  await pressButton('Add all');

  expect(await listEntriesByDate(database, TODAY)).toMatchObject([
    { label: 'Egg' },
    { label: 'Banana' },
  ]);
});

test('a changed amount stays while the phrase grows', async () => {
  await renderFoodSearch({}, PHRASE);
  await pressButton(/^Oats, /);
  await fillField('Quantity', '100');
  await pressButton('Use this amount');
  await typeQuery(`${PHRASE}, tea`);

  expect(listFoodRowLabels()).toContain('Oats, 100 g · 379 kcal');
});

test('a changed food keeps the typed amount', async () => {
  await renderFoodSearch({}, PHRASE);
  await pressButton(/^Egg, /);
  await pressButton('Change food');
  await pressButton(/^Boiled egg, /);

  expect(listFoodRowLabels()[0]).toBe('Boiled egg, 2 × egg (100 g) · 155 kcal');
});

test('a changed amount can still be applied after a cancelled change of the food', async () => {
  await renderFoodSearch({}, PHRASE);
  await pressButton(/^Oats, /);
  await fillField('Quantity', '200');
  await pressButton('Change food');
  await pressButton('Keep editing');
  await pressButton('Use this amount');

  expect(listFoodRowLabels()).toContain('Oats, 200 g · 758 kcal');
});

test('a unit that does not fit the food is marked', async () => {
  await renderFoodSearch({}, '100 ml oats, banana');

  expect(screen.getByLabelText('Oats, Can’t convert “100 ml”. Set the amount.')).toBeVisible();
});

test('an unmatched food can be chosen from a search', async () => {
  await renderFoodSearch({}, '100 g quark, banana');
  await pressButton('“100 g quark”, No match. Choose a food.');
  await fillField('Food name', 'ricotta');
  await pressButton('Ricotta, 174 kcal per 100 g');

  expect(listFoodRowLabels()[0]).toBe('Ricotta, 100 g · 174 kcal');
});

test('an unmatched food stays in the search field after the others are stored', async () => {
  const { database } = await renderFoodSearch({}, '250 g quark, banana');
  await pressButton('Add 1 of 2');

  expect(await listEntriesByDate(database, TODAY)).toMatchObject([{ label: 'Banana' }]);
  expect(getField('Search foods')).toHaveDisplayValue('250 g quark');
});

test('a failed write keeps the preview', async () => {
  const { connection } = await renderFoodSearch({}, PHRASE);
  connection.shouldFail = isWriteStatement;
  await pressButton('Add all');

  expect(screen.getByText('Couldn’t save. Nothing was changed. Try again.')).toBeOnTheScreen();
  expect(listFoodRowLabels()).toHaveLength(3);
});
