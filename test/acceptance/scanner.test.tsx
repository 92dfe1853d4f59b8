import { act, screen } from '@testing-library/react-native';
import { listEntriesByDate } from '../../src/database/entryRepository';
import { findFoodByBarcode } from '../../src/database/foodRepository';
import { buildFood, TODAY } from '../builders';
import { BARCODES } from '../fakes/products';
import { advanceTime, getField, pressButton, renderApp, waitUntilIdle } from './app';
import { CREATE_FOOD, renderScanner, scanBarcode } from './scanning';

describe('acceptance check 4: scan online', () => {
  test('the Amount sheet shows the product name and kcal per 100 g', async () => {
    const { services } = await renderScanner();
    await scanBarcode(services, BARCODES.granola);

    expect(screen.getByRole('heading', { name: 'Crunchy oat granola' })).toBeVisible();
    expect(screen.getByText('Millbrook · 452 kcal per 100 g')).toBeVisible();
  });

  test('the header button and Save are the only taps that logging takes', async () => {
    const { services } = await renderApp();

    await pressButton('Scan barcode');
    await scanBarcode(services, BARCODES.granola);
    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Breakfast, 452 kcal' })).toBeVisible();
  });

  test('a product that is not logged is not cached', async () => {
    const { services, database } = await renderScanner();
    await scanBarcode(services, BARCODES.granola);
    await pressButton('Close');

    expect(await findFoodByBarcode(database, BARCODES.granola)).toBeNull();
  });

  test('a logged product scans again without a request', async () => {
    const { services } = await renderScanner();
    await scanBarcode(services, BARCODES.granola);
    await pressButton('Save');

    await pressButton('Scan barcode');
    await scanBarcode(services, BARCODES.granola);

    expect(screen.getByRole('heading', { name: 'Crunchy oat granola' })).toBeVisible();
    expect(services.foodLookup.requests).toHaveLength(1);
  });
});

describe('acceptance check 5: scan offline', () => {
  test('a message offers to create the food with the barcode prefilled', async () => {
    const { services } = await renderScanner();
    services.foodLookup.failure = 'unavailable';

    await scanBarcode(services, BARCODES.unknown);
    expect(screen.getByText('Online search unavailable')).toBeVisible();

    await pressButton(CREATE_FOOD);
    expect(getField('Barcode')).toHaveDisplayValue('4099900000994');
  });
});

describe('a failed lookup', () => {
  test('a miss offers to create the food', async () => {
    const { services } = await renderScanner();
    await scanBarcode(services, BARCODES.unknown);

    expect(screen.getByText('Product not found')).toBeVisible();
    expect(screen.getByRole('button', { name: CREATE_FOOD })).toBeVisible();
  });

  test('a timeout offers to create the food', async () => {
    const { services } = await renderScanner();
    services.foodLookup.failure = 'timeout';
    await scanBarcode(services, BARCODES.granola);
    await advanceTime(8_000);

    expect(screen.getByText('Open Food Facts didn’t answer')).toBeVisible();
    expect(screen.getByRole('button', { name: CREATE_FOOD })).toBeVisible();
  });

  test('Retry after a timeout opens the product', async () => {
    const { services } = await renderScanner();
    services.foodLookup.failure = 'timeout';
    await scanBarcode(services, BARCODES.oatDrink);
    await advanceTime(8_000);

    services.foodLookup.failure = null;
    await pressButton('Retry');

    expect(screen.getByText('Velda · 59 kcal per 100 ml')).toBeVisible();
  });

  test('with lookup off, it offers to create the food without a request', async () => {
    const { services } = await renderScanner({ settings: { onlineLookup: false } });
    await scanBarcode(services, BARCODES.granola);

    expect(screen.getByRole('button', { name: CREATE_FOOD })).toBeVisible();
    expect(services.foodLookup.requests).toEqual([]);
  });

  test('"Scan again" accepts the same barcode', async () => {
    const { services } = await renderScanner();
    await scanBarcode(services, BARCODES.unknown);
    await pressButton('Scan again');
    await scanBarcode(services, BARCODES.unknown);

    expect(services.foodLookup.requests).toHaveLength(2);
  });

  test('a failed database read shows the recovery screen', async () => {
    const { services, connection } = await renderScanner();
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    connection.shouldFail = () => true;
    await scanBarcode(services, BARCODES.granola);

    expect(screen.getByText('Something went wrong')).toBeVisible();
  });
});

