import { countDaysBetween, type CalendarDate } from '../../dates/calendarDate';
import type { Genus } from '../contract/genera';
import { snapToCell, type Coordinates } from '../contract/grid';
import { MAX_REPORT_AGE_DAYS } from '../contract/limits';
import type { Report } from '../contract/schemas';

export function isReportDateValid(date: CalendarDate, today: CalendarDate): boolean {
  const ageDays = countDaysBetween(date, today);
  return ageDays >= 0 && ageDays <= MAX_REPORT_AGE_DAYS;
}

/** Builds the payload. It holds the centre of the cell around `position`, never `position`. */
export function createReport(position: Coordinates, date: CalendarDate, genus?: Genus): Report {
  const { centre } = snapToCell(position);
  return {
    cellCentreLat: centre.latitude,
    cellCentreLon: centre.longitude,
    date,
    ...(genus && { genus }),
  };
}

export function getReportPosition(report: Report): Coordinates {
  return { latitude: report.cellCentreLat, longitude: report.cellCentreLon };
}
