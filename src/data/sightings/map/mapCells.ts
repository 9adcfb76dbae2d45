import type { Genus } from '../contract/genera';
import {
  getCell,
  parseCellId,
  snapToCell,
  type BoundingBox,
  type Coordinates,
  type GridLevel,
} from '../contract/grid';
import type { Report, SightingCell } from '../contract/schemas';
import { getReportPosition } from '../reports/reportRules';
import { containsPosition } from './geometry';
import type { CellsSnapshot } from './mapCache';

export const COUNT_BANDS = ['single', 'few', 'many'] as const;
export type CountBand = (typeof COUNT_BANDS)[number];

export const COUNT_BAND_LABELS: Record<CountBand, string> = { single: '1', few: '2–4', many: '5+' };

export interface MapCell {
  cellId: string;
  gridLevel: GridLevel;
  count: number;
  genera: Genus[];
  /** Where the marker is drawn. */
  position: Coordinates;
  bounds: BoundingBox;
}

export function getCountBand(count: number): CountBand {
  if (count >= 5) return 'many';
  return count >= 2 ? 'few' : 'single';
}

function createMapCell(cell: SightingCell, gridLevel: GridLevel): MapCell {
  const { cellId, count, genera, meanLat, meanLon } = cell;
  const { centre, bounds } = getCell(parseCellId(cellId), gridLevel);
  const position = { latitude: meanLat ?? centre.latitude, longitude: meanLon ?? centre.longitude };
  return { cellId, gridLevel, count, genera, position, bounds };
}

/** The cells of `snapshot`, plus a cell for each of `ownReports` that a cached reply lacks. */
export function getMapCells({ query, cells }: CellsSnapshot, ownReports: Report[]): MapCell[] {
  const cellsById = new Map(cells.map((cell) => [cell.cellId, cell]));
  for (const report of ownReports) {
    const { cellId } = snapToCell(getReportPosition(report), query.gridLevel);
    if (!cellsById.has(cellId) && (!query.genus || query.genus === report.genus)) {
      cellsById.set(cellId, {
        cellId,
        count: 1,
        genera: report.genus ? [report.genus] : [],
        meanLat: report.cellCentreLat,
        meanLon: report.cellCentreLon,
      });
    }
  }
  return [...cellsById.values()].map((cell) => createMapCell(cell, query.gridLevel));
}

/** The cells whose marker lies in `bounds`, with the highest count first. */
export function listVisibleCells(cells: MapCell[], bounds: BoundingBox): MapCell[] {
  return cells
    .filter((cell) => containsPosition(bounds, cell.position))
    .sort((a, b) => b.count - a.count);
}
