import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startDevApi } from '../../dev/api/startDevApi';
import { REGION_IDS, REGIONS } from '../../src/data/regions/regions';
import { formatCellsQuery } from '../../src/data/sightings/contract/schemas';
import { getViewportQuery } from '../../src/data/sightings/contract/viewportQuery';
import { readStoredReports } from './support/api';
import { createTestDatabase } from './support/database';
import { createReport, postReport } from './support/writeLoad';

test('without DATABASE_URL, has sample reports in every region', async (context) => {
  delete process.env.DATABASE_URL;
  const api = await startDevApi();
  context.after(() => api.close());
  for (const regionId of REGION_IDS) {
    const [west, south, east, north] = REGIONS[regionId].bounds;
    const query = formatCellsQuery(getViewportQuery({ south, west, north, east }));
    const { cells } = await (await fetch(`${api.url}/cells?${query}`)).json();
    assert.notEqual(cells.length, 0, regionId);
  }
});

test('with DATABASE_URL, stores reports there and adds no samples', async (context) => {
  const database = await createTestDatabase(context);
  process.env.DATABASE_URL = database.url;
  const api = await startDevApi();
  database.beforeDrop(() => api.close());
  await postReport(api.url, createReport(0));
  assert.equal((await readStoredReports(database.url)).length, 1);
});
