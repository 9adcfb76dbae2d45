import path from 'node:path';
import { runner } from 'node-pg-migrate';

const CONNECTION_TIMEOUT_MS = 10_000;

const ignoreMessage = () => {};

/** Instances that start together take turns on an advisory lock. A failure rejects. */
export async function applyMigrations(databaseUrl: string): Promise<void> {
  await runner({
    databaseUrl: { connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS },
    dir: path.join(__dirname, '../migrations'),
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: ignoreMessage,
  });
}
