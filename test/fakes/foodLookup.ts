import {
  LOOKUP_TIMEOUT_MS,
  LookupError,
  SEARCH_PAGE_SIZE,
  type FoodLookup,
  type LookupErrorReason,
} from '../../src/services/openFoodFacts/FoodLookup';
import {
  mapProductResponse,
  mapSearchResponse,
} from '../../src/services/openFoodFacts/productMapper';
import { PRODUCTS, STALE_HIT } from './products';

/**
 * A barcode outside `PRODUCTS` is a miss. Abort signals are ignored, so that a cancelled request
 * still delivers its late response.
 */
export interface FakeFoodLookup extends FoodLookup {
  delayMs: number;
  /** Fails every request. A timeout takes as long as the real one. */
  failure: LookupErrorReason | null;
  /** The barcode or the search text of every request so far. */
  requests: string[];
}

export function createFakeFoodLookup(): FakeFoodLookup {
  async function simulateRequest(text: string) {
    const { failure } = lookup;
    const delayMs = failure === 'timeout' ? LOOKUP_TIMEOUT_MS : lookup.delayMs;
    lookup.requests.push(text);
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (failure) throw new LookupError(failure);
  }

  const lookup: FakeFoodLookup = {
    delayMs: 0,
    failure: null,
    requests: [],
    async findByBarcode(barcode, { language }) {
      await simulateRequest(barcode);
      const product = PRODUCTS.find(({ code }) => code === barcode);
      return mapProductResponse({ code: barcode, product }, language);
    },
    async searchProducts(query, pageNumber, { language }) {
      await simulateRequest(query);
      const matches = [...PRODUCTS, STALE_HIT].filter((product) =>
        product.product_name.toLowerCase().includes(query.toLowerCase()),
      );
      const startIndex = (pageNumber - 1) * SEARCH_PAGE_SIZE;
      const hits = matches.slice(startIndex, startIndex + SEARCH_PAGE_SIZE);
      return mapSearchResponse({ hits, count: matches.length }, pageNumber, language);
    },
  };
  return lookup;
}
