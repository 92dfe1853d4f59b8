import { screen } from '@testing-library/react-native';
import { findFoodById } from '../../src/database/foodRepository';
import { lentils, oil, stew } from '../recipeFixtures';
import { fillField, pressButton, pressControl, renderApp, selectOption } from './app';
import { exportData, pickImportFile } from './fileTransfer';

async function findStew(foods = [lentils, oil, stew]) {
  await renderApp({ foods });
  await pressButton('Add to Dinner');
  await fillField('Search foods', 'sunday');
  await pressButton(/^Sunday stew/);
}

test('a recipe from search is logged by portion as one entry', async () => {
  await findStew();
  await pressButton('Save');

  expect(screen.getByLabelText('Sunday stew, 1 portion (275 g), 440 kcal')).toBeVisible();
});

test('a recipe is logged by weight as one entry', async () => {
  await findStew();
  await selectOption('Grams');
  await fillField('Quantity', '150');
  await pressButton('Save');

  expect(screen.getByLabelText('Sunday stew, 150 g, 240 kcal')).toBeVisible();
});

test.each([
  ['its foods exist', [lentils, oil, stew]],
  ['its foods are deleted', [stew]],
  ['a food has changed', [{ ...lentils, kcal100: 100 }, oil, stew]],
])('a portion is logged as its share of each ingredient when %s', async (_, foods) => {
  await findStew(foods);
  await pressControl('switch', 'Log as separate ingredients');
  await pressButton('Save');

  expect(screen.getByLabelText('Pantry lentils, 100 g, 350 kcal')).toBeVisible();
  expect(screen.getByLabelText('Pantry oil, 10 g, 90 kcal')).toBeVisible();
});

test('an exported recipe merges into another phone with its ingredients', async () => {
  const oldPhone = await renderApp({ foods: [stew] });
  const file = await exportData(oldPhone.services.files);
  screen.unmount();

  const newPhone = await renderApp({ foods: [oil] });
  await pickImportFile(newPhone.services.files, file.text);
  await pressButton('Merge');

  expect(await findFoodById(newPhone.database, stew.id)).toEqual(stew);
});
