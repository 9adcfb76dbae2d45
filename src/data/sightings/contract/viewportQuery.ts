import {
  GRID_LEVELS,
  MICRODEGREES_PER_DEGREE,
  getCellRanges,
  getLongitudeScale,
  getLongitudeSpan,
  getRowHeightMicrodegrees,
  wrapLongitude,
  type BoundingBox,
  type GridLevel,
} from './grid';
import type { CellsQuery } from './schemas';

interface LevelLimits {
  /** The side of a block, in cells. It is at least 50 km, which hides where the reader lives. */
  blockSize: number;
  /** The longest viewport side, in cells, that is shown at this level. */
  maxViewportSize: number;
  /** Keeps the compressed response under 50 kB when every cell has reports. */
  maxCellCount: number;
}

const FINEST_LEVEL_LIMITS: LevelLimits = { blockSize: 46, maxViewportSize: 46, maxCellCount: 9200 };
// A coarse cell takes more bytes, because it carries a mean position.
const COARSE_LEVEL_LIMITS: LevelLimits = { blockSize: 12, maxViewportSize: 48, maxCellCount: 3000 };

const WORLD_QUERY: CellsQuery = {
  bbox: { south: -90, west: -180, north: 90, east: 180 },
  gridLevel: 5,
};

/** The longer side of `viewport`, in degrees of latitude. */
function getViewportSize(viewport: BoundingBox): number {
  const centreLatitude = (viewport.south + viewport.north) / 2;
  const width = getLongitudeSpan(viewport) * getLongitudeScale(centreLatitude);
  return Math.max(viewport.north - viewport.south, width);
}

function roundToBlocks(viewport: BoundingBox, blockHeight: number): BoundingBox {
  const south = Math.max(Math.floor(viewport.south / blockHeight) * blockHeight, -90);
  const north = Math.min((Math.floor(viewport.north / blockHeight) + 1) * blockHeight, 90);

  // A whole number of blocks circles the globe, each as wide as it is high at the centre latitude.
  const blockCount = Math.floor((360 * getLongitudeScale((south + north) / 2)) / blockHeight);
  const blockWidth = 360 / blockCount;
  const westOffset = wrapLongitude(viewport.west) + 180;
  const startIndex = Math.floor(westOffset / blockWidth);
  const endIndex = Math.floor((westOffset + getLongitudeSpan(viewport)) / blockWidth);
  if (endIndex - startIndex + 1 >= blockCount) {
    return { south, west: -180, north, east: 180 };
  }
  const west = startIndex * blockWidth - 180;
  const east = Math.min(((endIndex % blockCount) + 1) * blockWidth - 180, 180);
  return { south, west, north, east };
}

export function countCells(bbox: BoundingBox, gridLevel: GridLevel): number {
  return getCellRanges(bbox, gridLevel).reduce(
    (sum, { minLonIndex, maxLonIndex }) => sum + maxLonIndex - minLonIndex + 1,
    0,
  );
}

/**
 * The query that covers a map viewport: the finest gridLevel that suits its size, and its bounds
 * rounded outward to fixed blocks. The viewport's longitudes may lie beyond ±180°.
 */
export function getViewportQuery(viewport: BoundingBox): CellsQuery {
  const viewportSize = getViewportSize(viewport);
  for (const gridLevel of GRID_LEVELS.filter((level) => level < WORLD_QUERY.gridLevel)) {
    const limits = gridLevel === 0 ? FINEST_LEVEL_LIMITS : COARSE_LEVEL_LIMITS;
    const rowHeight = getRowHeightMicrodegrees(gridLevel) / MICRODEGREES_PER_DEGREE;
    if (viewportSize <= limits.maxViewportSize * rowHeight) {
      const bbox = roundToBlocks(viewport, limits.blockSize * rowHeight);
      if (countCells(bbox, gridLevel) <= limits.maxCellCount) {
        return { bbox, gridLevel };
      }
    }
  }
  return WORLD_QUERY;
}
