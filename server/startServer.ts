import { buildApp } from './buildApp';
import type { ServerConfig } from './config';
import { scheduleExpiry } from './expiry';
import { applyMigrations } from './postgres/applyMigrations';
import { PostgresReportStore } from './postgres/PostgresReportStore';

export interface RunningServer {
  url: string;
  /** Completes the requests in progress, then releases the port and the database connections. */
  close(): Promise<void>;
}

function rethrowWithContext(context: string): (cause: NodeJS.ErrnoException) => never {
  return (cause) => {
    // A refused connection to a dual-stack host has a code and an empty message.
    throw new Error(`${context}: ${cause.message || cause.code}`, { cause });
  };
}

export async function startServer(config: ServerConfig): Promise<RunningServer> {
  const { databaseUrl, host, port, rateLimits, trustedProxies } = config;
  await applyMigrations(databaseUrl).catch(
    rethrowWithContext('Cannot migrate the database at DATABASE_URL'),
  );

  const store = new PostgresReportStore(databaseUrl);
  const app = await buildApp({ store, rateLimits, trustedProxies });
  const url = await app
    .listen({ host, port })
    .catch(rethrowWithContext(`Cannot listen on HOST ${host} and PORT ${port}`));
  const stopExpiry = scheduleExpiry(store);

  return {
    url,
    async close() {
      stopExpiry();
      await app.close();
      await store.close();
    },
  };
}
