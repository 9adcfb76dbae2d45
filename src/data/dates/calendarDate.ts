/** A date without a time or a zone, as YYYY-MM-DD. Such strings sort in date order. */
export type CalendarDate = string;

const MILLISECONDS_PER_DAY = 86_400_000;

/** Returns the number of calendar days from `start` to `end`, negative when `end` is earlier. */
export function countDaysBetween(start: CalendarDate, end: CalendarDate): number {
  // Date.parse reads YYYY-MM-DD as UTC, where every day has 24 hours.
  return (Date.parse(end) - Date.parse(start)) / MILLISECONDS_PER_DAY;
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return new Date(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

/** Returns the local date of an ISO timestamp that carries its own UTC offset. */
export function getCalendarDate(timestamp: string): CalendarDate {
  return timestamp.slice(0, 10);
}
