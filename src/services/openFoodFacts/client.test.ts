import { once } from 'node:events';
import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import { createOpenFoodFactsClient } from './client';

const BARCODE = '4099900000017';
const ENGLISH = { language: 'en' } as const;
const HIT = { code: BARCODE, status: 1, product: { product_name: 'Knäckebrot' } };
const NO_HITS = { hits: [], count: 0 };

let server: Server;

/** Starts a loopback server, and returns a client of it with the requests that it receives. */
async function startServer(sendResponse: (response: ServerResponse) => void, timeoutMs?: number) {
  const requests: (Pick<IncomingMessage, 'method' | 'url' | 'headers'> & { body: string })[] = [];
  server = createServer(async (request, response) => {
    const { method, url, headers } = request;
    requests.push({ method, url, headers, body: await readText(request) });
    sendResponse(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const client = createOpenFoodFactsClient({
    productOrigin: origin,
    searchOrigin: origin,
    userAgent: 'Tarebook/1.2.3 (team@example.org)',
    timeoutMs,
  });
  return { client, requests };
}

function serveText(status: number, body: string) {
  return startServer((response) => response.writeHead(status).end(body));
}

function serveJson(status: number, body: unknown) {
  return serveText(status, JSON.stringify(body));
}

afterEach(async () => {
  jest.useRealTimers();
  jest.restoreAllMocks();
  server.close().closeAllConnections();
  await once(server, 'close');
});

describe('findByBarcode', () => {
  test('a hit is a food', async () => {
    const { client } = await serveJson(200, HIT);

    expect(await client.findByBarcode(BARCODE, ENGLISH)).toMatchObject({ name: 'Knäckebrot' });
  });

  test.each([404, 200])('status 0 with HTTP %d is a miss', async (status) => {
    const { client } = await serveJson(status, { code: BARCODE, status: 0 });

    expect(await client.findByBarcode(BARCODE, ENGLISH)).toBeNull();
  });

  test('the URL holds only the barcode and the field list', async () => {
    const { client, requests } = await serveJson(200, HIT);
    await client.findByBarcode(BARCODE, { language: 'de' });

    expect(requests[0]?.url).toBe(
      '/api/v2/product/4099900000017.json?fields=code,product_name,product_name_de,' +
        'product_name_en,brands,nutriments,nutrition_data_per,serving_size,serving_quantity,' +
        'serving_quantity_unit,quantity,product_quantity,product_quantity_unit',
    );
  });
});

describe('searchProducts', () => {
  test('posts the text and the page, and the same languages for every user', async () => {
    const { client, requests } = await serveJson(200, NO_HITS);
    await client.searchProducts('skyr', 3, ENGLISH);

    expect(requests).toMatchObject([
      { method: 'POST', url: '/search', headers: { 'content-type': 'application/json' } },
    ]);
    expect(JSON.parse(requests[0]!.body)).toEqual({
      q: 'skyr',
      langs: ['de', 'en', 'main'],
      page: 3,
      page_size: 20,
      fields: expect.arrayContaining(['code', 'product_name', 'nutriments', 'quantity']),
    });
  });

  test('returns the hits and whether a page follows', async () => {
    const { client } = await serveJson(200, { hits: [{ code: BARCODE }], count: 21 });

    expect(await client.searchProducts('skyr', 1, ENGLISH)).toMatchObject({
      hits: [{ barcode: BARCODE }],
      hasNextPage: true,
    });
  });

  test.each([
    ['Salt AND Vinegar', 'salt and vinegar'],
    ['milk (3.5%) -fat', 'milk 3.5% fat'],
    ['brands:"x"* /a/ [b] {c} d~ e^2 \\ && || ! ? <=>+', 'brands x a b c d e 2'],
    ["'nduja baker's", "nduja baker's"],
  ])('sends %s without query syntax', async (query, expected) => {
    const { client, requests } = await serveJson(200, NO_HITS);
    await client.searchProducts(query, 1, ENGLISH);

    expect(JSON.parse(requests[0]!.body).q).toBe(expected);
  });

  test('text that is only query syntax causes no request', async () => {
    const { client, requests } = await serveJson(200, NO_HITS);

    expect((await client.searchProducts(' *?: ', 1, ENGLISH)).hits).toEqual([]);
    expect(requests).toEqual([]);
  });

  test('JSON without hits is "unavailable", not an empty result', async () => {
    const { client } = await serveJson(200, { errors: [{ title: 'Index is closed' }] });

    await expect(client.searchProducts('skyr', 1, ENGLISH)).rejects.toMatchObject({
      reason: 'unavailable',
    });
  });
});

type Client = ReturnType<typeof createOpenFoodFactsClient>;

describe.each<[string, (client: Client, signal?: AbortSignal) => Promise<unknown>]>([
  ['a barcode request', (client, signal) => client.findByBarcode(BARCODE, { ...ENGLISH, signal })],
  ['a search request', (client, signal) => client.searchProducts('oat', 1, { ...ENGLISH, signal })],
])('%s', (_name, sendRequest) => {
  test('carries the User-Agent', async () => {
    const { client, requests } = await serveJson(200, NO_HITS);
    await sendRequest(client);

    expect(requests[0]?.headers['user-agent']).toBe('Tarebook/1.2.3 (team@example.org)');
  });

  test('omits cookies', async () => {
    const { client } = await serveJson(200, NO_HITS);
    const fetchSpy = jest.spyOn(globalThis, 'fetch');
    await sendRequest(client);

    expect(fetchSpy.mock.lastCall?.[1]?.credentials).toBe('omit');
  });

  test.each([
    ['HTTP 400', 400, '{"detail":"Bad query"}'],
    ['HTTP 403 with HTML', 403, '<h1>Forbidden</h1>'],
    ['HTTP 429', 429, '{"status":0}'],
    ['HTTP 503 with HTML', 503, '<h1>Service unavailable</h1>'],
    ['invalid JSON', 200, '{"code":'],
  ])('is "unavailable" after %s, and is not retried', async (_case, status, body) => {
    const { client, requests } = await serveText(status, body);

    await expect(sendRequest(client)).rejects.toMatchObject({ reason: 'unavailable' });
    expect(requests).toHaveLength(1);
  });

  test('is "unavailable" after a dropped connection', async () => {
    const { client } = await startServer((response) => response.destroy());

    await expect(sendRequest(client)).rejects.toMatchObject({ reason: 'unavailable' });
  });

  test('times out without a response', async () => {
    const { client } = await startServer(() => undefined, 100);

    await expect(sendRequest(client)).rejects.toMatchObject({ reason: 'timeout' });
  });

  test('times out on a stalled body', async () => {
    const { client } = await startServer((response) => response.write('{"code":'), 300);

    await expect(sendRequest(client)).rejects.toMatchObject({ reason: 'timeout' });
  });

  test('times out after 8 s even if the body read ignores the abort, as on Android', async () => {
    const { client } = await serveJson(200, NO_HITS);
    jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response(new ReadableStream()));
    jest.useFakeTimers();
    const onRejected = jest.fn();
    sendRequest(client).catch(onRejected);

    await jest.advanceTimersByTimeAsync(7_999);
    expect(onRejected).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onRejected).toHaveBeenCalledWith(expect.objectContaining({ reason: 'timeout' }));
  });

  test('ends when the caller aborts', async () => {
    const controller = new AbortController();
    const { client } = await startServer(() => controller.abort(), 3_600_000);

    await expect(sendRequest(client, controller.signal)).rejects.toMatchObject({
      reason: 'unavailable',
    });
  });
});
