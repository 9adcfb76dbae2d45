import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { createSampleReports } from '../../dev/api/createSampleReports';
import { parseReport } from '../../server/parseReport';
import { applyMigrations } from '../../server/postgres/applyMigrations';
import { PostgresReportStore } from '../../server/postgres/PostgresReportStore';
import { GENERA } from '../../src/data/sightings/contract/genera';
import {
  NOW,
  assertTotalsEqualReports,
  createPostgresStore,
  createTestApi,
  readStoredReports,
} from './support/api';
import { createTestDatabase, runSql } from './support/database';

const SAMPLE_REPORTS = createSampleReports(NOW);

const insertReports = (store, reports) =>
  Promise.all(reports.map((report) => store.insertReport(report)));

test('stores only the cell centre, date, genus and hour of receipt', async (context) => {
  const { store, database } = await createPostgresStore(context);
  const api = await createTestApi(context, { store });
  await api.postReport({ cellCentreLat: 47.9959, cellCentreLon: 7.85222, genus: 'Ixodes' });
  assert.deepEqual(await runSql(database.url, 'SELECT * FROM reports'), [
    {
      cell_centre_lat: 47.995,
      cell_centre_lon: 7.852713,
      date: new Date(2027, 5, 15),
      genus: 'Ixodes',
      received_at: new Date('2027-06-15T12:00:00Z'),
    },
  ]);
});

test('the SQL grid equals the TypeScript grid anywhere on the globe', async (context) => {
  const { store, database } = await createPostgresStore(context);
  const createDegrees = (limit) =>
    fc.oneof(
      { weight: 1, arbitrary: fc.constantFrom(-limit, 0, limit) },
      {
        weight: 9,
        arbitrary: fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((value) => value / 1e6),
      },
    );
  const body = fc.record({
    cellCentreLat: createDegrees(90),
    cellCentreLon: createDegrees(180),
    date: fc.constant(NOW.toISODate()),
    genus: fc.constantFrom(...GENERA, undefined),
  });
  await insertReports(
    store,
    fc.sample(body, { seed: 1, numRuns: 3000 }).map((fields) => parseReport(fields, NOW)),
  );
  await assertTotalsEqualReports(database.url);
});

test('expiry deletes exactly the older reports and subtracts them from the totals', async (context) => {
  const { store, database } = await createPostgresStore(context);
  await insertReports(store, SAMPLE_REPORTS);
  await store.deleteReportsBefore('2027-06-05');
  const expectedCount = SAMPLE_REPORTS.filter((report) => report.date >= '2027-06-05').length;
  assert.equal((await readStoredReports(database.url)).length, expectedCount);
  await assertTotalsEqualReports(database.url);
});

test('expiry leaves no row that shows where a deleted report was', async (context) => {
  const { store, database } = await createPostgresStore(context);
  await insertReports(store, SAMPLE_REPORTS);
  await store.deleteReportsBefore('2028-01-01');
  assert.deepEqual(await runSql(database.url, 'SELECT * FROM cell_totals'), []);
});

test('several instances write and expire the same cells at once', async (context) => {
  const { database } = await createPostgresStore(context);
  const stores = Array.from({ length: 4 }, () => new PostgresReportStore(database.url));
  stores.forEach((store) => database.beforeDrop(() => store.close()));
  const reports = SAMPLE_REPORTS.slice(0, 60);

  await Promise.all(
    stores.map(async (store, index) => {
      for (let roundIndex = 0; roundIndex < 10; roundIndex++) {
        await insertReports(store, index % 2 === 0 ? reports : reports.toReversed());
        await store.deleteReportsBefore('2027-06-05');
      }
    }),
  );

  const currentCount = reports.filter((report) => report.date >= '2027-06-05').length;
  assert.equal((await readStoredReports(database.url)).length, 4 * 10 * currentCount);
  await assertTotalsEqualReports(database.url);
});

test('several instances migrate an empty database at once', async (context) => {
  const database = await createTestDatabase(context);
  await Promise.all(Array.from({ length: 3 }, () => applyMigrations(database.url)));
  assert.deepEqual(await readStoredReports(database.url), []);
});

for (const statement of ["UPDATE reports SET genus = 'Ixodes'", 'TRUNCATE reports']) {
  test(`rejects ${statement}, which would bypass the totals`, async (context) => {
    const { database } = await createPostgresStore(context);
    await assert.rejects(runSql(database.url, statement), /would bypass cell_totals/);
  });
}
