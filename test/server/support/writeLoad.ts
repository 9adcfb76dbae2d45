import assert from 'node:assert/strict';
import { DateTime } from 'luxon';
import { GENERA } from '../../../src/data/sightings/contract/genera';
import { getCell } from '../../../src/data/sightings/contract/grid';
import type { Report } from '../../../src/data/sightings/contract/schemas';
import { readStoredReports } from './api';
import { waitUntil } from './waitUntil';

const CLIENT_COUNT = 8;
const MAX_REPORT_COUNT = 20_000;
const ACKNOWLEDGEMENTS_BEFORE_INTERRUPT = 200;

/** Each index has a cell of its own, and neighbouring indexes share their coarse cells. */
export function createReport(index: number): Report {
  const { centre } = getCell({
    latIndex: 4800 + Math.floor(index / 50),
    lonIndex: 500 + (index % 50),
  });
  return {
    cellCentreLat: centre.latitude,
    cellCentreLon: centre.longitude,
    date: DateTime.utc().toISODate(),
    genus: GENERA[index % GENERA.length],
  };
}

export function postReport(serverUrl: string, report: object): Promise<Response> {
  return fetch(`${serverUrl}/reports`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(report),
  });
}

/**
 * Posts reports from concurrent clients and calls `interrupt` while they are in progress. Each
 * client stops at its first failure. Returns the reports that got a 204.
 */
export async function interruptWriteLoad(
  serverUrl: string,
  interrupt: () => Promise<unknown>,
): Promise<Report[]> {
  const acknowledgedReports: Report[] = [];
  let nextIndex = 0;

  async function runClient(): Promise<void> {
    while (nextIndex < MAX_REPORT_COUNT) {
      const report = createReport(nextIndex++);
      const response = await postReport(serverUrl, report).catch(() => undefined);
      if (response?.status !== 204) {
        return;
      }
      acknowledgedReports.push(report);
    }
  }

  const clients = Promise.all(Array.from({ length: CLIENT_COUNT }, runClient));
  await waitUntil(
    'the write load is under way',
    () => acknowledgedReports.length >= ACKNOWLEDGEMENTS_BEFORE_INTERRUPT,
  );
  await interrupt();
  await clients;
  assert.ok(nextIndex < MAX_REPORT_COUNT, 'The write load ended before it was interrupted');
  return acknowledgedReports;
}

export async function findLostReports(databaseUrl: string, reports: Report[]): Promise<Report[]> {
  const getKey = (report: Report) =>
    [report.cellCentreLat, report.cellCentreLon, report.date, report.genus].join();
  const storedKeys = new Set((await readStoredReports(databaseUrl)).map(getKey));
  return reports.filter((report) => !storedKeys.has(getKey(report)));
}
