import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertTotalsEqualReports } from './support/api';
import { PrivateCluster } from './support/PrivateCluster';
import { spawnServer } from './support/serverProcess';
import { createReport, findLostReports, interruptWriteLoad, postReport } from './support/writeLoad';

async function startServerOnPrivateCluster(context) {
  const cluster = new PrivateCluster();
  context.after(() => cluster.remove());
  await cluster.start();
  const server = spawnServer({ DATABASE_URL: cluster.url });
  context.after(() => server.stop());
  return { cluster, url: await server.waitForUrl() };
}

async function getStatusCodes(url) {
  const writeResponse = await postReport(url, createReport(0));
  const readResponse = await fetch(`${url}/cells?bbox=47,7,49,9`);
  return [writeResponse.status, readResponse.status];
}

test('killing PostgreSQL under write load loses no acknowledged report', async (context) => {
  const { cluster, url } = await startServerOnPrivateCluster(context);
  const acknowledgedReports = await interruptWriteLoad(url, () => cluster.kill());
  await cluster.start();
  assert.deepEqual(await findLostReports(cluster.url, acknowledgedReports), []);
  await assertTotalsEqualReports(cluster.url);
});

test('answers 503 while PostgreSQL is down, and recovers without a restart', async (context) => {
  const { cluster, url } = await startServerOnPrivateCluster(context);
  assert.deepEqual(await getStatusCodes(url), [204, 200]);
  await cluster.kill();
  assert.deepEqual(await getStatusCodes(url), [503, 503]);
  await cluster.start();
  assert.deepEqual(await getStatusCodes(url), [204, 200]);
});
