import compress from '@fastify/compress';
import { fastify, type FastifyInstance } from 'fastify';
import { DateTime } from 'luxon';
import { CELLS_MAX_AGE_SECONDS } from '../src/data/sightings/contract/limits';
import { cellsQuerySchema, type CellsResponse } from '../src/data/sightings/contract/schemas';
import { parseFields, sendError } from './errors';
import { findCells } from './findCells';
import { parseReport } from './parseReport';
import { registerRateLimit } from './rateLimit';
import type { ReportStore } from './reportStore';

const BODY_LIMIT_BYTES = 1024;
const REQUEST_TIMEOUT_MS = 15_000;
const RATE_LIMIT_CLIENT_COUNT = 100_000;

/** Per client address and per instance. */
export interface RateLimits {
  reportsPerHour: number;
  readsPerMinute: number;
}

export interface AppOptions {
  store: ReportStore;
  rateLimits: RateLimits;
  /** The addresses or CIDR ranges whose X-Forwarded-For header is trusted. */
  trustedProxies?: string[];
  getNow?: () => DateTime<true>;
}

/** `app.close()` ends only idle connections, and would wait for the others' keep-alive timeout. */
function disableKeepAliveOnClose(app: FastifyInstance): void {
  let isClosing = false;
  app.addHook('preClose', async () => {
    isClosing = true;
  });
  app.addHook('onSend', async (_request, reply) => {
    if (isClosing) {
      reply.header('connection', 'close');
    }
  });
}

/** The HTTP API over any ReportStore. It has no logger, because no request may be logged. */
export async function buildApp({
  store,
  rateLimits,
  trustedProxies,
  getNow = () => DateTime.utc(),
}: AppOptions): Promise<FastifyInstance> {
  const app = fastify({
    logger: false,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: trustedProxies ?? false,
  });
  app.setErrorHandler(sendError);
  disableKeepAliveOnClose(app);
  await app.register(compress, { encodings: ['gzip'], globalDecompression: false });
  await registerRateLimit(app);

  const getRouteOptions = (max: number, timeWindow: string) => ({
    config: { rateLimit: { max, timeWindow, cache: RATE_LIMIT_CLIENT_COUNT } },
  });

  app.post(
    '/reports',
    getRouteOptions(rateLimits.reportsPerHour, '1 hour'),
    async (request, reply) => {
      await store.insertReport(parseReport(request.body, getNow()));
      return reply.code(204).send();
    },
  );

  app.get(
    '/cells',
    getRouteOptions(rateLimits.readsPerMinute, '1 minute'),
    async (request, reply): Promise<CellsResponse> => {
      const cells = await findCells(store, parseFields(cellsQuerySchema, request.query));
      reply.header('cache-control', `public, max-age=${CELLS_MAX_AGE_SECONDS}`);
      return { cells };
    },
  );

  return app;
}
