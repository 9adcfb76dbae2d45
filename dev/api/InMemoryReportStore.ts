import type { CellTotals, ReportStore, StoredReport } from '../../server/reportStore';
import { GENERA } from '../../src/data/sightings/contract/genera';
import {
  getCellRanges,
  parseCellId,
  snapToCell,
  toMicrodegrees,
  type CellIndex,
} from '../../src/data/sightings/contract/grid';
import type { CellsQuery } from '../../src/data/sightings/contract/schemas';

export function createCellFilter({ bbox, gridLevel }: CellsQuery): (cell: CellIndex) => boolean {
  const rangesByRow = groupBy(getCellRanges(bbox, gridLevel), (range) => range.latIndex);
  return ({ latIndex, lonIndex }) =>
    (rangesByRow.get(latIndex) ?? []).some(
      (range) => range.minLonIndex <= lonIndex && lonIndex <= range.maxLonIndex,
    );
}

function groupBy<Item, Key>(items: Item[], getKey: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return groups;
}

function sumReports(cellId: string, reports: StoredReport[]): CellTotals {
  return {
    ...parseCellId(cellId),
    reportCount: reports.length,
    genera: GENERA.filter((genus) => reports.some((report) => report.genus === genus)),
    latitudeSum: reports.reduce((sum, report) => sum + toMicrodegrees(report.cellCentreLat), 0),
    longitudeSum: reports.reduce((sum, report) => sum + toMicrodegrees(report.cellCentreLon), 0),
  };
}

/** Keeps the reports in an array and groups them on every read. */
export class InMemoryReportStore implements ReportStore {
  reports: StoredReport[];

  constructor(reports: StoredReport[] = []) {
    this.reports = [...reports];
  }

  async insertReport(report: StoredReport): Promise<void> {
    this.reports.push(report);
  }

  async findCellTotals(query: CellsQuery, limit: number): Promise<CellTotals[]> {
    const reportsByCellId = groupBy(
      this.reports.filter((report) => !query.genus || report.genus === query.genus),
      ({ cellCentreLat, cellCentreLon }) =>
        snapToCell({ latitude: cellCentreLat, longitude: cellCentreLon }, query.gridLevel).cellId,
    );
    return [...reportsByCellId]
      .map(([cellId, reports]) => sumReports(cellId, reports))
      .filter(createCellFilter(query))
      .slice(0, limit);
  }

  async deleteReportsBefore(date: string): Promise<void> {
    this.reports = this.reports.filter((report) => report.date >= date);
  }
}
