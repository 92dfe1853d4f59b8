import { normalizeBarcode } from '../../domain/barcode';
import { createOwnFood } from '../../domain/foods';
import { isInRange, MAX_TEXT_LENGTHS, NUMBER_RANGES } from '../../domain/limits';
import { isAmountLabel } from '../../domain/portions';
import { truncateText } from '../../domain/text';
import type { BaseUnit, FoodWithServings, Language, Serving } from '../../domain/types';
import { lookup as germanText } from '../../locales/de/lookup';
import { lookup as englishText } from '../../locales/en/lookup';
import { SEARCH_PAGE_SIZE, type ProductHit, type ProductPage } from './FoodLookup';
import { mapProductNutrients } from './productNutrients';
import { productResponseSchema, searchResponseSchema, type Product } from './responseSchemas';

/** The search service refuses a page that ends after this many hits. */
const MAX_HIT_COUNT = 10_000;

const GENERIC_SERVING_LABELS: Record<Language, string> = {
  en: englishText.servingLabel,
  de: germanText.servingLabel,
};

function selectName(product: Product, language: Language): string | null {
  return (
    product[`product_name_${language}`] ??
    product.product_name ??
    product.product_name_en ??
    product.product_name_de
  );
}

/** Drinks are often marked "100g" although their values are per 100 ml. */
function getBaseUnit(product: Product): BaseUnit {
  const units = [product.serving_quantity_unit, product.product_quantity_unit];
  return product.nutrition_data_per === '100ml' || units.includes('ml') ? 'ml' : 'g';
}

/** "1 bar (45 g)" gives "bar" and "2 cookies (25 g)" gives "2 cookies"; "45 g" gives null. */
function parseServingLabel(servingSize: string | null): string | null {
  if (!servingSize?.includes('(')) return null;
  const description = servingSize.slice(0, servingSize.indexOf('(')).trim();
  const isUsable =
    /[a-z]/i.test(description) &&
    !isAmountLabel(description) &&
    description.length <= MAX_TEXT_LENGTHS.servingLabel;
  return isUsable ? description.replace(/^1 (?=[a-z])/i, '') : null;
}

function mapServings(product: Product, foodId: string, language: Language): Serving[] {
  const defaultLabel = `100 ${getBaseUnit(product)}`;
  const servings = [
    { id: `${foodId}-100`, foodId, label: defaultLabel, amount: 100, isDefault: true },
  ];
  const amount = product.serving_quantity;
  if (amount !== null && isInRange(amount, NUMBER_RANGES.servingAmount)) {
    const label = parseServingLabel(product.serving_size) ?? GENERIC_SERVING_LABELS[language];
    servings.push({ id: `${foodId}-serving`, foodId, label, amount, isDefault: false });
  }
  return servings;
}

/** Ids derive from `barcode`, so merging the exports of two phones does not duplicate a food. */
function mapProduct(product: Product, barcode: string, language: Language): FoodWithServings {
  const foodId = `off-${barcode}`;
  const name = truncateText(selectName(product, language) ?? '', MAX_TEXT_LENGTHS.name);
  const baseUnit = getBaseUnit(product);
  return {
    ...createOwnFood(foodId, name || barcode),
    ...mapProductNutrients(product, baseUnit),
    source: 'online',
    externalCode: barcode,
    brand: truncateText(product.brands ?? '', MAX_TEXT_LENGTHS.brand) || null,
    baseUnit,
    servings: mapServings(product, foodId, language),
  };
}

/** Maps the parsed JSON of a barcode request to an unstored food, or to null for a miss. */
export function mapProductResponse(
  responseBody: unknown,
  language: Language,
): FoodWithServings | null {
  const response = productResponseSchema.safeParse(responseBody).data;
  if (!response || response.status === 0) return null;
  const barcode = normalizeBarcode(response.code ?? response.product.code ?? '');
  return barcode === null ? null : mapProduct(response.product, barcode, language);
}

/** Skips hits without a valid barcode. Throws if `responseBody` is not a search response. */
export function mapSearchResponse(
  responseBody: unknown,
  pageNumber: number,
  language: Language,
): ProductPage {
  const response = searchResponseSchema.parse(responseBody);
  const hits = response.hits.flatMap((product): ProductHit[] => {
    const barcode = normalizeBarcode(product?.code ?? '');
    if (product === null || barcode === null) return [];
    const food = mapProduct(product, barcode, language);
    return [{ barcode, food, packageSize: product.quantity }];
  });
  const hasNextPage = pageNumber * SEARCH_PAGE_SIZE < Math.min(response.count, MAX_HIT_COUNT);
  return { hits, hasNextPage };
}
