import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FREIBURG_QUERY, createTestApi } from './support/api';

const JSON_HEADERS = { 'content-type': 'application/json' };

test('answers 413 to a body over 1 kB', async (context) => {
  const api = await createTestApi(context);
  assert.equal((await api.postReport({ genus: 'x'.repeat(1024) })).statusCode, 413);
});

test('answers 400 to malformed JSON', async (context) => {
  const api = await createTestApi(context);
  assert.equal((await api.postReport({}, { body: '{', headers: JSON_HEADERS })).statusCode, 400);
});

test('answers 422 naming the body when it is not an object', async (context) => {
  const api = await createTestApi(context);
  const response = await api.postReport({}, { body: '[]', headers: JSON_HEADERS });
  assert.deepEqual([response.statusCode, response.json().field], [422, 'body']);
});

test('forbids caching an error', async (context) => {
  const api = await createTestApi(context);
  assert.equal((await api.requestCells('bbox=')).headers['cache-control'], 'no-store');
});

test('logs and returns nothing of the request on an unexpected error', async (context) => {
  const api = await createTestApi(context);
  context.mock.method(api.store, 'findCellTotals', async (query) => {
    throw new TypeError(`cannot read ${JSON.stringify(query)}`);
  });
  const logError = context.mock.method(console, 'error', () => {});

  const response = await api.requestCells(FREIBURG_QUERY);

  assert.deepEqual(
    [response.statusCode, response.json()],
    [500, { message: 'Internal server error' }],
  );
  assert.match(logError.mock.calls[0].arguments[0], /^Unexpected TypeError(\n {4}at .*)+$/);
});
