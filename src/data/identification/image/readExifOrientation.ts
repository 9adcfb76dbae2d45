const UPRIGHT = 1;
const ORIENTATION_TAG = 0x0112;
const LITTLE_ENDIAN_MARK = 0x4949;
const ENTRY_BYTE_COUNT = 12;
const ENTRY_VALUE_OFFSET = 8;

/** Returns the orientation, 1 to 8, from EXIF's TIFF structure; 1 when it is absent or malformed. */
export function readExifOrientation(tiff: Uint8Array): number {
  const view = new DataView(tiff.buffer, tiff.byteOffset, tiff.byteLength);
  try {
    const isLittleEndian = view.getUint16(0) === LITTLE_ENDIAN_MARK;
    const directoryOffset = view.getUint32(4, isLittleEndian);
    const entryCount = view.getUint16(directoryOffset, isLittleEndian);
    for (let index = 0; index < entryCount; index++) {
      const entryOffset = directoryOffset + 2 + index * ENTRY_BYTE_COUNT;
      if (view.getUint16(entryOffset, isLittleEndian) === ORIENTATION_TAG) {
        const orientation = view.getUint16(entryOffset + ENTRY_VALUE_OFFSET, isLittleEndian);
        return orientation >= 1 && orientation <= 8 ? orientation : UPRIGHT;
      }
    }
  } catch {
    // An offset points outside `tiff`. The pixels are still usable.
  }
  return UPRIGHT;
}
