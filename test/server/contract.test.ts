import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DateTime } from 'luxon';
import { InMemoryReportStore } from '../../dev/api/InMemoryReportStore';
import { getWindowStartDate } from '../../server/dateRanges';
import { GRID_LEVELS, getCell } from '../../src/data/sightings/contract/grid';
import {
  FREIBURG_QUERY,
  FREIBURG_REPORT,
  NOW,
  createPostgresStore,
  createTestApi,
} from './support/api';

const storeFactories = {
  'in-memory API': async () => new InMemoryReportStore(),
  'PostgreSQL API': async (context) => (await createPostgresStore(context)).store,
};

const INVALID_REPORTS = [
  ['deviceId', { deviceId: 'a1' }],
  ['date', { date: undefined }],
  ['date', { date: '2027-06-31' }],
  ['date', { date: '2027-06-15T10:00:00Z' }],
  ['date', { date: '2027-06-17' }],
  ['date', { date: '2027-05-30' }],
  ['genus', { genus: 'ixodes' }],
  ['cellCentreLat', { cellCentreLat: 90.1 }],
  ['cellCentreLat', { cellCentreLat: '47.995' }],
  ['cellCentreLon', { cellCentreLon: -180.1 }],
  ['cellCentreLon', { cellCentreLon: null }],
];

const INVALID_QUERIES = [
  ['bbox', 'gridLevel=1'],
  ['bbox', 'bbox=47,7,49'],
  ['bbox', 'bbox=47,,49,9'],
  ['bbox', 'bbox=49,7,47,9'],
  ['bbox', 'bbox=47,7,91,9'],
  ['bbox', 'bbox=47,7,49,181'],
  ['bbox', `${FREIBURG_QUERY}&${FREIBURG_QUERY}`],
  ['gridLevel', `${FREIBURG_QUERY}&gridLevel=6`],
  ['gridLevel', `${FREIBURG_QUERY}&gridLevel=1.5`],
  ['genus', `${FREIBURG_QUERY}&genus=Argas`],
  ['userId', `${FREIBURG_QUERY}&userId=1`],
];

function insertDistinctCells(store, cellCount) {
  return Promise.all(
    Array.from({ length: cellCount }, (_, index) => {
      const { centre } = getCell({ latIndex: Math.floor(index / 150), lonIndex: index % 150 });
      return store.insertReport({
        cellCentreLat: centre.latitude,
        cellCentreLon: centre.longitude,
        date: NOW.toISODate(),
        receivedAt: NOW.toISO(),
      });
    }),
  );
}

