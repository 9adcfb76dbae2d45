import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createRandom } from '../../dev/api/createSampleReports';
import { GENERA } from '../../src/data/sightings/contract/genera';
import {
  GRID_LEVELS,
  getCell,
  getCellRanges,
  toMicrodegrees,
} from '../../src/data/sightings/contract/grid';
import { formatCellsQuery } from '../../src/data/sightings/contract/schemas';
import { countCells, getViewportQuery } from '../../src/data/sightings/contract/viewportQuery';
import { createTestApi } from './support/api';

const MAX_REPORTS_PER_CELL = 500;

const random = createRandom(1);
const getRandomBetween = (min, max) => min + random() * (max - min);

function createSquareViewport() {
  const latitude = getRandomBetween(-80, 80);
  const longitude = getRandomBetween(-180, 180);
  const height = 10 ** getRandomBetween(-1, 2.3);
  const width = height / Math.cos((latitude * Math.PI) / 180);
  return {
    south: latitude,
    west: longitude,
    north: Math.min(latitude + height, 85),
    east: longitude + width,
  };
}

function createRandomTotals(cellIndex, gridLevel) {
  const { south, west, north, east } = getCell(cellIndex, gridLevel).bounds;
  const reportCount = Math.ceil(random() * MAX_REPORTS_PER_CELL * 4 ** gridLevel);
  return {
    ...cellIndex,
    reportCount,
    genera: GENERA.filter(() => random() < 0.5),
    latitudeSum: reportCount * toMicrodegrees(getRandomBetween(south, north)),
    longitudeSum: reportCount * toMicrodegrees(getRandomBetween(west, east)),
  };
}

async function fillEveryCell({ bbox, gridLevel }) {
  return getCellRanges(bbox, gridLevel).flatMap(({ latIndex, minLonIndex, maxLonIndex }) =>
    Array.from({ length: maxLonIndex - minLonIndex + 1 }, (_, offset) =>
      createRandomTotals({ latIndex, lonIndex: minLonIndex + offset }, gridLevel),
    ),
  );
}

const queries = Array.from({ length: 20_000 }, () => getViewportQuery(createSquareViewport()));

for (const gridLevel of GRID_LEVELS) {
  test(`the largest query at gridLevel ${gridLevel} fits 50 kB with reports in every cell`, async (context) => {
    const largestQuery = queries
      .filter((query) => query.gridLevel === gridLevel)
      .reduce((largest, query) =>
        countCells(query.bbox, gridLevel) > countCells(largest.bbox, gridLevel) ? query : largest,
      );
    const api = await createTestApi(context);
    context.mock.method(api.store, 'findCellTotals', fillEveryCell);

    const response = await api.requestCells(formatCellsQuery(largestQuery), {
      headers: { 'accept-encoding': 'gzip' },
    });

    assert.equal(response.statusCode, 200);
    assert.ok(response.rawPayload.length <= 50_000, `${response.rawPayload.length} bytes`);
  });
}
