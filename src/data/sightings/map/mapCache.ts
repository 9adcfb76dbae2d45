import { z } from 'zod';
import { countDaysBetween, getCalendarDate, type CalendarDate } from '../../dates/calendarDate';
import { defineSingletonRecord } from '../../storage/singletonRecord';
import { GENERA } from '../contract/genera';
import type { Coordinates } from '../contract/grid';
import { MAP_WINDOW_DAYS } from '../contract/limits';
import {
  boundingBoxSchema,
  formatCellsQuery,
  gridLevelSchema,
  sightingCellSchema,
  type CellsQuery,
} from '../contract/schemas';
import { containsPosition } from './geometry';

const MAX_SNAPSHOT_COUNT = 12;
/** Keeps the stored value under 1 MB, well within what Android reads in one piece. */
const MAX_CACHED_CELL_COUNT = 6000;

const snapshotSchema = z.object({
  fetchedAt: z.iso.datetime({ offset: true }),
  query: z.object({
    bbox: boundingBoxSchema,
    gridLevel: gridLevelSchema,
    genus: z.enum(GENERA).optional(),
  }),
  cells: z.array(sightingCellSchema),
});
/** One reply of `GET /cells`. */
export type CellsSnapshot = z.infer<typeof snapshotSchema>;

export const mapCacheRecord = defineSingletonRecord(
  'mapCache',
  z.object({ schemaVersion: z.literal(1), snapshots: z.array(snapshotSchema) }),
  { schemaVersion: 1, snapshots: [] },
);

/** Puts `snapshot` first, in place of an earlier reply to its query, and evicts the oldest. */
export function addSnapshot(snapshots: CellsSnapshot[], snapshot: CellsSnapshot): CellsSnapshot[] {
  const queryKey = formatCellsQuery(snapshot.query);
  let cellCount = snapshot.cells.length;
  const retainedSnapshots = snapshots
    .filter(({ query }) => formatCellsQuery(query) !== queryKey)
    .filter(({ cells }) => (cellCount += cells.length) <= MAX_CACHED_CELL_COUNT);
  return [snapshot, ...retainedSnapshots].slice(0, MAX_SNAPSHOT_COUNT);
}

/**
 * Returns the reply to `query`, or else the snapshot of the same genus around `centre` whose grid
 * level is closest. A snapshot whose reports have all left the map window is never returned.
 */
export function findSnapshot(
  snapshots: CellsSnapshot[],
  query: CellsQuery,
  centre: Coordinates,
  today: CalendarDate,
): CellsSnapshot | undefined {
  const candidates = snapshots.filter(
    (snapshot) =>
      snapshot.query.genus === query.genus &&
      containsPosition(snapshot.query.bbox, centre) &&
      countDaysBetween(getCalendarDate(snapshot.fetchedAt), today) < MAP_WINDOW_DAYS,
  );
  const getLevelDistance = (snapshot: CellsSnapshot) =>
    Math.abs(snapshot.query.gridLevel - query.gridLevel);
  return (
    candidates.find((snapshot) => formatCellsQuery(snapshot.query) === formatCellsQuery(query)) ??
    candidates.sort((a, b) => getLevelDistance(a) - getLevelDistance(b))[0]
  );
}
