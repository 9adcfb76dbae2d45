import { CHANNEL_COUNT, type RgbImage, type Square } from './rgbImage';

/** The two source byte offsets that one output coordinate blends along one axis. */
interface Tap {
  firstOffset: number;
  secondOffset: number;
  secondWeight: number;
}

interface Axis {
  start: number;
  pixelCount: number;
  byteStride: number;
}

/** Bilinear taps, spread apart when downscaling by 2 or more to limit aliasing. */
function createTaps(axis: Axis, side: number, outputSize: number): Tap[] {
  const scale = side / outputSize;
  const spacing = Math.max(1, Math.round(scale / 2));
  const toOffset = (index: number): number =>
    Math.max(0, Math.min(axis.pixelCount - 1, index)) * axis.byteStride;

  return Array.from({ length: outputSize }, (_, outputIndex) => {
    const position = axis.start + (outputIndex + 0.5) * scale - 0.5;
    const firstIndex = Math.floor(position - (spacing - 1) / 2);
    return {
      firstOffset: toOffset(firstIndex),
      secondOffset: toOffset(firstIndex + spacing),
      secondWeight: (position - firstIndex) / spacing,
    };
  });
}

/**
 * Scales `square` to `outputSize` pixels and rotates it clockwise by `quarterTurnCount`.
 * The cost depends on `outputSize` only, so a large photo is as fast as a small one.
 */
export function resampleSquare(
  image: RgbImage,
  square: Square,
  outputSize: number,
  quarterTurnCount = 0,
): RgbImage {
  const { width, height, pixels } = image;
  const xAxis = { start: square.left, pixelCount: width, byteStride: CHANNEL_COUNT };
  const yAxis = { start: square.top, pixelCount: height, byteStride: width * CHANNEL_COUNT };
  let columnTaps = createTaps(xAxis, square.side, outputSize);
  let rowTaps = createTaps(yAxis, square.side, outputSize);
  for (let turn = 0; turn < quarterTurnCount; turn++) {
    [columnTaps, rowTaps] = [rowTaps.reverse(), columnTaps];
  }

  const output = new Uint8Array(outputSize * outputSize * CHANNEL_COUNT);
  let outputOffset = 0;
  for (const { firstOffset: topOffset, secondOffset: bottomOffset, secondWeight } of rowTaps) {
    for (const { firstOffset, secondOffset, secondWeight: rightWeight } of columnTaps) {
      for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
        const topLeft = pixels[topOffset + firstOffset + channel]!;
        const bottomLeft = pixels[bottomOffset + firstOffset + channel]!;
        const top = topLeft + (pixels[topOffset + secondOffset + channel]! - topLeft) * rightWeight;
        const bottom =
          bottomLeft + (pixels[bottomOffset + secondOffset + channel]! - bottomLeft) * rightWeight;
        output[outputOffset++] = top + (bottom - top) * secondWeight + 0.5;
      }
    }
  }
  return { width: outputSize, height: outputSize, pixels: output };
}
