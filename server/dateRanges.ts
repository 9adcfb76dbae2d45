import type { DateTime } from 'luxon';
import { MAP_WINDOW_DAYS, MAX_REPORT_AGE_DAYS } from '../src/data/sightings/contract/limits';

/** A sender's local date differs from the UTC date by at most one day. */
const TIME_ZONE_TOLERANCE_DAYS = 1;

function getUtcDate(now: DateTime<true>, offsetDays: number): string {
  return now.toUTC().plus({ days: offsetDays }).toISODate();
}

/** The inclusive range of report dates that are valid in at least one time zone. */
export function getAcceptedDateRange(now: DateTime<true>): { minDate: string; maxDate: string } {
  return {
    minDate: getUtcDate(now, -MAX_REPORT_AGE_DAYS - TIME_ZONE_TOLERANCE_DAYS),
    maxDate: getUtcDate(now, TIME_ZONE_TOLERANCE_DAYS),
  };
}

/** The earliest report date that the map shows. */
export function getWindowStartDate(now: DateTime<true>): string {
  return getUtcDate(now, 1 - MAP_WINDOW_DAYS);
}
