import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseConfig } from '../../server/config';

const REQUIRED_SETTINGS = { DATABASE_URL: 'postgres://bracken@localhost/bracken', PORT: '8080' };

test('listens on loopback and trusts no proxy by default', () => {
  assert.deepEqual(parseConfig(REQUIRED_SETTINGS), {
    databaseUrl: REQUIRED_SETTINGS.DATABASE_URL,
    host: '127.0.0.1',
    port: 8080,
    trustedProxies: undefined,
    rateLimits: { reportsPerHour: 60, readsPerMinute: 300 },
  });
});

test('reads a list of trusted proxies', () => {
  const config = parseConfig({ ...REQUIRED_SETTINGS, TRUSTED_PROXIES: '192.0.2.0/24, ::1' });
  assert.deepEqual(config.trustedProxies, ['192.0.2.0/24', '::1']);
});

for (const [name, value] of [
  ['DATABASE_URL', 'mysql://localhost/bracken'],
  ['PORT', ''],
  ['PORT', '65536'],
  ['HOST', 'http://localhost'],
  ['TRUSTED_PROXIES', 'true'],
  ['REPORTS_PER_HOUR', '0'],
  ['READS_PER_MINUTE', 'many'],
]) {
  test(`names ${name} when it is "${value}"`, () => {
    assert.throws(() => parseConfig({ ...REQUIRED_SETTINGS, [name]: value }), {
      message: new RegExp(`^${name} must be [^\\n]+$`),
    });
  });
}
