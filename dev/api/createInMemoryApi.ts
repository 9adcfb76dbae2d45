import type { InjectOptions } from 'fastify';
import { buildApp, type AppOptions, type RateLimits } from '../../server/buildApp';
import type { StoredReport } from '../../server/reportStore';
import { InMemoryReportStore } from './InMemoryReportStore';

/** High enough that development and tests never reach them. */
export const DEV_RATE_LIMITS: RateLimits = { reportsPerHour: 1e9, readsPerMinute: 1e9 };

export interface InMemoryApiOptions extends Partial<Pick<AppOptions, 'getNow' | 'rateLimits'>> {
  reports?: StoredReport[];
}

export interface InMemoryApi {
  store: InMemoryReportStore;
  /** A `fetch` that serves the API's routes at the root of any origin, without a socket. */
  fetch(url: string, init?: RequestInit): Promise<Response>;
  close(): Promise<void>;
}

/** The real routes over an in-memory store, for tests of the app. It starts empty by default. */
export async function createInMemoryApi({
  reports,
  getNow,
  rateLimits = DEV_RATE_LIMITS,
}: InMemoryApiOptions = {}): Promise<InMemoryApi> {
  const store = new InMemoryReportStore(reports);
  const app = await buildApp({ store, getNow, rateLimits });
  await app.ready();

  return {
    store,
    async fetch(url, init = {}) {
      const response = await app.inject({
        url,
        method: (init.method ?? 'GET') as InjectOptions['method'],
        headers: Object.fromEntries(new Headers(init.headers)),
        payload: init.body as string | undefined,
      });
      return new Response(response.body || null, {
        status: response.statusCode,
        headers: response.headers as Record<string, string>,
      });
    },
    close: () => app.close(),
  };
}
