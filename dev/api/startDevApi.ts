import { DateTime } from 'luxon';
import { buildApp } from '../../server/buildApp';
import { parseConfig } from '../../server/config';
import { startServer, type RunningServer } from '../../server/startServer';
import { DEV_RATE_LIMITS } from './createInMemoryApi';
import { createSampleReports } from './createSampleReports';
import { InMemoryReportStore } from './InMemoryReportStore';

const HOST = '127.0.0.1';

/** Serves the API on a free loopback port: from DATABASE_URL if set, else from sample reports. */
export async function startDevApi(): Promise<RunningServer> {
  const { DATABASE_URL } = process.env;
  if (DATABASE_URL) {
    return startServer(parseConfig({ DATABASE_URL, HOST, PORT: '0' }));
  }
  const store = new InMemoryReportStore(createSampleReports(DateTime.utc()));
  const app = await buildApp({ store, rateLimits: DEV_RATE_LIMITS });
  return { url: await app.listen({ host: HOST, port: 0 }), close: () => app.close() };
}
