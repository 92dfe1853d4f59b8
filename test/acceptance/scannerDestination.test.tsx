import { screen } from '@testing-library/react-native';
import { listEntriesByDate } from '../../src/database/entryRepository';
import { buildFood, buildFoodEntry, YESTERDAY } from '../builders';
import { BARCODES } from '../fakes/products';
import { fillField, fillFields, pressButton, renderApp, selectOption } from './app';
import { CREATE_FOOD, scanBarcode } from './scanning';

describe('a food that is edited on the way', () => {
  async function scanForYesterday(barcode: string) {
    const app = await renderApp();
    await pressButton('Previous day');
    await pressButton('Add');
    await pressButton('Scan');
    await scanBarcode(app.services, barcode);
    return app;
  }

  test('a created food is logged to the same date and meal', async () => {
    const { database } = await scanForYesterday(BARCODES.unknown);
    await pressButton(CREATE_FOOD);
    await fillFields({ Name: 'Rice cakes', Calories: '380' });
    await pressButton('Save food');
    await pressButton('Save');

    expect(await listEntriesByDate(database, YESTERDAY)).toMatchObject([
      { label: 'Rice cakes', meal: 'breakfast', kcal: 380 },
    ]);
  });

  test('an incomplete product is logged to the same date and meal once it has kcal', async () => {
    const { database } = await scanForYesterday(BARCODES.flapjack);
    await pressButton('Add calories');
    await fillField('Calories', '430');
    await pressButton('Save food');
    await pressButton('Save');

    expect(await listEntriesByDate(database, YESTERDAY)).toMatchObject([
      { label: 'Honey oat flapjack', meal: 'breakfast', kcal: 430 },
    ]);
  });
});

describe('destination', () => {
  test('from Add Entry, the product is logged to that meal', async () => {
    const { services } = await renderApp();
    await pressButton('Add to Dinner');
    await selectOption('Scan');
    await scanBarcode(services, BARCODES.granola);
    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Dinner, 452 kcal' })).toBeVisible();
  });

  async function scanIngredient(barcode: string) {
    const bread = buildFood();
    const { services } = await renderApp({ foods: [bread], entries: [buildFoodEntry(bread)] });
    await pressButton('Breakfast options');
    await pressButton('Save as recipe');
    await pressButton('Add ingredient');
    await pressButton('Scan barcode');
    await scanBarcode(services, barcode);
  }

  test('from a recipe, the product becomes an ingredient', async () => {
    await scanIngredient(BARCODES.granola);
    await pressButton('Add to recipe');

    expect(screen.getByRole('button', { name: 'Remove Crunchy oat granola' })).toBeVisible();
  });

  test('from a recipe, a food that is created after a miss becomes an ingredient', async () => {
    await scanIngredient(BARCODES.unknown);
    await pressButton(CREATE_FOOD);
    await fillFields({ Name: 'Rice cakes', Calories: '380' });
    await pressButton('Save food');
    await pressButton('Add to recipe');

    expect(screen.getByRole('button', { name: 'Remove Rice cakes' })).toBeVisible();
  });
});
