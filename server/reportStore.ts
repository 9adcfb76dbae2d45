import type { Genus } from '../src/data/sightings/contract/genera';
import type { CellIndex } from '../src/data/sightings/contract/grid';
import type { CellsQuery, Report } from '../src/data/sightings/contract/schemas';

export interface StoredReport extends Report {
  /** ISO 8601 in UTC, truncated to the hour. */
  receivedAt: string;
}

/** The sums over the reports of one cell. Positions are summed in integer microdegrees. */
export interface CellTotals extends CellIndex {
  reportCount: number;
  genera: Genus[];
  latitudeSum: number;
  longitudeSum: number;
}

export interface ReportStore {
  /** Resolves once the report is committed. */
  insertReport(report: StoredReport): Promise<void>;
  /** At most `limit` non-empty cells that overlap `query.bbox`, in any order. */
  findCellTotals(query: CellsQuery, limit: number): Promise<CellTotals[]>;
  deleteReportsBefore(date: string): Promise<void>;
}

/** The store failed, and a retry may succeed. The API answers 503. */
export class StoreUnavailableError extends Error {
  override name = 'StoreUnavailableError';
}
