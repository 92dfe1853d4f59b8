import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { findFoodByBarcode } from '../../src/database/foodRepository';
import { buildFood } from '../builders';
import type { FakeFoodLookup } from '../fakes/foodLookup';
import { BARCODES } from '../fakes/products';
import type { SeedData } from '../seedData';
import {
  advanceTime,
  fillField,
  getField,
  pressButton,
  pressControl,
  renderApp,
  waitUntilIdle,
} from './app';

const SEARCH_FIELD = 'Search foods';

async function openFoodSearch(data: SeedData = {}) {
  const { services, database } = await renderApp(data);
  await pressButton('Add to Lunch');
  return { foodLookup: services.foodLookup, database };
}

async function submitQuery(query: string) {
  await fillField(SEARCH_FIELD, query);
  fireEvent(getField(SEARCH_FIELD), 'submitEditing');
  await waitUntilIdle();
}

async function searchOnline(query: string, behavior: Partial<FakeFoodLookup> = {}) {
  const app = await openFoodSearch();
  Object.assign(app.foodLookup, behavior);
  await submitQuery(query);
  return app;
}

describe('requests', () => {
  test('typing causes no request', async () => {
    const { foodLookup } = await openFoodSearch();
    await fillField(SEARCH_FIELD, 'barista');

    expect(foodLookup.requests).toEqual([]);
  });

  test('the "Search online" row submits the text', async () => {
    const { foodLookup } = await openFoodSearch();
    await fillField(SEARCH_FIELD, 'barista');
    await pressButton(/^Search online for “barista”/);

    expect(foodLookup.requests).toEqual(['barista']);
  });

  test('typing after a search causes no further request', async () => {
    const { foodLookup } = await searchOnline('barista');
    await fillField(SEARCH_FIELD, 'barista oat');

    expect(foodLookup.requests).toEqual(['barista']);
  });

  test('with lookup off, submitting causes no request', async () => {
    const { foodLookup } = await openFoodSearch({ settings: { onlineLookup: false } });
    await submitQuery('barista');

    expect(screen.getByText('Online search unavailable')).toBeVisible();
    expect(foodLookup.requests).toEqual([]);
  });

  test('a late response does not replace a newer one', async () => {
    const { foodLookup } = await searchOnline('barista', { delayMs: 3_000 });
    foodLookup.delayMs = 0;
    await submitQuery('crunchy');

    await advanceTime(3_000);

    expect(screen.getByText('Crunchy oat granola')).toBeVisible();
    expect(screen.queryByText('Barista oat drink')).toBeNull();
  });
});

describe('results', () => {
  test('skeleton rows show until the response arrives', async () => {
    await searchOnline('barista', { delayMs: 3_000 });
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();

    await advanceTime(3_000);
    expect(screen.queryByRole('progressbar', { name: 'Loading' })).toBeNull();
  });

  test.each([
    ['barista', 'Velda · 1 l · 59 kcal per 100 ml'],
    ['flapjack', 'Corner Bakery · 80 g'],
  ])('the row for "%s" reads "%s"', async (query, expected) => {
    await searchOnline(query);

    expect(screen.getByText(expected)).toBeVisible();
  });

  test('"Show more results" appends the next page', async () => {
    await searchOnline('yogurt');
    expect(screen.getAllByText(/ · 150 g · /)).toHaveLength(20);

    await pressButton('Show more results');
    expect(screen.getAllByText(/ · 150 g · /)).toHaveLength(24);
  });

  test('a failed next page keeps the earlier results', async () => {
    const { foodLookup } = await searchOnline('yogurt');
    foodLookup.failure = 'unavailable';
    await pressButton('Show more results');

    expect(screen.getByText('Online search unavailable')).toBeVisible();
    expect(screen.getAllByText(/ · 150 g · /)).toHaveLength(20);
  });

  test('a search without hits says so', async () => {
    await searchOnline('xyzzy');

    expect(screen.getByText('No products found online')).toBeVisible();
  });

  test('the credit links to Open Food Facts', async () => {
    await searchOnline('barista');
    jest.mocked(Linking.openURL).mockResolvedValue(true);
    await pressControl('link', /^Data from Open Food Facts/);

    expect(Linking.openURL).toHaveBeenCalledWith('https://world.openfoodfacts.org');
  });
});

describe('failures', () => {
  test('offline, local search still works', async () => {
    const { foodLookup } = await openFoodSearch({ foods: [buildFood({ name: 'Barista mix' })] });
    foodLookup.failure = 'unavailable';
    await submitQuery('barista');

    expect(screen.getByText('Online search unavailable')).toBeVisible();
    expect(screen.getByText('Barista mix')).toBeVisible();
  });

  test('Retry after a timeout shows the results', async () => {
    const { foodLookup } = await searchOnline('barista', { failure: 'timeout' });
    await advanceTime(8_000);

    foodLookup.failure = null;
    await pressButton('Retry');

    expect(screen.getByText('Barista oat drink')).toBeVisible();
  });

  test('a hit whose product no longer exists offers to create the food', async () => {
    await searchOnline('discontinued');
    await pressButton('Discontinued rye crisps');
    await pressButton('Create food with this barcode');

    expect(getField('Barcode')).toHaveDisplayValue('4099900000048');
  });
});

describe('using a result', () => {
  test('a tap fetches the product by its barcode', async () => {
    const { foodLookup } = await searchOnline('barista');
    await pressButton(/^Barista oat drink/);

    expect(foodLookup.requests).toEqual(['barista', '4099900000024']);
  });

  test('saving logs it to the meal of Add Entry', async () => {
    await searchOnline('barista');
    await pressButton(/^Barista oat drink/);
    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Lunch, 59 kcal' })).toBeVisible();
  });

  test('the food is cached only once it is logged', async () => {
    const { database } = await searchOnline('barista');
    await pressButton(/^Barista oat drink/);
    expect(await findFoodByBarcode(database, BARCODES.oatDrink)).toBeNull();

    await pressButton('Save');
    expect(await findFoodByBarcode(database, BARCODES.oatDrink)).toMatchObject({
      source: 'online',
    });
  });

  test('of two tapped results, the later one opens', async () => {
    const { foodLookup } = await searchOnline('oat');
    foodLookup.delayMs = 1_000;
    await pressButton(/^Crunchy oat granola/);
    await pressButton(/^Barista oat drink/);

    await advanceTime(1_000);
    await waitUntilIdle();

    expect(screen.getByRole('heading', { name: 'Barista oat drink' })).toBeVisible();
  });

  test('an incomplete product asks for its calories first', async () => {
    await searchOnline('flapjack');
    await pressButton(/^Honey oat flapjack/);

    expect(screen.getByText(/^This food has no calories yet/)).toBeVisible();
  });

  test('"Use as template" stores only an own copy, without the barcode', async () => {
    const { database } = await searchOnline('barista');
    await pressButton('Options for Barista oat drink');
    await pressButton('Use as template');
    await pressButton('Save food');

    expect(await database.selectFrom('foods').selectAll().execute()).toMatchObject([
      { name: 'Barista oat drink', source: 'own', externalCode: null, kcal100: 59 },
    ]);
  });
});
