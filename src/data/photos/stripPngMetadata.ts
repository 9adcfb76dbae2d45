import { concatenateBytes, createDataView, readAscii } from './bytes';

const SIGNATURE = '\x89PNG\r\n\x1a\n';
/** The length, type and checksum fields around a chunk's data. */
const CHUNK_OVERHEAD = 12;
/** The chunks that define pixels and colours. */
const IMAGE_CHUNK_TYPES = ['IHDR', 'PLTE', 'tRNS', 'gAMA', 'cHRM', 'sRGB', 'iCCP', 'IDAT', 'IEND'];

export function isPng(bytes: Uint8Array): boolean {
  return readAscii(bytes, 0, SIGNATURE.length) === SIGNATURE;
}

/** Throws a RangeError for a truncated file. */
export function stripPngMetadata(bytes: Uint8Array): Uint8Array {
  const view = createDataView(bytes);
  const parts = [bytes.subarray(0, SIGNATURE.length)];
  let offset = SIGNATURE.length;
  let chunkType = '';
  while (chunkType !== 'IEND') {
    const end = offset + view.getUint32(offset) + CHUNK_OVERHEAD;
    chunkType = readAscii(bytes, offset + 4, 4);
    if (IMAGE_CHUNK_TYPES.includes(chunkType)) parts.push(bytes.subarray(offset, end));
    offset = end;
  }
  return concatenateBytes(parts);
}
