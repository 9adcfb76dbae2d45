/**
 * The report grid. Rows are 0.01° × 4^gridLevel high, and each row is divided into columns of the
 * same ground width, so columns do not align between rows. Reports use level 0 (about 1.1 km).
 * server/migrations repeats snapToCell in SQL; the contract suite compares the two.
 */

export const GRID_LEVELS = [0, 1, 2, 3, 4, 5] as const;
export type GridLevel = (typeof GRID_LEVELS)[number];

export interface Coordinates {
  latitude: number;
  longitude: number;
}

/** Degrees. `west > east` crosses the antimeridian. */
export interface BoundingBox {
  south: number;
  west: number;
  north: number;
  east: number;
}

export interface CellIndex {
  latIndex: number;
  lonIndex: number;
}

export interface GridCell extends CellIndex {
  cellId: string;
  centre: Coordinates;
  bounds: BoundingBox;
}

/** Consecutive cells of one row. Both column indexes are inclusive. */
export interface CellRange {
  latIndex: number;
  minLonIndex: number;
  maxLonIndex: number;
}

// Rows are computed in integer microdegrees, because 0.01 has no exact binary representation.
export const MICRODEGREES_PER_DEGREE = 1_000_000;
const POLE_MICRODEGREES = 90 * MICRODEGREES_PER_DEGREE;

export function toMicrodegrees(degrees: number): number {
  return Math.round(degrees * MICRODEGREES_PER_DEGREE);
}

export function getRowHeightMicrodegrees(gridLevel: GridLevel): number {
  return 10_000 * 4 ** gridLevel;
}

/** The ground length of a degree of longitude at `latitude`, in degrees of latitude. */
export function getLongitudeScale(latitude: number): number {
  return Math.cos((latitude * Math.PI) / 180);
}

export function getLongitudeSpan({ west, east }: BoundingBox): number {
  return east >= west ? east - west : east - west + 360;
}

/** Floor division. Adding 0 converts -0 to 0. */
function getIndex(offset: number, step: number): number {
  return Math.floor(offset / step) + 0;
}

function getLatIndex(latitudeMicrodegrees: number, gridLevel: GridLevel): number {
  const clamped = Math.min(latitudeMicrodegrees, POLE_MICRODEGREES - 1);
  return getIndex(clamped, getRowHeightMicrodegrees(gridLevel));
}

interface GridRow {
  south: number;
  north: number;
  centreLatitude: number;
  columnWidth: number;
}

function getRow(latIndex: number, gridLevel: GridLevel): GridRow {
  const height = getRowHeightMicrodegrees(gridLevel);
  const south = Math.max(latIndex * height, -POLE_MICRODEGREES);
  const north = Math.min((latIndex + 1) * height, POLE_MICRODEGREES);
  const centreLatitude = (south + north) / 2 / MICRODEGREES_PER_DEGREE;
  return {
    south: south / MICRODEGREES_PER_DEGREE,
    north: north / MICRODEGREES_PER_DEGREE,
    centreLatitude,
    // With the raw latitude in cos(), the centre's longitude would encode that latitude.
    columnWidth: height / MICRODEGREES_PER_DEGREE / getLongitudeScale(centreLatitude),
  };
}

export function formatCellId({ latIndex, lonIndex }: CellIndex): string {
  return `${latIndex}_${lonIndex}`;
}

export function parseCellId(cellId: string): CellIndex {
  const [latIndex, lonIndex] = cellId.split('_');
  return { latIndex: Number(latIndex), lonIndex: Number(lonIndex) };
}

/** Cells at the poles and at the antimeridian are clipped. */
export function getCell({ latIndex, lonIndex }: CellIndex, gridLevel: GridLevel = 0): GridCell {
  const { south, north, centreLatitude, columnWidth } = getRow(latIndex, gridLevel);
  const west = Math.max(lonIndex * columnWidth, -180);
  const east = Math.min((lonIndex + 1) * columnWidth, 180);
  const centreLongitude = toMicrodegrees((west + east) / 2) / MICRODEGREES_PER_DEGREE;
  return {
    latIndex,
    lonIndex,
    cellId: formatCellId({ latIndex, lonIndex }),
    centre: { latitude: centreLatitude, longitude: centreLongitude },
    bounds: { south, west, north, east },
  };
}

/** Wraps any longitude into [-180, 180). A map that has been panned around the world needs it. */
export function wrapLongitude(longitude: number): number {
  return longitude - 360 * Math.floor((longitude + 180) / 360);
}

export function snapToCell(position: Coordinates, gridLevel: GridLevel = 0): GridCell {
  const latIndex = getLatIndex(toMicrodegrees(position.latitude), gridLevel);
  const { columnWidth } = getRow(latIndex, gridLevel);
  const lonIndex = getIndex(wrapLongitude(position.longitude), columnWidth);
  return getCell({ latIndex, lonIndex }, gridLevel);
}

/** The cells that overlap `bbox`, ordered by row and then by column, each cell once. */
export function getCellRanges(bbox: BoundingBox, gridLevel: GridLevel): CellRange[] {
  const minLatIndex = getLatIndex(toMicrodegrees(bbox.south), gridLevel);
  const maxLatIndex = getLatIndex(toMicrodegrees(bbox.north) - 1, gridLevel);
  const ranges: CellRange[] = [];
  for (let latIndex = minLatIndex; latIndex <= maxLatIndex; latIndex++) {
    const { columnWidth } = getRow(latIndex, gridLevel);
    const minLonIndex = getIndex(bbox.west, columnWidth);
    const maxLonIndex = Math.ceil(bbox.east / columnWidth) - 1;
    if (bbox.west <= bbox.east) {
      ranges.push({ latIndex, minLonIndex, maxLonIndex });
    } else {
      ranges.push(
        { latIndex, minLonIndex: getIndex(-180, columnWidth), maxLonIndex },
        {
          latIndex,
          minLonIndex: Math.max(minLonIndex, maxLonIndex + 1),
          maxLonIndex: getIndex(180, columnWidth),
        },
      );
    }
  }
  return ranges;
}
