import { packPixels, unpackPixels } from './pixelChunks';

test('every byte value survives packing, across chunk boundaries', () => {
  const pixels = Uint8Array.from({ length: 20_000 }, (_, index) => index % 256);

  expect(unpackPixels(packPixels(pixels))).toEqual(pixels);
});
