import * as fc from 'fast-check';
import { foodSchema, servingSchema } from '../../domain/schemas';
import type { Language } from '../../domain/types';
import { mapProductResponse, mapSearchResponse } from './productMapper';
import { listUniqueHits } from './productPages';
import { productSchema } from './responseSchemas';

function mapProduct(product: object, language: Language = 'en') {
  return mapProductResponse({ code: '042563008123', status: 1, product }, language)!;
}

describe('identity', () => {
  test('the ids derive from the normalized barcode', () => {
    expect(mapProduct({ serving_quantity: 30 })).toMatchObject({
      id: 'off-0042563008123',
      source: 'online',
      externalCode: '0042563008123',
      servings: [{ id: 'off-0042563008123-100' }, { id: 'off-0042563008123-serving' }],
    });
  });

  test.each([
    ['status 0', { code: '40999000', status: 0, product: {} }],
    ['no product', { code: '40999000', status: 1 }],
    ['no valid barcode', { code: 'abc', status: 1, product: {} }],
    ['no object', null],
  ])('a response with %s is a miss', (_case, body) => {
    expect(mapProductResponse(body, 'en')).toBeNull();
  });

  test('a response with a product but without a status is a hit', () => {
    expect(mapProductResponse({ code: '40999000', product: {} }, 'en')?.id).toBe('off-40999000');
  });
});

describe('text', () => {
  test.each([
    [{ product_name: 'Miel', product_name_de: 'Honig', product_name_en: 'Honey' }, 'Honig'],
    [{ product_name: 'Miel', product_name_en: 'Honey' }, 'Miel'],
    [{ product_name: ' ', product_name_en: 'Honey' }, 'Honey'],
    [{}, '0042563008123'],
  ])('in German, %j is named "%s"', (product, expected) => {
    expect(mapProduct(product, 'de').name).toBe(expected);
  });

  test('entities are decoded', () => {
    expect(mapProduct({ product_name: '&quot;Lite&quot; &lt;1%' }).name).toBe('"Lite" <1%');
  });

  test('a long name is cut between characters', () => {
    expect(mapProduct({ product_name: `${'a'.repeat(199)}🍯` }).name).toBe('a'.repeat(199));
  });

  test.each([
    ['Millbrook, Velda', 'Millbrook'],
    [['xx:millbrook', 'xx:velda'], 'millbrook'],
    ['', null],
  ])('the brands %j give %j', (brands, expected) => {
    expect(mapProduct({ brands }).brand).toBe(expected);
  });
});

describe('nutrients', () => {
  test('each nutrient comes from its key', () => {
    const nutriments = {
      'energy-kcal_100g': 452,
      proteins_100g: 10,
      carbohydrates_100g: 61,
      fat_100g: 17,
      sugars_100g: 18,
      fiber_100g: 7.5,
      salt_100g: 0.3,
    };

    expect(mapProduct({ nutriments })).toMatchObject({
      kcal100: 452,
      protein100: 10,
      carbs100: 61,
      fat100: 17,
      sugar100: 18,
      fiber100: 7.5,
      salt100: 0.3,
    });
  });

  test.each([
    ['kcal win over kJ', { 'energy-kcal_100g': 300, 'energy-kj_100g': 300 }, 300],
    ['kJ are converted', { 'energy-kj_100g': 1046 }, 250],
    ['energy_100g is in kJ', { energy_100g: 1046 }, 250],
    ['zero is a value', { 'energy-kcal_100g': 0 }, 0],
    ['a numeric string is a number', { 'energy-kcal_100g': '61.5' }, 61.5],
    ['an empty string is unknown', { 'energy-kcal_100g': '' }, null],
    ['prepared values are not used', { 'energy-kcal_prepared_100g': 70 }, null],
    ['more than 900 kcal are unknown', { 'energy-kcal_100g': 901 }, null],
    ['a negative value is unknown', { 'energy-kcal_100g': -1 }, null],
  ])('energy: %s', (_rule, nutriments, expected) => {
    expect(mapProduct({ nutriments }).kcal100).toBe(expected);
  });

  test('salt is derived from sodium if it is missing', () => {
    expect(mapProduct({ nutriments: { sodium_100g: 0.4 } }).salt100).toBe(1);
  });

  test('macros that sum to more than 100 g are unknown', () => {
    const nutriments = { proteins_100g: 30, carbohydrates_100g: 60, fat_100g: 20 };

    expect(mapProduct({ nutriments })).toMatchObject({
      protein100: null,
      carbs100: null,
      fat100: null,
    });
  });
});

