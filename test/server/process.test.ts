import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertTotalsEqualReports, readStoredReports } from './support/api';
import { createTestDatabase, runSql } from './support/database';
import { spawnServer } from './support/serverProcess';
import { createReport, findLostReports, interruptWriteLoad, postReport } from './support/writeLoad';

async function startServerProcess(database, environment = {}) {
  const server = spawnServer({ DATABASE_URL: database.url, ...environment });
  database.beforeDrop(() => server.stop());
  return { server, url: await server.waitForUrl() };
}

test('exits with the names of the missing settings', async () => {
  const server = spawnServer({ PORT: undefined });
  assert.equal(await server.waitForExitCode(), 1);
  assert.match(server.getOutput(), /^DATABASE_URL must be .*\nPORT must be .*\n$/);
});

test('exits naming DATABASE_URL when its database does not exist', async (context) => {
  const databaseUrl = new URL((await createTestDatabase(context)).url);
  databaseUrl.pathname += '_missing';
  const server = spawnServer({ DATABASE_URL: databaseUrl.href });
  assert.equal(await server.waitForExitCode(), 1);
  assert.match(server.getOutput(), /^Cannot migrate the database at DATABASE_URL: .*\n$/);
});

test('exits naming PORT when it is in use', async (context) => {
  const database = await createTestDatabase(context);
  const { url } = await startServerProcess(database);
  const server = spawnServer({ DATABASE_URL: database.url, PORT: new URL(url).port });
  assert.equal(await server.waitForExitCode(), 1);
  assert.match(server.getOutput(), /^Cannot listen on .* PORT \d+: .*EADDRINUSE/);
});

test('logs no request, whether it succeeds or is rejected', async (context) => {
  const { server, url } = await startServerProcess(await createTestDatabase(context), {
    REPORTS_PER_HOUR: '2',
  });
  const responses = [
    await postReport(url, createReport(0)),
    await postReport(url, { ...createReport(0), genus: 'Argas' }),
    await postReport(url, createReport(0)),
    await fetch(`${url}/cells?bbox=47,7,49,9`),
    await fetch(`${url}/unknown`),
    await fetch(`${url}/%`),
  ];
  await server.stop();
  assert.deepEqual(
    responses.map((response) => response.status),
    [204, 422, 429, 200, 404, 400],
  );
  assert.equal(server.getOutput(), `Listening on ${url}\n`);
});

test('logs only the error code when the database rejects reports', async (context) => {
  const database = await createTestDatabase(context);
  const { server, url } = await startServerProcess(database);
  await runSql(database.url, 'ALTER TABLE reports ADD CHECK (false)');
  await postReport(url, createReport(0));
  await postReport(url, createReport(1));
  await server.stop();
  assert.equal(server.getOutput(), `Listening on ${url}\nDatabase failure: 23514\n`);
});

test('on SIGTERM, acknowledges every report that it stores and exits with 0', async (context) => {
  const database = await createTestDatabase(context);
  const { server, url } = await startServerProcess(database);
  const acknowledgedReports = await interruptWriteLoad(url, () => server.stop('SIGTERM'));
  assert.equal(await server.waitForExitCode(), 0);
  assert.equal((await readStoredReports(database.url)).length, acknowledgedReports.length);
});

test('killing the server under write load loses no acknowledged report', async (context) => {
  const database = await createTestDatabase(context);
  const { server, url } = await startServerProcess(database);
  const acknowledgedReports = await interruptWriteLoad(url, () => server.stop('SIGKILL'));
  await startServerProcess(database);
  assert.deepEqual(await findLostReports(database.url, acknowledgedReports), []);
  await assertTotalsEqualReports(database.url);
});
