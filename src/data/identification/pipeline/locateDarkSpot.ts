import { fitSquare, getLuminance, type RgbImage, type Square } from './rgbImage';

/** The number of grid cells along the longer side of the image. */
const GRID_SIZE = 96;
/** The half-widths of the spots to search for, in cells. */
const SPOT_RADII = [1, 2, 3, 5, 8, 12];
/** The side of the returned square relative to the spot, which leaves room for the legs. */
const CONTEXT_FACTOR = 4.5;
/** A smaller crop, in pixels, holds too little detail to classify. */
const MINIMUM_SQUARE_SIDE = 64;
/** Fainter spots are sensor noise or surface grain. */
const MINIMUM_SPOT_SCORE = 0.02;
/** How much a spot's contrast is discounted in a corner, since people aim at the tick. */
const CORNER_PENALTY = 0.6;

interface SummedAreaTable {
  columnCount: number;
  rowCount: number;
  sums: Float32Array;
}

/** Sums log luminance, so that contrast is the same in shade and in bright light. */
function createSummedAreaTable(image: RgbImage, cellSize: number): SummedAreaTable {
  const columnCount = Math.floor(image.width / cellSize);
  const rowCount = Math.floor(image.height / cellSize);
  const stride = columnCount + 1;
  const sums = new Float32Array(stride * (rowCount + 1));
  for (let row = 0; row < rowCount; row++) {
    const y = Math.floor((row + 0.5) * cellSize);
    let rowSum = 0;
    for (let column = 0; column < columnCount; column++) {
      rowSum += Math.log(32 + getLuminance(image, Math.floor((column + 0.5) * cellSize), y));
      sums[(row + 1) * stride + column + 1] = sums[row * stride + column + 1]! + rowSum;
    }
  }
  return { columnCount, rowCount, sums };
}

function getMean(table: SummedAreaTable, column: number, row: number, radius: number): number {
  const { columnCount, sums } = table;
  const top = (row - radius) * (columnCount + 1) + column;
  const bottom = (row + radius) * (columnCount + 1) + column;
  const sum =
    sums[bottom + radius]! - sums[bottom - radius]! - sums[top + radius]! + sums[top - radius]!;
  return sum / (4 * radius * radius);
}

/** Compares a spot with its darkest neighbour, which rejects edges and lines such as hairs. */
function getContrast(table: SummedAreaTable, column: number, row: number, radius: number): number {
  const distance = 2 * radius;
  const darkestNeighbour = Math.min(
    getMean(table, column - distance, row, radius),
    getMean(table, column + distance, row, radius),
    getMean(table, column, row - distance, radius),
    getMean(table, column, row + distance, radius),
  );
  return darkestNeighbour - getMean(table, column, row, radius);
}

/** Returns a square around the most distinct dark spot, or undefined if `image` has none. */
export function locateDarkSpot(image: RgbImage): Square | undefined {
  const cellSize = Math.max(image.width, image.height) / GRID_SIZE;
  const table = createSummedAreaTable(image, cellSize);
  const { columnCount, rowCount } = table;
  let bestScore = MINIMUM_SPOT_SCORE;
  let bestSquare: Square | undefined;

  for (const radius of SPOT_RADII) {
    const margin = 3 * radius;
    const step = Math.ceil(radius / 2);
    for (let row = margin; row <= rowCount - margin; row += step) {
      for (let column = margin; column <= columnCount - margin; column += step) {
        const offCentre = 2 * ((column / columnCount - 0.5) ** 2 + (row / rowCount - 0.5) ** 2);
        const weight = (1 - CORNER_PENALTY * Math.sqrt(offCentre)) * (radius / (radius + 1));
        const score = getContrast(table, column, row, radius) * weight;
        if (score > bestScore) {
          bestScore = score;
          const side = Math.max(MINIMUM_SQUARE_SIDE, 2 * radius * CONTEXT_FACTOR * cellSize);
          bestSquare = fitSquare(image, column * cellSize, row * cellSize, side);
        }
      }
    }
  }
  return bestSquare;
}