describe('units and servings', () => {
  test.each([
    [{}, 'g'],
    [{ nutrition_data_per: '100ml' }, 'ml'],
    [{ nutrition_data_per: '100g', serving_quantity_unit: 'ml' }, 'ml'],
    [{ serving_quantity_unit: 'g', product_quantity_unit: 'ml' }, 'ml'],
  ])('%j has a default serving of 100 %s', (product, baseUnit) => {
    expect(mapProduct(product)).toMatchObject({
      baseUnit,
      servings: [{ label: `100 ${baseUnit}`, amount: 100, isDefault: true }],
    });
  });

  test.each([
    ['1 Riegel (45 g)', 'Riegel'],
    ['2 Kekse (45 g)', '2 Kekse'],
    ['1 1/2 cups (45 g)', '1 1/2 cups'],
    ['45 g (1 Riegel)', 'Portion'],
    ['45g', 'Portion'],
  ])('in German, the serving size "%s" is labelled "%s"', (servingSize, label) => {
    const { servings } = mapProduct({ serving_size: servingSize, serving_quantity: '45' }, 'de');

    expect(servings[1]).toMatchObject({ label, amount: 45, isDefault: false });
  });

  test.each([0, -5, 10_001, 'n/a', null])('a serving quantity of %j adds no serving', (amount) => {
    expect(mapProduct({ serving_quantity: amount }).servings).toHaveLength(1);
  });
});

test('every mapped product passes the storage schemas', () => {
  const numberValue = fc.oneof(fc.double(), fc.integer({ min: -5, max: 250 }), fc.jsonValue());
  const nutrimentKey = fc
    .constantFrom('energy-kcal', 'energy', 'proteins', 'carbohydrates', 'fat', 'sugars', 'sodium')
    .map((name) => `${name}_100g`);
  const fieldValue = fc.oneof(
    numberValue,
    fc.constant('ml'),
    fc.string({ maxLength: 400, size: 'max' }),
  );
  const fields = fc.dictionary(fc.constantFrom(...productSchema.keyof().options), fieldValue);

  fc.assert(
    fc.property(fields, fc.dictionary(nutrimentKey, numberValue), (product, nutriments) => {
      const food = mapProduct({ ...product, nutriments });
      expect(foodSchema.safeParse(food).error).toBeUndefined();
      expect(servingSchema.array().safeParse(food.servings).error).toBeUndefined();
    }),
    { numRuns: 500 },
  );
});

describe('search responses', () => {
  function mapHits(hits: unknown[]) {
    return mapSearchResponse({ hits, count: hits.length }, 1, 'en');
  }

  test('a hit without a valid barcode is skipped', () => {
    const { hits } = mapHits([null, { product_name: 'Honey' }, { code: '40999000' }]);

    expect(hits).toMatchObject([{ barcode: '40999000' }]);
  });

  test('a barcode that occurs on two pages, in two forms, is listed once', () => {
    const pages = [mapHits([{ code: '042563008123' }]), mapHits([{ code: '0042563008123' }])];

    expect(listUniqueHits(pages)).toHaveLength(1);
  });

  test.each([
    [1, 20, false],
    [1, 21, true],
    [500, 25_000, false],
  ])('page %d of %d hits has a next page: %s', (pageNumber, count, expected) => {
    expect(mapSearchResponse({ hits: [], count }, pageNumber, 'en').hasNextPage).toBe(expected);
  });
});
