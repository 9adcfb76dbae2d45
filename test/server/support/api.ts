import assert from 'node:assert/strict';
import type { TestContext } from 'node:test';
import { DateTime } from 'luxon';
import { DEV_RATE_LIMITS } from '../../../dev/api/createInMemoryApi';
import { InMemoryReportStore } from '../../../dev/api/InMemoryReportStore';
import { buildApp, type AppOptions } from '../../../server/buildApp';
import { applyMigrations } from '../../../server/postgres/applyMigrations';
import { PostgresReportStore } from '../../../server/postgres/PostgresReportStore';
import type { ReportStore, StoredReport } from '../../../server/reportStore';
import { GENERA } from '../../../src/data/sightings/contract/genera';
import { GRID_LEVELS } from '../../../src/data/sightings/contract/grid';
import { cellsResponseSchema, type CellsQuery } from '../../../src/data/sightings/contract/schemas';
import { createTestDatabase, runSql } from './database';

export const NOW = DateTime.fromISO('2027-06-15T12:34:56Z') as DateTime<true>;
const WORLD_BBOX = { south: -90, west: -180, north: 90, east: 180 };
export const FREIBURG_REPORT = {
  cellCentreLat: 47.995,
  cellCentreLon: 7.852713,
  date: '2027-06-15',
};
export const FREIBURG_QUERY = 'bbox=47,7,49,9';

export async function createPostgresStore(context: TestContext) {
  const database = await createTestDatabase(context);
  await applyMigrations(database.url);
  const store = new PostgresReportStore(database.url);
  database.beforeDrop(() => store.close());
  return { store, database };
}

/** The API without a socket. By default it has an empty in-memory store and the time is NOW. */
export async function createTestApi(context: TestContext, options: Partial<AppOptions> = {}) {
  const store = options.store ?? new InMemoryReportStore();
  const app = await buildApp({ store, rateLimits: DEV_RATE_LIMITS, getNow: () => NOW, ...options });
  context.after(() => app.close());

  const requestCells = (query: string, requestOptions = {}) =>
    app.inject({ url: `/cells?${query}`, ...requestOptions });
  return {
    app,
    store,
    requestCells,
    postReport: (fields = {}, requestOptions = {}) =>
      app.inject({
        method: 'POST',
        url: '/reports',
        body: { ...FREIBURG_REPORT, ...fields },
        ...requestOptions,
      }),
    getCells: async (query = FREIBURG_QUERY) =>
      cellsResponseSchema.parse((await requestCells(query)).json()).cells,
  };
}

export async function readStoredReports(databaseUrl: string): Promise<StoredReport[]> {
  return runSql<StoredReport>(
    databaseUrl,
    `SELECT cell_centre_lat AS "cellCentreLat", cell_centre_lon AS "cellCentreLon", date::text, genus,
            to_char(received_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS "receivedAt"
     FROM reports`,
  );
}

async function readSortedTotals(store: ReportStore, query: CellsQuery) {
  return (await store.findCellTotals(query, 1_000_000)).sort(
    (first, second) => first.latIndex - second.latIndex || first.lonIndex - second.lonIndex,
  );
}

/** Compares `cell_totals`, for every level and genus, with sums of `reports` made in TypeScript. */
export async function assertTotalsEqualReports(databaseUrl: string): Promise<void> {
  const expectedStore = new InMemoryReportStore(await readStoredReports(databaseUrl));
  const actualStore = new PostgresReportStore(databaseUrl);
  try {
    for (const gridLevel of GRID_LEVELS) {
      for (const genus of [undefined, ...GENERA]) {
        const query = { bbox: WORLD_BBOX, gridLevel, genus };
        assert.deepEqual(
          await readSortedTotals(actualStore, query),
          await readSortedTotals(expectedStore, query),
        );
      }
    }
  } finally {
    await actualStore.close();
  }
}
