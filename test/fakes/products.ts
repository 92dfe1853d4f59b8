/** Invented products, in the format of Open Food Facts. */

export const BARCODES = {
  granola: '4099900000017',
  oatDrink: '4099900000024',
  /** Has no nutrients. */
  flapjack: '4099900000031',
  /** The normal form of the UPC-A code 042563008123. */
  peanutButter: '0042563008123',
  unknown: '4099900000994',
};

const YOGURT_FLAVORS = ['Plain', 'Vanilla', 'Cherry', 'Peach', 'Lemon', 'Mango', 'Fig', 'Coconut'];
const YOGURT_BRANDS = ['Alpwiese', 'Northfield Dairy', 'Velda'];

const NUTRIMENT_NAMES = [
  'energy-kcal',
  'proteins',
  'carbohydrates',
  'fat',
  'sugars',
  'fiber',
  'salt',
];

function buildNutriments(...values: number[]) {
  return Object.fromEntries(
    values.map((value, index) => [`${NUTRIMENT_NAMES[index]}_100g`, value]),
  );
}

/** 24 products, which is more than one page of search results. */
const YOGURTS = YOGURT_BRANDS.flatMap((brands, brandIndex) =>
  YOGURT_FLAVORS.map((flavor, flavorIndex) => ({
    code: `40999001000${brandIndex}${flavorIndex}`,
    product_name: `${flavor} yogurt`,
    brands,
    quantity: '150 g',
    nutriments: buildNutriments(68 + 4 * flavorIndex, 4, 5 + flavorIndex, 3.5),
  })),
);

/** The search index lags, so it can list a product that a barcode request no longer finds. */
export const STALE_HIT = { code: '4099900000048', product_name: 'Discontinued rye crisps' };

export const PRODUCTS = [
  {
    code: BARCODES.granola,
    product_name: 'Crunchy oat granola',
    product_name_de: 'Hafer-Knuspermüsli',
    brands: 'Millbrook',
    quantity: '500 g',
    serving_size: '45 g',
    serving_quantity: 45,
    nutriments: buildNutriments(452, 10, 61, 17, 18, 7.5, 0.3),
  },
  {
    code: BARCODES.oatDrink,
    product_name: 'Barista oat drink',
    brands: 'Velda',
    quantity: '1 l',
    nutrition_data_per: '100ml',
    serving_size: '1 glass (250 ml)',
    serving_quantity: 250,
    nutriments: buildNutriments(59, 1.1, 6.6, 3, 3.4, 0.8, 0.1),
  },
  {
    code: BARCODES.flapjack,
    product_name: 'Honey oat flapjack',
    brands: 'Corner Bakery',
    quantity: '80 g',
    nutriments: {},
  },
  {
    code: BARCODES.peanutButter,
    product_name: 'Smooth peanut butter',
    brands: 'Millbrook',
    quantity: '16 oz',
    nutriments: buildNutriments(610, 25, 13, 50),
  },
  ...YOGURTS,
];
