import {
  CachesDirectoryPath,
  readDir,
  readFile,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import type { PhotoPicker } from '../photos/photoServices';

/** Android returns the original file when it fails to scale it down. */
const MAX_FILE_BYTES = 10_000_000;

/** Where the picker writes its copies, and how it names them. */
const temporaryFiles =
  Platform.OS === 'ios'
    ? { directory: TemporaryDirectoryPath, namePattern: /^[\dA-F-]{36}\.(jpg|png|gif)$/ }
    : { directory: CachesDirectoryPath, namePattern: /^rn_image_picker_lib_temp_/ };

async function deleteTemporaryFiles(): Promise<void> {
  const files = await readDir(temporaryFiles.directory);
  const copies = files.filter(({ name }) => temporaryFiles.namePattern.test(name));
  await Promise.all(copies.map(({ path }) => unlink(path)));
}

async function readPickedImage({ assets, errorCode }: ImagePickerResponse): Promise<string> {
  const { uri, fileSize = 0 } = assets?.[0] ?? {};
  if (!uri) throw new Error(`The picker failed with errorCode ${errorCode}.`);
  if (fileSize > MAX_FILE_BYTES) {
    throw new Error(`fileSize ${fileSize} exceeds the limit of ${MAX_FILE_BYTES}.`);
  }
  return readFile(decodeURI(uri.replace(/^file:\/\//, '')), 'base64');
}

export const nativePhotoPicker: PhotoPicker = {
  async pickImage(source, maxSide) {
    const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
    const response = await launchPicker({
      mediaType: 'photo',
      maxWidth: maxSide,
      maxHeight: maxSide,
      quality: 0.8,
    });
    if (response.didCancel) return null;
    try {
      return await readPickedImage(response);
    } finally {
      // On Android the picker also leaves a copy of the original, with its metadata, that the
      // response does not name. A copy that cannot be deleted now is deleted at the next launch.
      await Promise.allSettled([deleteTemporaryFiles()]);
    }
  },
  deleteTemporaryFiles,
};
