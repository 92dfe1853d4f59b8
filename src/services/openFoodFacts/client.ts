import { LOOKUP_TIMEOUT_MS, LookupError, SEARCH_PAGE_SIZE, type FoodLookup } from './FoodLookup';
import { mapProductResponse, mapSearchResponse } from './productMapper';
import { productSchema } from './responseSchemas';

const HTTP_NOT_FOUND = 404;

const PRODUCT_FIELDS = productSchema.keyof().options.join(',');

const SEARCH_FIELDS = [
  'code',
  'product_name',
  'product_name_de',
  'product_name_en',
  'brands',
  'nutriments',
  'quantity',
];

// The same for every user, so a request does not disclose the app language.
const SEARCH_LANGUAGES = ['de', 'en', 'main'];

const LUCENE_OPERATOR_PATTERN = /[+\-=&|><!(){}[\]^"~*?:\\/]/g;

interface ClientOptions {
  productOrigin: string;
  searchOrigin: string;
  userAgent: string;
  timeoutMs?: number;
}

/** The service parses `q` as Lucene syntax. Lowercase turns AND, OR and NOT into plain words. */
function removeQuerySyntax(query: string): string {
  return query
    .toLowerCase()
    .replace(LUCENE_OPERATOR_PATTERN, ' ')
    .split(/\s+/)
    .map((word) => word.replace(/^'+/, ''))
    .filter(Boolean)
    .join(' ');
}

function readJsonBody(response: Response): Promise<unknown> {
  if (!response.ok) throw new Error(`Response has HTTP status ${response.status}`);
  return response.json();
}

/** On Android, expo/fetch never settles the body read of an aborted request. */
function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('Request was aborted')));
  });
}

/** Sends one request per call, without retries or cookies. */
export function createOpenFoodFactsClient(options: ClientOptions): FoodLookup {
  const { productOrigin, searchOrigin, userAgent, timeoutMs = LOOKUP_TIMEOUT_MS } = options;
  const headers = { 'User-Agent': userAgent, Accept: 'application/json' };

  /** Aborts `sendRequest` on a timeout or on `callerSignal`. Any failure is a `LookupError`. */
  async function runRequest<Result>(
    callerSignal: AbortSignal | undefined,
    sendRequest: (init: RequestInit) => Promise<Result>,
  ): Promise<Result> {
    const controller = new AbortController();
    const { signal } = controller;
    const abortRequest = (): void => controller.abort();
    const timeout = setTimeout(abortRequest, timeoutMs);
    callerSignal?.addEventListener('abort', abortRequest);
    try {
      const request = sendRequest({ headers, credentials: 'omit', signal });
      return await Promise.race([request, rejectOnAbort(signal)]);
    } catch (cause) {
      const isTimeout = signal.aborted && !callerSignal?.aborted;
      throw new LookupError(isTimeout ? 'timeout' : 'unavailable', { cause });
    } finally {
      clearTimeout(timeout);
      callerSignal?.removeEventListener('abort', abortRequest);
    }
  }

  return {
    findByBarcode(barcode, { language, signal }) {
      const path = `/api/v2/product/${encodeURIComponent(barcode)}.json`;
      return runRequest(signal, async (init) => {
        const response = await fetch(`${productOrigin}${path}?fields=${PRODUCT_FIELDS}`, init);
        if (response.status === HTTP_NOT_FOUND) return null;
        return mapProductResponse(await readJsonBody(response), language);
      });
    },
    async searchProducts(query, pageNumber, { language, signal }) {
      const plainQuery = removeQuerySyntax(query);
      if (plainQuery === '') return { hits: [], hasNextPage: false };
      return runRequest(signal, async (init) => {
        const response = await fetch(`${searchOrigin}/search`, {
          ...init,
          method: 'POST',
          headers: { ...headers, 'Content-Type': 'application/json' },
          body: JSON.stringify({
            q: plainQuery,
            langs: SEARCH_LANGUAGES,
            page: pageNumber,
            page_size: SEARCH_PAGE_SIZE,
            fields: SEARCH_FIELDS,
          }),
        });
        return mapSearchResponse(await readJsonBody(response), pageNumber, language);
      });
    },
  };
}