for (const [name, createStore] of Object.entries(storeFactories)) {
  const createApi = async (context, options = {}) =>
    createTestApi(context, { store: await createStore(context), ...options });

  describe(`${name}: POST /reports`, () => {
    test('answers 204, and the report is then on the map', async (context) => {
      const api = await createApi(context);
      assert.equal((await api.postReport({ genus: 'Ixodes' })).statusCode, 204);
      assert.deepEqual(await api.getCells(), [
        { cellId: '4799_525', count: 1, genera: ['Ixodes'] },
      ]);
    });

    test('treats an empty genus as none', async (context) => {
      const api = await createApi(context);
      await api.postReport({ genus: '' });
      assert.deepEqual(await api.getCells(), [{ cellId: '4799_525', count: 1, genera: [] }]);
    });

    test('snaps a raw position to its cell centre', async (context) => {
      const api = await createApi(context);
      await api.postReport({ cellCentreLat: 47.9999, cellCentreLon: 7.8599 });
      const [cell] = await api.getCells(`${FREIBURG_QUERY}&gridLevel=1`);
      assert.deepEqual([cell.meanLat, cell.meanLon], [47.995, 7.855]);
    });

    test('accepts today at 07:00 in Tokyo, which is tomorrow in UTC', async (context) => {
      const localNow = DateTime.fromISO('2027-06-15T07:00', { zone: 'Asia/Tokyo' });
      const api = await createApi(context, { getNow: () => localNow.toUTC() });
      assert.equal((await api.postReport({ date: '2027-06-15' })).statusCode, 204);
    });

    test('accepts 14 days back at 20:00 in Los Angeles, which is 15 in UTC', async (context) => {
      const localNow = DateTime.fromISO('2027-06-15T20:00', { zone: 'America/Los_Angeles' });
      const api = await createApi(context, { getNow: () => localNow.toUTC() });
      assert.equal((await api.postReport({ date: '2027-06-01' })).statusCode, 204);
    });

    test('answers 422 with the name of an invalid field, and stores nothing', async (context) => {
      const api = await createApi(context);
      for (const [field, fields] of INVALID_REPORTS) {
        const response = await api.postReport(fields);
        assert.deepEqual(
          [response.statusCode, response.json().field],
          [422, field],
          JSON.stringify(fields),
        );
      }
      assert.deepEqual(await api.getCells('bbox=-90,-180,90,180&gridLevel=5'), []);
    });
  });

  describe(`${name}: GET /cells`, () => {
    test('counts the reports of a cell and lists each genus once', async (context) => {
      const api = await createApi(context);
      await Promise.all(
        ['Dermacentor', 'Ixodes', 'Ixodes', undefined].map((genus) => api.postReport({ genus })),
      );
      assert.deepEqual(await api.getCells(), [
        { cellId: '4799_525', count: 4, genera: ['Ixodes', 'Dermacentor'] },
      ]);
    });

    test('omits cells outside the bbox', async (context) => {
      const api = await createApi(context);
      await api.postReport();
      assert.deepEqual(await api.getCells('bbox=48,7,49,9'), []);
      assert.deepEqual(await api.getCells('bbox=47,7.87,49,9'), []);
    });

    test('gives a coarse cell the mean position of its reports', async (context) => {
      const api = await createApi(context);
      await api.postReport({ cellCentreLat: 1.005, cellCentreLon: 0.105 });
      await api.postReport({ cellCentreLat: 2.005, cellCentreLon: 0.305 });
      assert.deepEqual(await api.getCells('bbox=0,0,3,3&gridLevel=5'), [
        { cellId: '0_0', count: 2, genera: [], meanLat: 1.505, meanLon: 0.205 },
      ]);
    });

    test('restricts the count and the mean position to the requested genus', async (context) => {
      const api = await createApi(context);
      await api.postReport({ cellCentreLat: 1.005, cellCentreLon: 0.105, genus: 'Hyalomma' });
      await api.postReport({ cellCentreLat: 2.005, cellCentreLon: 0.305, genus: 'Ixodes' });
      assert.deepEqual(await api.getCells('bbox=0,0,3,3&gridLevel=5&genus=Hyalomma'), [
        { cellId: '0_0', count: 1, genera: ['Hyalomma'], meanLat: 1.005, meanLon: 0.105 },
      ]);
    });

    test('reads west > east as crossing the antimeridian', async (context) => {
      const api = await createApi(context);
      await Promise.all(
        [179.9999, 180, 0].map((cellCentreLon) =>
          api.postReport({ cellCentreLat: -16.8, cellCentreLon }),
        ),
      );
      const cells = await api.getCells('bbox=-17,179,-16,-179');
      assert.deepEqual(
        cells.map((cell) => cell.cellId),
        ['-1680_-17233', '-1680_17232'],
      );
    });

    test('finds reports from both poles at every level', async (context) => {
      const api = await createApi(context);
      await Promise.all([90, -90].map((cellCentreLat) => api.postReport({ cellCentreLat })));
      for (const gridLevel of GRID_LEVELS) {
        assert.equal((await api.getCells(`bbox=-90,-180,90,180&gridLevel=${gridLevel}`)).length, 2);
      }
    });

    test('shows a report on its 30th day and not after', async (context) => {
      const api = await createApi(context);
      await api.postReport({ date: FREIBURG_REPORT.date });
      await api.store.deleteReportsBefore(getWindowStartDate(NOW.plus({ days: 29 })));
      assert.equal((await api.getCells()).length, 1);
      await api.store.deleteReportsBefore(getWindowStartDate(NOW.plus({ days: 30 })));
      assert.deepEqual(await api.getCells(), []);
    });

    test('returns 20,000 cells, and answers 422 naming gridLevel for one more', async (context) => {
      const api = await createApi(context);
      await insertDistinctCells(api.store, 20_000);
      assert.equal((await api.getCells('bbox=0,0,3,3')).length, 20_000);
      await api.postReport({ cellCentreLat: 2.5, cellCentreLon: 2.5 });
      const response = await api.requestCells('bbox=0,0,3,3');
      assert.deepEqual([response.statusCode, response.json().field], [422, 'gridLevel']);
    });

    test('answers 422 with the name of an invalid parameter', async (context) => {
      const api = await createApi(context);
      for (const [field, query] of INVALID_QUERIES) {
        const response = await api.requestCells(query);
        assert.deepEqual([response.statusCode, response.json().field], [422, field], query);
      }
    });

    test('is compressed and cacheable', async (context) => {
      const api = await createApi(context);
      await insertDistinctCells(api.store, 100);
      const { headers } = await api.requestCells('bbox=0,0,3,3', {
        headers: { 'accept-encoding': 'gzip' },
      });
      assert.equal(headers['content-encoding'], 'gzip');
      assert.equal(headers['cache-control'], 'public, max-age=60');
      assert.equal(headers.vary, 'accept-encoding');
    });
  });
}
