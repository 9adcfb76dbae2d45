import isPointInPolygon from 'point-in-polygon';
import type { RegionId } from './regions';

type Point = [longitude: number, latitude: number];

/** The states from Montana, Wyoming, Colorado and New Mexico to the Pacific. */
// prettier-ignore
const WEST: Point[] = [
  [-128, 50], [-104.05, 50], [-104.05, 41], [-102.05, 41], [-102.05, 37], [-103, 37],
  [-103.06, 32], [-106.62, 32], [-106.55, 30], [-128, 30],
];

/** The states from Oklahoma, Missouri, Kentucky, West Virginia and Virginia to the Gulf. */
// prettier-ignore
const SOUTH: Point[] = [
  // The northern borders of Oklahoma and Missouri.
  [-108, 37], [-94.62, 37], [-94.61, 39.15], [-95.1, 39.55], [-94.9, 39.8], [-95.77, 40.58],
  [-91.73, 40.61],
  // Down the Mississippi, then up the Ohio.
  [-91.4, 39.75], [-90.7, 39], [-90.12, 38.83], [-90.37, 38.25], [-89.5, 37.7], [-89.15, 37],
  [-88.45, 37.1], [-87.9, 37.85], [-86.5, 37.95], [-85.8, 38.28], [-84.8, 39.1], [-84.45, 39.09],
  [-83.7, 38.63], [-82.9, 38.73], [-82.55, 38.42], [-81.5, 39.35], [-80.87, 39.65],
  // Around West Virginia, then down the Potomac.
  [-80.6, 40.62], [-80.52, 40.62], [-80.52, 39.72], [-79.48, 39.72], [-79.48, 39.2],
  [-78.2, 39.68], [-77.05, 38.88], [-77.2, 38.35], [-76.25, 37.9], [-74, 38.05],
  [-74, 23], [-108, 23],
];

/** Splits the US along simplified state borders. No regional strip fits Alaska or Hawaii. */
export function getUsRegionAt(point: Point): RegionId {
  if (point[0] < -128 || point[0] > 0) return 'general';
  if (isPointInPolygon(point, WEST)) return 'usWest';
  return isPointInPolygon(point, SOUTH) ? 'usSouth' : 'usNortheast';
}

/** `timeZone` is a canonical IANA name of a US zone. */
export function getUsRegionInTimeZone(timeZone: string): RegionId {
  if (/Los_Angeles|Denver|Phoenix|Boise/.test(timeZone)) return 'usWest';
  if (/Chicago|Kentucky/.test(timeZone)) return 'usSouth';
  if (/New_York|Detroit|Menominee|Indiana|North_Dakota/.test(timeZone)) return 'usNortheast';
  return 'general';
}
