import { screen } from '@testing-library/react-native';
import { listEntriesByDate } from '../../src/database/entryRepository';
import { findFoodById } from '../../src/database/foodRepository';
import { buildFood, buildFoodEntry, buildQuickEntry, TODAY } from '../builders';
import { BARCODES } from '../fakes/products';
import { lentils, oil, stew } from '../recipeFixtures';
import type { SeedData } from '../seedData';
import {
  fillField,
  fillFields,
  getField,
  longPressButton,
  openTab,
  pressButton,
  renderApp,
  selectOption,
} from './app';
import { scanBarcode } from './scanning';

const COOKED_WEIGHT = 'Cooked weight (optional)';

async function openFoodsTab(data: SeedData = {}) {
  const app = await renderApp({ foods: [lentils, oil, stew], ...data });
  await openTab('Foods');
  return app;
}

async function startRecipe(foods = [lentils, oil]) {
  const app = await openFoodsTab({ foods });
  await pressButton('Create');
  await pressButton('New recipe');
  await fillField('Name', 'Sunday stew');
  return app;
}

async function addIngredient(name: string, quantity: string) {
  await pressButton('Add ingredient');
  await fillField('Search foods', name);
  await pressButton(new RegExp(`^${name}`));
  await fillField('Quantity', quantity);
  await pressButton('Add to recipe');
}

async function enterStew() {
  await startRecipe();
  await addIngredient('Pantry lentils', '200');
  await addIngredient('Pantry oil', '20');
  await fillFields({ Portions: '2', [COOKED_WEIGHT]: '550' });
}

describe('a new recipe', () => {
  test('previews its kcal per 100 g and per portion', async () => {
    await enterStew();

    expect(screen.getByText('160 kcal')).toBeVisible();
    expect(screen.getByText('440 kcal')).toBeVisible();
  });

  test('recalculates a portion when the stepper adds one', async () => {
    await enterStew();
    await pressButton('More');

    expect(getField('Portions')).toHaveDisplayValue('3');
    expect(screen.getByText('293 kcal')).toBeVisible();
  });

  test('is saved as an own food with a "1 portion" serving', async () => {
    await enterStew();
    await pressButton('Save recipe');
    await pressButton('Add Sunday stew');

    expect(screen.getByText('My food · 160 kcal per 100 g')).toBeVisible();
    expect(screen.getByRole('radio', { name: '1 portion (275 g)' })).toBeChecked();
  });

  test('marks only the nutrient that an ingredient lacks as partial', async () => {
    await enterStew();

    expect(screen.getByLabelText('Fiber 11 g partial')).toBeVisible();
    expect(screen.getByLabelText('Protein 24 g')).toBeVisible();
  });

  test('weighs the sum of its amounts without a cooked weight, 1 ml as 1 g', async () => {
    await startRecipe([lentils, { ...oil, baseUnit: 'ml' }]);
    await addIngredient('Pantry lentils', '200');
    await addIngredient('Pantry oil', '20');

    expect(screen.getByText('220 g')).toBeVisible();
    expect(screen.getByText('400 kcal')).toBeVisible();
  });

  test('takes an ingredient from the scanner', async () => {
    const { services } = await startRecipe();
    await pressButton('Add ingredient');
    await pressButton('Scan barcode');
    await scanBarcode(services, BARCODES.granola);
    await pressButton('Add to recipe');

    expect(screen.getByLabelText('Crunchy oat granola, 100 g · 452 kcal')).toBeVisible();
  });

  test('takes the same ingredient twice', async () => {
    await startRecipe();
    await addIngredient('Pantry oil', '20');
    await addIngredient('Pantry oil', '20');

    expect(screen.getAllByLabelText('Pantry oil, 20 g · 180 kcal')).toHaveLength(2);
  });

  test('needs an ingredient', async () => {
    await startRecipe();
    await pressButton('Save recipe');

    expect(screen.getByText('Add at least one ingredient.')).toBeVisible();
  });

  test.each([
    ['55', /^Enter a higher weight/],
    ['55000', /^A portion can weigh up to 10,000 g/],
  ])('rejects a cooked weight of %s g', async (weight, message) => {
    await enterStew();
    await fillField(COOKED_WEIGHT, weight);
    await pressButton('Save recipe');

    expect(screen.getByText(message)).toBeVisible();
  });
});

