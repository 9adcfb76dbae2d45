import { concatenateBytes, createDataView, readAscii } from './bytes';

const MARKER_PREFIX = 0xff;
const START_OF_IMAGE = 0xd8;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;
const FIRST_RESTART = 0xd0;
const LAST_RESTART = 0xd7;
const FIRST_APPLICATION = 0xe0;
/** The marker and length fields before a segment's data. */
const HEADER_LENGTH = 4;

const EXIF_SIGNATURE = 'Exif\0\0';
const COLOR_SIGNATURES = ['ICC_PROFILE', 'Adobe'];
const ORIENTATION_TAG = 0x0112;
const DIRECTORY_ENTRY_LENGTH = 12;
const UPRIGHT = 1;

interface Segment {
  marker: number;
  bytes: Uint8Array;
}

export function isJpeg(bytes: Uint8Array): boolean {
  return bytes[0] === MARKER_PREFIX && bytes[1] === START_OF_IMAGE;
}

/** Returns the offset of the first marker after the compressed pixels that begin at `start`. */
function findEndOfScan(bytes: Uint8Array, start: number): number {
  let offset = bytes.indexOf(MARKER_PREFIX, start);
  while (offset >= 0) {
    const next = bytes[offset + 1] ?? 0;
    if (next !== 0 && (next < FIRST_RESTART || next > LAST_RESTART)) return offset;
    offset = bytes.indexOf(MARKER_PREFIX, offset + 2);
  }
  return bytes.length;
}

/** Stops at the end of the first image: phones append depth maps and videos after it. */
function listSegments(bytes: Uint8Array): Segment[] {
  const view = createDataView(bytes);
  const segments: Segment[] = [];
  let offset = 2;
  while (bytes[offset] === MARKER_PREFIX) {
    const marker = view.getUint8(offset + 1);
    if (marker === END_OF_IMAGE) return segments;
    if (marker === MARKER_PREFIX) {
      offset += 1;
      continue;
    }
    const dataEnd = offset + 2 + view.getUint16(offset + 2);
    const end = marker === START_OF_SCAN ? findEndOfScan(bytes, dataEnd) : dataEnd;
    segments.push({ marker, bytes: bytes.subarray(offset, end) });
    offset = end;
  }
  throw new Error(`The JPEG file has no marker at offset ${offset}.`);
}

function hasSignature({ bytes }: Segment, signature: string): boolean {
  return readAscii(bytes, HEADER_LENGTH, signature.length) === signature;
}

function findOrientation(segments: Segment[]): number {
  const exif = segments.find((segment) => hasSignature(segment, EXIF_SIGNATURE));
  if (!exif) return UPRIGHT;
  const tiff = exif.bytes.subarray(HEADER_LENGTH + EXIF_SIGNATURE.length);
  const view = createDataView(tiff);
  const isLittleEndian = readAscii(tiff, 0, 2) === 'II';
  try {
    const directoryOffset = view.getUint32(4, isLittleEndian);
    for (let index = 0; index < view.getUint16(directoryOffset, isLittleEndian); index++) {
      const entryOffset = directoryOffset + 2 + index * DIRECTORY_ENTRY_LENGTH;
      if (view.getUint16(entryOffset, isLittleEndian) === ORIENTATION_TAG) {
        return view.getUint16(entryOffset + 8, isLittleEndian);
      }
    }
  } catch {
    // A damaged EXIF block does not affect the pixels.
  }
  return UPRIGHT;
}

/** Returns the EXIF orientation, which is 1 for an upright image. */
export function readJpegOrientation(bytes: Uint8Array): number {
  return findOrientation(listSegments(bytes));
}

function createOrientationSegment(orientation: number): Uint8Array {
  const header = [MARKER_PREFIX, 0xe1, 0, 34];
  const signature = [...EXIF_SIGNATURE].map((character) => character.charCodeAt(0));
  const bigEndianTiffHeader = [0x4d, 0x4d, 0, 42, 0, 0, 0, 8];
  const entry = [0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0];
  const directory = [0, 1, ...entry, 0, 0, 0, 0];
  return Uint8Array.from([...header, ...signature, ...bigEndianTiffHeader, ...directory]);
}

function isImageData(segment: Segment): boolean {
  return (
    segment.marker < FIRST_APPLICATION ||
    COLOR_SIGNATURES.some((signature) => hasSignature(segment, signature))
  );
}

/**
 * Keeps only the pixels, the colour profile and the orientation, without which Android's portrait
 * photos would lie on their side. Throws for a truncated or malformed file.
 */
export function stripJpegMetadata(bytes: Uint8Array): Uint8Array {
  const segments = listSegments(bytes);
  const orientation = findOrientation(segments);
  return concatenateBytes([
    Uint8Array.of(MARKER_PREFIX, START_OF_IMAGE),
    ...(orientation > UPRIGHT ? [createOrientationSegment(orientation)] : []),
    ...segments.filter(isImageData).map((segment) => segment.bytes),
    Uint8Array.of(MARKER_PREFIX, END_OF_IMAGE),
  ]);
}
