// Binary data cannot leave a worklet, so a still crosses as strings of one character per byte.

const CHUNK_LENGTH = 8192;

export function packPixels(pixels: Uint8Array): string[] {
  'worklet';
  const chunks: string[] = [];
  for (let offset = 0; offset < pixels.length; offset += CHUNK_LENGTH) {
    const bytes = pixels.subarray(offset, offset + CHUNK_LENGTH);
    chunks.push(String.fromCharCode.apply(null, bytes as unknown as number[]));
  }
  return chunks;
}

/** `chunks` can arrive as a proxy of a native array, so only indices and `length` are used. */
export function unpackPixels(chunks: ArrayLike<string>): Uint8Array {
  const text = Array.from({ length: chunks.length }, (_, index) => chunks[index]).join('');
  const pixels = new Uint8Array(text.length);
  for (let index = 0; index < text.length; index++) pixels[index] = text.charCodeAt(index);
  return pixels;
}