describe('a stored recipe', () => {
  async function openEditor(foodName: RegExp) {
    await pressButton(foodName);
    await pressButton(/^Edit (food|recipe)$/);
  }

  async function halveLentilKcal() {
    await openEditor(/^Pantry lentils/);
    await fillField('Calories', '175');
    await pressButton('Save food');
  }

  test('is unchanged when one of its foods is edited', async () => {
    const { database } = await openFoodsTab();
    await halveLentilKcal();

    expect(await findFoodById(database, stew.id)).toEqual(stew);
  });

  test('takes the current values of its foods when it is edited', async () => {
    await openFoodsTab();
    await halveLentilKcal();
    await openEditor(/^Sunday stew/);

    expect(screen.getByLabelText('Pantry lentils, 200 g · 350 kcal')).toBeVisible();
  });

  test('keeps the ingredient of a deleted food', async () => {
    await openFoodsTab();
    await longPressButton(/^Pantry lentils/);
    await pressButton('Delete');
    await openEditor(/^Sunday stew/);

    expect(screen.getByLabelText('Pantry lentils, 200 g · 700 kcal')).toBeVisible();
  });

  test('lets the amount of an ingredient be changed', async () => {
    await openFoodsTab();
    await openEditor(/^Sunday stew/);
    await pressButton(/^Pantry oil/);
    await fillField('Quantity', '40');
    await pressButton('Done');

    expect(screen.getByText('530 kcal')).toBeVisible();
  });

  test('cannot be its own ingredient', async () => {
    await openFoodsTab();
    await openEditor(/^Sunday stew/);
    await addIngredient('Sunday stew', '1');
    await pressButton('Save recipe');

    expect(screen.getByText(/^A recipe can’t be its own ingredient/)).toBeVisible();
  });

  test('changes no past entry when it is edited', async () => {
    const entries = [buildFoodEntry(stew, { quantity: 1 })];
    const { database } = await openFoodsTab({ entries });
    await openEditor(/^Sunday stew/);
    await pressButton('Remove Pantry oil');
    await pressButton('Save recipe');

    expect((await findFoodById(database, stew.id)).recipe.ingredients).toHaveLength(1);
    expect(await listEntriesByDate(database, TODAY)).toEqual(entries);
  });

  test('is the only food under the Recipes filter', async () => {
    await openFoodsTab();
    await selectOption('Recipes');

    expect(screen.getByText('Sunday stew')).toBeVisible();
    expect(screen.queryByText('Pantry oil')).toBeNull();
  });

  test('serves as the template of a second recipe', async () => {
    await openFoodsTab();
    await selectOption('Recipes');
    await longPressButton(/^Sunday stew/);
    await pressButton('Use as template');
    await fillField('Name', 'Monday stew');
    await pressButton('Save recipe');

    expect(screen.getAllByText(/^(Sun|Mon)day stew$/)).toHaveLength(2);
  });
});

describe('"Save as recipe"', () => {
  const bread = buildFood();

  async function saveBreakfastAsRecipe() {
    await renderApp({ foods: [bread], entries: [buildFoodEntry(bread), buildQuickEntry()] });
    await pressButton('Breakfast options');
    await pressButton('Save as recipe');
  }

  test('starts from the food entries of the meal', async () => {
    await saveBreakfastAsRecipe();

    expect(screen.getByLabelText('House bread, 2 × slice (80 g) · 200 kcal')).toBeVisible();
  });

  test('says that a quick entry is left out', async () => {
    await saveBreakfastAsRecipe();

    expect(screen.getByText(/^1 quick entry is left out/)).toBeVisible();
  });
});
