import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import type { TestContext } from 'node:test';
import { Client, type QueryResultRow } from 'pg';

/** Debian's server admits a local user through its Unix socket. Homebrew's does on localhost. */
const LOCAL_HOST = process.platform === 'linux' ? '%2Fvar%2Frun%2Fpostgresql' : 'localhost';

const TEST_DATABASE_URL =
  process.env.TEST_DATABASE_URL ?? `postgres://${userInfo().username}@${LOCAL_HOST}/postgres`;

/** Runs `sql` on a connection of its own. */
export async function runSql<Row extends QueryResultRow>(
  databaseUrl: string,
  sql: string,
): Promise<Row[]> {
  const client = new Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query<Row>(sql)).rows;
  } finally {
    await client.end();
  }
}

/** Creates a database with a random name, and returns the name. */
export async function createDatabase(): Promise<string> {
  const name = `bracken_test_${randomBytes(6).toString('hex')}`;
  await runSql(TEST_DATABASE_URL, `CREATE DATABASE ${name}`).catch((error) => {
    throw new Error(
      `Server tests need a running PostgreSQL at TEST_DATABASE_URL (default: the local server) and a role that can create databases (${error.message || error.code}).`,
    );
  });
  return name;
}

export async function dropDatabase(name: string): Promise<void> {
  await runSql(TEST_DATABASE_URL, `DROP DATABASE ${name}`);
}

export interface TestDatabase {
  url: string;
  /** Registers a cleanup that runs before the database is dropped. */
  beforeDrop(cleanup: () => Promise<unknown>): void;
}

/** Creates an empty database, and drops it when the test ends. */
export async function createTestDatabase(context: TestContext): Promise<TestDatabase> {
  const name = await createDatabase();
  const cleanups: (() => Promise<unknown>)[] = [];
  context.after(async () => {
    await Promise.all(cleanups.map((cleanup) => cleanup()));
    await dropDatabase(name);
  });

  const url = new URL(TEST_DATABASE_URL);
  url.pathname = `/${name}`;
  return { url: url.href, beforeDrop: (cleanup) => cleanups.push(cleanup) };
}
