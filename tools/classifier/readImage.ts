import sharp from 'sharp';
import type { RgbImage } from '../../src/data/identification/pipeline/rgbImage';

const MAXIMUM_SIDE = 2048;

/** Decodes an image file to upright RGB, with transparency composited on white. */
export async function readImage(source: string | Buffer): Promise<RgbImage> {
  const { data, info } = await sharp(source)
    .autoOrient()
    .resize(MAXIMUM_SIDE, MAXIMUM_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, pixels: new Uint8Array(data) };
}
