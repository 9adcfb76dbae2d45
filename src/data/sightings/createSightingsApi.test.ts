import { createSightingsApi, REQUEST_TIMEOUT_MS } from './createSightingsApi';

const report = { cellCentreLat: 47.995, cellCentreLon: 7.852713, date: '2027-05-14' };
const query = { bbox: { south: 47, west: 7, north: 48, east: 8 }, gridLevel: 1 };

function createApi(respond) {
  const fetch = jest.fn(respond);
  return { fetch, api: createSightingsApi('https://api.test', fetch) };
}

test.each([
  [204, { status: 'accepted' }],
  [422, { status: 'rejected' }],
  [200, { status: 'deferred', retryAfterMs: 0 }],
  [500, { status: 'deferred', retryAfterMs: 0 }],
])('status %i gives %j', async (status, expected) => {
  const { api } = createApi(async () => new Response(null, { status }));
  expect(await api.sendReport(report)).toEqual(expected);
});

test('status 429 carries its Retry-After', async () => {
  const { api } = createApi(
    async () => new Response(null, { status: 429, headers: { 'Retry-After': '90' } }),
  );
  expect(await api.sendReport(report)).toEqual({ status: 'deferred', retryAfterMs: 90_000 });
});

test('a report without a reply is deferred after the timeout', async () => {
  jest.useFakeTimers();
  const { api } = createApi(
    (_url, { signal }) =>
      new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  );
  const result = api.sendReport(report);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);
  jest.useRealTimers();
  expect((await result).status).toBe('deferred');
});

test('a request has no cookies and only fixed headers', async () => {
  const { api, fetch } = createApi(async () => new Response(null, { status: 204 }));
  await api.sendReport(report);
  const [, { credentials, headers }] = fetch.mock.calls[0];
  expect({ credentials, headers }).toEqual({
    credentials: 'omit',
    headers: {
      'User-Agent': 'Bracken',
      'Accept-Language': '*',
      'Content-Type': 'application/json',
    },
  });
});

test.each(['<html>Sign in to Wi-Fi</html>', '{"cells":[{"cellId":7}]}'])(
  'fetchCells rejects the body %s',
  async (body) => {
    const { api } = createApi(async () => new Response(body));
    await expect(api.fetchCells(query)).rejects.toThrow();
  },
);
