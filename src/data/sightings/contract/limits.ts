/** The map shows reports dated today or on one of the days before it, this many days in all. */
export const MAP_WINDOW_DAYS = 30;

/** A report is dated today or at most this many days earlier, in the sender's time zone. */
export const MAX_REPORT_AGE_DAYS = 14;

/** `GET /cells` answers 422 rather than return more cells than this. */
export const MAX_CELLS_PER_RESPONSE = 20_000;

/** `GET /cells` responses may be cached for this long, so a new report can take as long to show. */
export const CELLS_MAX_AGE_SECONDS = 60;
