import fc from 'fast-check';
import sharp from 'sharp';
import { readJpegOrientation } from './stripJpegMetadata';
import { createUnsavedPhoto } from './unsavedPhoto';

const MARKER_TEXT = 'PrivateCameraName';

function createImageWithMetadata(orientation = 1) {
  const noise = { type: 'gaussian', mean: 128, sigma: 60 };
  return sharp({ create: { width: 48, height: 32, channels: 3, background: 'grey', noise } })
    .withMetadata({ orientation })
    .withExifMerge({ IFD0: { Make: MARKER_TEXT }, IFD3: { GPSLatitude: '47/1 59/1 45/1' } })
    .withXmp(`<x:xmpmeta xmlns:x="adobe:ns:meta/">${MARKER_TEXT}</x:xmpmeta>`);
}

const stripMetadata = (file) => Buffer.from(createUnsavedPhoto(file).base64, 'base64');
const decodePixels = (file) => sharp(file).autoOrient().raw().toBuffer();

describe.each([
  ['a baseline JPEG', () => createImageWithMetadata().jpeg().toBuffer()],
  ['a progressive JPEG', () => createImageWithMetadata().jpeg({ progressive: true }).toBuffer()],
  ['a PNG', () => createImageWithMetadata().png().toBuffer()],
])('%s', (_name, createFile) => {
  test('loses its EXIF and XMP', async () => {
    const file = await createFile();
    expect((await sharp(file).metadata()).exif).toBeDefined();

    const { exif, xmp } = await sharp(stripMetadata(file)).metadata();

    expect([exif, xmp]).toEqual([undefined, undefined]);
  });

  test('keeps its pixels', async () => {
    const file = await createFile();

    expect(await decodePixels(stripMetadata(file))).toEqual(await decodePixels(file));
  });

  test('loses whatever follows the image', async () => {
    const file = Buffer.concat([await createFile(), Buffer.from(MARKER_TEXT)]);

    expect(stripMetadata(file).includes(MARKER_TEXT)).toBe(false);
  });

  test('is refused when it is truncated', async () => {
    const file = await createFile();
    const property = fc.property(fc.nat(file.length - 5), (length) => {
      expect(() => createUnsavedPhoto(file.subarray(0, length))).toThrow();
    });
    fc.assert(property, { seed: 20270514 });
  });
});

test.each([2, 3, 4, 5, 6, 7, 8])(
  'a JPEG keeps orientation %i and no other tag',
  async (orientation) => {
    const file = await createImageWithMetadata(orientation).jpeg().toBuffer();

    const stripped = stripMetadata(file);

    const signatureAndOneTagLength = 32;
    expect(await sharp(stripped).metadata()).toMatchObject({
      orientation,
      exif: { length: signatureAndOneTagLength },
    });
    expect(readJpegOrientation(stripped)).toBe(orientation);
  },
);

test('another format is refused', async () => {
  const file = await createImageWithMetadata().webp().toBuffer();

  expect(() => createUnsavedPhoto(file)).toThrow('neither a JPEG nor a PNG');
});
