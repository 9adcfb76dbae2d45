import type { PhotoPicker, PhotoSource, PhotoStorage } from '../../src/data/photos/photoServices';

const PREFIX = 'photo/';
/** Smaller than on a phone, because localStorage holds about 5 MB. */
const MAX_SIDE = 1024;

function chooseFile(source: PhotoSource): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
  if (source === 'camera') input.capture = 'environment';
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

export const previewPhotoPicker: PhotoPicker = {
  async pickImage(source, maxSide) {
    const file = await chooseFile(source);
    if (!file) return null;
    const image = await createImageBitmap(file);
    const scale = Math.min(1, Math.min(maxSide, MAX_SIDE) / Math.max(image.width, image.height));
    const canvas = document.createElement('canvas');
    canvas.width = Math.round(image.width * scale);
    canvas.height = Math.round(image.height * scale);
    canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
    return canvas.toDataURL('image/jpeg', 0.8).replace(/^.*?,/, '');
  },
  deleteTemporaryFiles: async () => undefined,
};

export const previewPhotoStorage: PhotoStorage = {
  writePhoto: async (fileName, base64) => localStorage.setItem(PREFIX + fileName, base64),
  deletePhoto: async (fileName) => localStorage.removeItem(PREFIX + fileName),
  listPhotos: async () =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith(PREFIX))
      .map((key) => key.slice(PREFIX.length)),
  getPhotoUri: (fileName) => `data:image/jpeg;base64,${localStorage.getItem(PREFIX + fileName)}`,
};