describe('lookup order', () => {
  const externalCode = BARCODES.peanutButter;
  const ownFood = buildFood({ name: 'Own spread', externalCode });
  const cachedFood = buildFood({ name: 'Cached spread', externalCode, source: 'online' });
  const deletedFood = { ...ownFood, deleted: true };

  test.each([
    ['an own food comes before a cached one', [cachedFood, ownFood], 'Own spread'],
    ['a cached food comes before the online product', [cachedFood], 'Cached spread'],
    ['a deleted food is skipped', [deletedFood], 'Smooth peanut butter'],
  ])('%s', async (_title, foods, expectedName) => {
    const { services } = await renderScanner({ foods });
    await scanBarcode(services, '0042563008123');

    expect(screen.getByRole('heading', { name: expectedName })).toBeVisible();
  });

  test('042563008123 finds the food that is stored as 0042563008123', async () => {
    const { services } = await renderScanner({ foods: [ownFood] });
    await scanBarcode(services, '042563008123');

    expect(screen.getByRole('heading', { name: 'Own spread' })).toBeVisible();
  });
});

describe('repeated and late events', () => {
  test('repeated scanner events for one code cause one lookup', async () => {
    const { services } = await renderScanner();
    const { session } = services.camera;

    act(() => ['042563008123', '042563008123', '0042563008123'].forEach(session!.onRead));
    await waitUntilIdle();

    expect(services.foodLookup.requests).toEqual(['0042563008123']);
    expect(services.playHaptic).toHaveBeenCalledTimes(1);
  });

  test('a code that stays in view during a slow lookup causes no second one', async () => {
    const { services } = await renderScanner();
    services.foodLookup.delayMs = 3_000;
    await scanBarcode(services, BARCODES.granola);
    await scanBarcode(services, BARCODES.granola);

    expect(screen.getByText('Searching Open Food Facts…')).toBeVisible();
    expect(services.foodLookup.requests).toHaveLength(1);
  });

  async function closeSheetWithProductInView() {
    const app = await renderScanner();
    await scanBarcode(app.services, BARCODES.granola);
    await pressButton('Close');
    await scanBarcode(app.services, BARCODES.granola);
    return app;
  }

  test('the Amount sheet stays closed while the product is still in view', async () => {
    await closeSheetWithProductInView();

    expect(screen.queryByText('Crunchy oat granola')).toBeNull();
  });

  test('"Scan this product again" reopens the Amount sheet', async () => {
    const { services } = await closeSheetWithProductInView();
    await pressButton('Scan this product again');
    await scanBarcode(services, BARCODES.granola);

    expect(screen.getByText('Crunchy oat granola')).toBeVisible();
  });

  test('a late response does not replace a newer one', async () => {
    const { services, database } = await renderScanner();
    services.foodLookup.delayMs = 3_000;
    await scanBarcode(services, BARCODES.granola);
    await pressButton('Cancel');
    services.foodLookup.delayMs = 0;
    await scanBarcode(services, BARCODES.oatDrink);

    await advanceTime(3_000);
    await pressButton('Save');

    expect(await listEntriesByDate(database, TODAY)).toMatchObject([
      { label: 'Barista oat drink' },
    ]);
  });

  test('a response that arrives after the scanner has closed opens nothing', async () => {
    const { services } = await renderScanner();
    services.foodLookup.delayMs = 3_000;
    await scanBarcode(services, BARCODES.oatDrink);
    await pressButton('Close');

    await advanceTime(3_000);
    await waitUntilIdle();

    expect(screen.queryByText('Barista oat drink')).toBeNull();
  });
});
