import { encode } from 'jpeg-js';

/** A grey JPEG file of 8 by 8 pixels. */
export const SAMPLE_JPEG_BASE64 = encode({
  width: 8,
  height: 8,
  data: Buffer.alloc(8 * 8 * 4, 128),
}).data.toString('base64');

/** `files` maps file names to base64. Changing `directory` acts as an iOS update. */
export function createFakePhotoStorage() {
  const files = new Map();
  const photoStorage = {
    files,
    directory: '/documents',
    writePhoto: jest.fn(async (fileName, base64) => void files.set(fileName, base64)),
    deletePhoto: jest.fn(async (fileName) => void files.delete(fileName)),
    listPhotos: jest.fn(async () => [...files.keys()]),
    getPhotoUri: (fileName) => `file://${photoStorage.directory}/${fileName}`,
  };
  return photoStorage;
}

export function createFakePhotoPicker() {
  return {
    pickImage: jest.fn(async () => SAMPLE_JPEG_BASE64),
    deleteTemporaryFiles: jest.fn(async () => {}),
  };
}
