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

interface LevelRule {
  /** The longest viewport side, in cells, that is shown at this level. */
  maxViewportSize: number;
  /** Keeps the compressed response under 50 kB when every cell has reports. */
  maxCellCount: number;
  /** `rowHeight` is the level's, in degrees. */
  getBoundingBox(viewport: BoundingBox, rowHeight: number): BoundingBox;
}

// Sizes are in cells. A block is at least 50 km wide, which hides where the reader lives.
const FINEST_BLOCK_SIZE = 46;
const FINEST_MARGIN_SIZE = 17;
const COARSE_BLOCK_SIZE = 12;

const FINEST_LEVEL_RULE: LevelRule = {
  maxViewportSize: 2 * FINEST_MARGIN_SIZE,
  maxCellCount: 6700,
  // Rounding so small a viewport outward would reveal that it lies on the edge or corner of a block.
  getBoundingBox: (viewport, rowHeight) =>
    addMargin(
      roundToBlocks(getCentreBox(viewport), FINEST_BLOCK_SIZE * rowHeight),
      FINEST_MARGIN_SIZE * rowHeight,
    ),
};

const COARSE_LEVEL_RULE: LevelRule = {
  maxViewportSize: 48,
  // A coarse cell takes more bytes, because it carries a mean position.
  maxCellCount: 3000,
  getBoundingBox: (viewport, rowHeight) => roundToBlocks(viewport, COARSE_BLOCK_SIZE * rowHeight),
};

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

/** The centre of `viewport`, as a box without extent. */
function getCentreBox(viewport: BoundingBox): BoundingBox {
  const latitude = (viewport.south + viewport.north) / 2;
  const longitude = viewport.west + getLongitudeSpan(viewport) / 2;
  return { south: latitude, west: longitude, north: latitude, east: longitude };
}

/** `margin` is in degrees of latitude. */
function addMargin({ south, west, north, east }: BoundingBox, margin: number): BoundingBox {
  const longitudeMargin = margin / Math.min(getLongitudeScale(south), getLongitudeScale(north));
  return {
    south: south - margin,
    west: wrapLongitude(west - longitudeMargin),
    north: north + margin,
    east: wrapLongitude(east + longitudeMargin),
  };
}

export function countCells(bbox: BoundingBox, gridLevel: GridLevel): number {
  return getCellRanges(bbox, gridLevel).reduce(
    (sum, { minLonIndex, maxLonIndex }) => sum + maxLonIndex - minLonIndex + 1,
    0,
  );
}

/**
 * The query that covers a map viewport: the finest gridLevel that suits its size, and bounds
 * that are made of fixed blocks. The viewport's longitudes may lie beyond ±180°.
 */
export function getViewportQuery(viewport: BoundingBox): CellsQuery {
  const viewportSize = getViewportSize(viewport);
  for (const gridLevel of GRID_LEVELS.filter((level) => level < WORLD_QUERY.gridLevel)) {
    const rule = gridLevel === 0 ? FINEST_LEVEL_RULE : COARSE_LEVEL_RULE;
    const rowHeight = getRowHeightMicrodegrees(gridLevel) / MICRODEGREES_PER_DEGREE;
    if (viewportSize <= rule.maxViewportSize * rowHeight) {
      const bbox = rule.getBoundingBox(viewport, rowHeight);
      if (countCells(bbox, gridLevel) <= rule.maxCellCount) {
        return { bbox, gridLevel };
      }
    }
  }
  return WORLD_QUERY;
}
