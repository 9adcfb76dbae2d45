import sharp from 'sharp';
import { readImage } from '../../../../tools/classifier/readImage';
import { createUnsavedPhoto } from '../../photos/unsavedPhoto';
import { decodePhoto } from './decodePhoto';
import { encodeJpeg } from './encodeJpeg';

/** Decoders differ in rounding and in chroma upsampling. */
const MAXIMUM_MEAN_ERROR = 2.5;

const openImage = () =>
  sharp('test/images/ixodes.jpg').extract({ left: 260, top: 280, width: 160, height: 96 });
const decodeFile = (file) => decodePhoto(createUnsavedPhoto(new Uint8Array(file)));

function expectSimilarImage(actual, expected) {
  expect([actual.width, actual.height]).toEqual([expected.width, expected.height]);
  const totalError = expected.pixels.reduce(
    (sum, value, index) => sum + Math.abs(value - actual.pixels[index]),
    0,
  );
  expect(totalError / expected.pixels.length).toBeLessThan(MAXIMUM_MEAN_ERROR);
}

test.each([1, 2, 3, 4, 5, 6, 7, 8])('applies EXIF orientation %i', async (orientation) => {
  const file = await openImage().withMetadata({ orientation }).toBuffer();

  expectSimilarImage(decodeFile(file), await readImage(file));
});

test.each([
  ['greyscale JPEG', () => openImage().toColourspace('b-w')],
  ['progressive JPEG', () => openImage().jpeg({ progressive: true })],
  ['greyscale PNG', () => openImage().toColourspace('b-w').png()],
  ['palette PNG', () => openImage().png({ palette: true })],
  ['translucent PNG', () => openImage().ensureAlpha(0.5).png()],
])('decodes a %s', async (_, createFile) => {
  const file = await createFile().toBuffer();

  expectSimilarImage(decodeFile(file), await readImage(file));
});

test.each(['jpeg', 'png'])('refuses a %s above the size limit', async (format) => {
  const create = { width: 3000, height: 2000, channels: 3, background: 'white' };

  expect(decodeFile(await sharp({ create }).toFormat(format).toBuffer())).toBe('tooLarge');
});

test('reports a truncated JPEG as unreadable', async () => {
  const base64 = (await openImage().toBuffer()).subarray(0, 900).toString('base64');

  expect(decodePhoto({ format: 'jpeg', base64 })).toBe('unreadable');
});

test('encodeJpeg writes a file that another decoder reads', async () => {
  const image = await readImage(await openImage().toBuffer());

  expectSimilarImage(await readImage(Buffer.from(encodeJpeg(image).base64, 'base64')), image);
});
