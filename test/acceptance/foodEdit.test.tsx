import { screen } from '@testing-library/react-native';
import { findFoodByBarcode } from '../../src/database/foodRepository';
import { buildFood } from '../builders';
import type { SeedData } from '../seedData';
import {
  fillField,
  fillFields,
  getField,
  openTab,
  pressButton,
  renderApp,
  selectOption,
} from './app';

const BARCODE = '4006040012344';

/** Opens Food Edit and fills in a valid food. Returns a function that reads the stored food. */
async function startNewFood(data: SeedData = {}) {
  const { database } = await renderApp(data);
  await pressButton('Add to Breakfast');
  await pressButton(/^Create food/);
  await fillFields({ Name: 'Rye loaf', Barcode: BARCODE, Calories: '250' });
  return () => findFoodByBarcode(database, BARCODE);
}

test('acceptance check 8: "0,05" for salt is saved as 0.05', async () => {
  const readFood = await startNewFood();
  await fillField('Salt', '0,05');
  await pressButton('Save food');

  expect(await readFood()).toMatchObject({ salt100: 0.05 });
});

test('typed text is not rewritten', async () => {
  await startNewFood();
  await fillField('Salt', '00,0');

  expect(getField('Salt')).toHaveDisplayValue('00,0');
});

test('an empty nutrient is stored as unknown and zero as zero', async () => {
  const readFood = await startNewFood();
  await fillField('Fat', '0');
  await pressButton('Save food');

  expect(await readFood()).toMatchObject({ protein100: null, fat100: 0 });
});

test.each([
  [{ Name: ' ' }, 'Enter a name.'],
  [{ Name: 'x'.repeat(201) }, 'Use at most 200 characters.'],
  [{ Barcode: '12ab' }, 'Enter the digits below the bars.'],
  [{ Calories: '901' }, 'Enter a value from 0 to 900.'],
  [{ Calories: '' }, 'Enter a value from 0 to 900.'],
  [{ Protein: '-1' }, 'Enter a value from 0 to 100.'],
  [{ Carbs: '60', Fat: '40,1' }, 'Protein, carbs and fat add up to more than 100 g.'],
])('invalid input %# is rejected with its message', async (fields, message) => {
  await startNewFood();
  await fillFields(fields);
  await pressButton('Save food');

  expect(screen.getByText(message)).toBeVisible();
});

test('macros per 100 ml may add up to more than 100 g', async () => {
  const readFood = await startNewFood();
  await selectOption('per 100 ml');
  await fillField('Carbs', '115');
  await pressButton('Save food');

  expect(await readFood()).toMatchObject({ baseUnit: 'ml', carbs100: 115 });
});

test('a serving needs an amount above zero', async () => {
  await startNewFood();
  await pressButton('Add serving');
  await fillFields({ 'Serving name': 'slice', Amount: '0' });
  await pressButton('Save food');

  expect(screen.getByText('Enter a value above 0, up to 10,000.')).toBeVisible();
});

test('the barcode of another own food is rejected with that food’s name', async () => {
  await startNewFood({ foods: [buildFood({ externalCode: BARCODE })] });
  await pressButton('Save food');

  expect(screen.getByText('“House bread” already has this barcode.')).toBeVisible();
});

test('"Keep editing" returns to a changed form', async () => {
  await startNewFood();
  await pressButton('Back');
  await pressButton('Keep editing');

  expect(getField('Name')).toHaveDisplayValue('Rye loaf');
});

test('"Discard" leaves a changed form without saving', async () => {
  const readFood = await startNewFood();
  await pressButton('Back');
  await pressButton('Discard');

  expect(getField('Search foods')).toBeVisible();
  expect(await readFood()).toBeNull();
});

test('a serving of 8 oz is saved as 8 fl oz after the base unit changes', async () => {
  const food = buildFood({ externalCode: BARCODE });
  const foods = [{ ...food, servings: [{ ...food.servings[0], amount: 226.796 }] }];
  const { database } = await renderApp({ foods, settings: { unitSystem: 'imperial' } });
  await openTab('Foods');
  await pressButton(/^House bread/);
  await pressButton('Edit food');
  await selectOption('per 100 ml');
  await pressButton('Save food');

  expect((await findFoodByBarcode(database, BARCODE)).servings).toMatchObject([
    { amount: 236.588 },
  ]);
});
