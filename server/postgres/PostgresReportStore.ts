import { Pool, type QueryConfig, type QueryResult, type QueryResultRow } from 'pg';
import { GENERA } from '../../src/data/sightings/contract/genera';
import { getCellRanges } from '../../src/data/sightings/contract/grid';
import type { CellsQuery } from '../../src/data/sightings/contract/schemas';
import {
  StoreUnavailableError,
  type CellTotals,
  type ReportStore,
  type StoredReport,
} from '../reportStore';
import { createBatchWriter } from './createBatchWriter';

// Short enough that a 503 reaches the app before its own 10 s timeout.
const CONNECTION_TIMEOUT_MS = 3000;
const STATEMENT_TIMEOUT_MS = 4000;
const QUERY_TIMEOUT_MS = 4500;

/** A deletion locks rows of cell_totals that inserts also update, so each one is kept short. */
const DELETE_BATCH_SIZE = 1000;

const INSERT_REPORTS = `
  INSERT INTO reports (cell_centre_lat, cell_centre_lon, date, genus, received_at)
  SELECT * FROM unnest($1::float8[], $2::float8[], $3::date[], $4::text[], $5::timestamptz[])`;

// The inner LIMIT keeps the subquery from being flattened, so each range is one index range scan.
const SELECT_CELL_TOTALS = `
  SELECT cell.*
  FROM unnest($1::int[], $2::int[], $3::int[]) AS cell_range (lat_index, min_lon_index, max_lon_index)
  CROSS JOIN LATERAL (
    SELECT lat_index, lon_index, report_count, genus_mask, latitude_sum::float8, longitude_sum::float8
    FROM cell_totals
    WHERE grid_level = $4
      AND genus_filter = coalesce(get_genus_bit($5), 0)
      AND lat_index = cell_range.lat_index
      AND lon_index BETWEEN cell_range.min_lon_index AND cell_range.max_lon_index
    LIMIT $6
  ) AS cell
  LIMIT $6`;

const DELETE_REPORTS = `
  DELETE FROM reports
  WHERE ctid = ANY (ARRAY(SELECT ctid FROM reports WHERE date < $1 LIMIT $2 FOR UPDATE SKIP LOCKED))`;

export interface CellTotalsRow {
  lat_index: number;
  lon_index: number;
  report_count: number;
  genus_mask: number;
  latitude_sum: number;
  longitude_sum: number;
}

export function toCellTotals(row: CellTotalsRow): CellTotals {
  return {
    latIndex: row.lat_index,
    lonIndex: row.lon_index,
    reportCount: row.report_count,
    genera: GENERA.filter((_genus, index) => row.genus_mask & (1 << index)),
    latitudeSum: row.latitude_sum,
    longitudeSum: row.longitude_sum,
  };
}

/** Writes `reports` and reads `cell_totals`. Triggers keep the two equal (see the migrations). */
export class PostgresReportStore implements ReportStore {
  private readonly pool: Pool;
  private lastFailureCode?: string;

  constructor(databaseUrl: string) {
    this.pool = new Pool({
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      statement_timeout: STATEMENT_TIMEOUT_MS,
      query_timeout: QUERY_TIMEOUT_MS,
    });
    // The pool discards an idle connection that fails, and connects again on the next query.
    this.pool.on('error', (error) => this.logFailure(error));
  }

  // Nearby reports update the same coarse cells, so a transaction each would mostly wait for locks.
  readonly insertReport = createBatchWriter<StoredReport>(async (reports) => {
    await this.runQuery({
      name: 'insert-reports',
      text: INSERT_REPORTS,
      values: [
        reports.map((report) => report.cellCentreLat),
        reports.map((report) => report.cellCentreLon),
        reports.map((report) => report.date),
        reports.map((report) => report.genus),
        reports.map((report) => report.receivedAt),
      ],
    });
  });

  async findCellTotals(query: CellsQuery, limit: number): Promise<CellTotals[]> {
    const ranges = getCellRanges(query.bbox, query.gridLevel);
    const { rows } = await this.runQuery<CellTotalsRow>({
      name: 'select-cell-totals',
      text: SELECT_CELL_TOTALS,
      values: [
        ranges.map((range) => range.latIndex),
        ranges.map((range) => range.minLonIndex),
        ranges.map((range) => range.maxLonIndex),
        query.gridLevel,
        query.genus,
        limit,
      ],
    });
    return rows.map(toCellTotals);
  }

  async deleteReportsBefore(date: string): Promise<void> {
    let result: QueryResult;
    do {
      result = await this.runQuery({ text: DELETE_REPORTS, values: [date, DELETE_BATCH_SIZE] });
    } while (result.rowCount === DELETE_BATCH_SIZE && !this.pool.ending);
  }

  async close(): Promise<void> {
    await this.pool.end();
  }

  private async runQuery<Row extends QueryResultRow>(
    query: QueryConfig,
  ): Promise<QueryResult<Row>> {
    try {
      const result = await this.pool.query<Row>(query);
      this.logRecovery();
      return result;
    } catch (cause) {
      this.logFailure(cause as NodeJS.ErrnoException);
      throw new StoreUnavailableError('The database query failed', { cause });
    }
  }

  /** Logs changes of state, not requests, and only the code: a message can quote query values. */
  private logFailure({ code = 'connection lost or timed out' }: NodeJS.ErrnoException): void {
    if (code !== this.lastFailureCode) {
      console.error(`Database failure: ${code}`);
      this.lastFailureCode = code;
    }
  }

  private logRecovery(): void {
    if (this.lastFailureCode !== undefined) {
      console.error('Database recovered');
      this.lastFailureCode = undefined;
    }
  }
}
