import assert from 'node:assert/strict';
import { test } from 'node:test';
import { KEY_ROTATION_INTERVAL_MS } from '../../server/rateLimit';
import { FREIBURG_QUERY, createTestApi } from './support/api';

const rateLimits = { reportsPerHour: 1, readsPerMinute: 1 };

/** Posts one report per entry of `requests`, in order, and returns the status codes. */
async function getStatusCodes(api, requests) {
  const statusCodes = [];
  for (const request of requests) {
    statusCodes.push((await api.postReport({}, request)).statusCode);
  }
  return statusCodes;
}

const createDirectRequest = (remoteAddress) => ({ remoteAddress });
const createProxiedRequest = (forwardedFor) => ({
  remoteAddress: '192.0.2.1',
  headers: { 'x-forwarded-for': forwardedFor },
});

test('answers 429 with Retry-After to a report over the limit, and does not store it', async (context) => {
  const api = await createTestApi(context, { rateLimits });
  await api.postReport();
  const response = await api.postReport();
  assert.equal(response.statusCode, 429);
  assert.match(response.headers['retry-after'], /^3\d{3}$/);
  assert.equal((await api.getCells())[0].count, 1);
});

test('answers 429 to a read over the limit', async (context) => {
  const api = await createTestApi(context, { rateLimits });
  await api.requestCells(FREIBURG_QUERY);
  assert.equal((await api.requestCells(FREIBURG_QUERY)).statusCode, 429);
});

test('counts IPv4 addresses separately, also when they are mapped to IPv6', async (context) => {
  const api = await createTestApi(context, { rateLimits });
  const addresses = ['192.0.2.1', '::ffff:192.0.2.2', '::ffff:192.0.2.3', '::ffff:192.0.2.1'];
  assert.deepEqual(
    await getStatusCodes(api, addresses.map(createDirectRequest)),
    [204, 204, 204, 429],
  );
});

test('counts an IPv6 /64 as one client', async (context) => {
  const api = await createTestApi(context, { rateLimits });
  const addresses = ['2001:db8:0:1::1', '2001:db8:0:1:ffff::2', '2001:db8:0:2::1'];
  assert.deepEqual(await getStatusCodes(api, addresses.map(createDirectRequest)), [204, 429, 204]);
});

test('ignores X-Forwarded-For by default', async (context) => {
  const api = await createTestApi(context, { rateLimits });
  const requests = ['198.51.100.1', '198.51.100.2'].map(createProxiedRequest);
  assert.deepEqual(await getStatusCodes(api, requests), [204, 429]);
});

test('counts the address that a trusted proxy appended', async (context) => {
  const api = await createTestApi(context, { rateLimits, trustedProxies: ['192.0.2.0/24'] });
  const requests = ['198.51.100.1', '198.51.100.2', '203.0.113.9, 198.51.100.2'].map(
    createProxiedRequest,
  );
  assert.deepEqual(await getStatusCodes(api, requests), [204, 204, 429]);
});

test('cannot match an address to its earlier requests after the key rotates', async (context) => {
  // Date stays real, so the rate limit's own window does not end.
  context.mock.timers.enable({ apis: ['setInterval'] });
  const api = await createTestApi(context, { rateLimits });
  await api.postReport();
  context.mock.timers.tick(KEY_ROTATION_INTERVAL_MS);
  assert.equal((await api.postReport()).statusCode, 204);
});
