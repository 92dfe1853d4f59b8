import type { FoodWithServings, Language } from '../../domain/types';

/** Covers a whole request, including its response body. */
export const LOOKUP_TIMEOUT_MS = 8_000;

export const SEARCH_PAGE_SIZE = 20;

/** `unavailable` covers a missing connection, a refusal and an unreadable response. */
export type LookupErrorReason = 'timeout' | 'unavailable';

export class LookupError extends Error {
  constructor(
    readonly reason: LookupErrorReason,
    options?: ErrorOptions,
  ) {
    super(`Food lookup failed with reason "${reason}"`, options);
  }
}

export interface LookupOptions {
  /** Selects among the names in a response. It is never sent. */
  language: Language;
  signal?: AbortSignal;
}

export interface ProductHit {
  barcode: string;
  /** Often without nutrients: `findByBarcode` returns the full product. */
  food: FoodWithServings;
  /** Free text, such as "750 g". */
  packageSize: string | null;
}

export interface ProductPage {
  hits: ProductHit[];
  hasNextPage: boolean;
}

/** The online food database. Both methods reject with a `LookupError`. */
export interface FoodLookup {
  /** Resolves to null for a miss. `barcode` is in normal form. */
  findByBarcode(barcode: string, options: LookupOptions): Promise<FoodWithServings | null>;
  /** `pageNumber` starts at 1. */
  searchProducts(query: string, pageNumber: number, options: LookupOptions): Promise<ProductPage>;
}
