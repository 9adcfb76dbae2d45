import {
  MICRODEGREES_PER_DEGREE,
  formatCellId,
  type GridLevel,
} from '../src/data/sightings/contract/grid';
import { MAX_CELLS_PER_RESPONSE } from '../src/data/sightings/contract/limits';
import type { CellsQuery, SightingCell } from '../src/data/sightings/contract/schemas';
import { InvalidFieldError } from './errors';
import type { CellTotals, ReportStore } from './reportStore';

/** Means are rounded to 0.005°, half a report cell. Further digits only enlarge the response. */
const MEAN_PRECISION_MICRODEGREES = 5000;

function getMeanDegrees(microdegreeSum: number, reportCount: number): number {
  const stepCount = Math.round(microdegreeSum / reportCount / MEAN_PRECISION_MICRODEGREES);
  return (stepCount * MEAN_PRECISION_MICRODEGREES) / MICRODEGREES_PER_DEGREE;
}

function toSightingCell(totals: CellTotals, gridLevel: GridLevel): SightingCell {
  const cell = { cellId: formatCellId(totals), count: totals.reportCount, genera: totals.genera };
  if (gridLevel === 0) {
    return cell;
  }
  return {
    ...cell,
    meanLat: getMeanDegrees(totals.latitudeSum, totals.reportCount),
    meanLon: getMeanDegrees(totals.longitudeSum, totals.reportCount),
  };
}

/** The cells of a `GET /cells` response, ordered by row and then by column. */
export async function findCells(store: ReportStore, query: CellsQuery): Promise<SightingCell[]> {
  const cellTotals = await store.findCellTotals(query, MAX_CELLS_PER_RESPONSE + 1);
  if (cellTotals.length > MAX_CELLS_PER_RESPONSE) {
    throw new InvalidFieldError(
      'gridLevel',
      `bbox has more than ${MAX_CELLS_PER_RESPONSE} cells at level ${query.gridLevel}; use a higher gridLevel or a smaller bbox`,
    );
  }
  return cellTotals
    .sort((first, second) => first.latIndex - second.latIndex || first.lonIndex - second.lonIndex)
    .map((totals) => toSightingCell(totals, query.gridLevel));
}
