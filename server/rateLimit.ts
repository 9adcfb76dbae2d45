import { createHmac, randomBytes } from 'node:crypto';
import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';

export const KEY_ROTATION_INTERVAL_MS = 24 * 60 * 60 * 1000;
const IPV6_PREFIX_LENGTH = 64;

// These headers describe one client, and a shared cache would serve them to others.
const WITHOUT_COUNTER_HEADERS = {
  'x-ratelimit-limit': false,
  'x-ratelimit-remaining': false,
  'x-ratelimit-reset': false,
};

/**
 * Counts requests in memory under a keyed hash of the client address. The key is random and is
 * replaced daily, after which the earlier hashes cannot be matched to any address.
 */
export async function registerRateLimit(app: FastifyInstance): Promise<void> {
  let hashKey = randomBytes(32);
  const rotationTimer = setInterval(() => (hashKey = randomBytes(32)), KEY_ROTATION_INTERVAL_MS);
  rotationTimer.unref();
  app.addHook('onClose', async () => clearInterval(rotationTimer));

  await app.register(rateLimit, {
    global: false,
    addHeaders: WITHOUT_COUNTER_HEADERS,
    addHeadersOnExceeding: WITHOUT_COUNTER_HEADERS,
    keyGenerator: (request) =>
      createHmac('sha256', hashKey)
        .update(normalizeIP(request.ip, IPV6_PREFIX_LENGTH))
        .digest('base64'),
  });
}
