import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  readdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type { PhotoStorage } from '../photos/photoServices';

const DIRECTORY = `${DocumentDirectoryPath}/bite-photos`;

function getPath(fileName: string): string {
  return `${DIRECTORY}/${fileName}`;
}

export const nativePhotoStorage: PhotoStorage = {
  async writePhoto(fileName, base64) {
    // The option applies to iOS. On Android, the manifest turns backups off.
    await mkdir(DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
    await writeFile(getPath(fileName), base64, 'base64');
  },
  async deletePhoto(fileName) {
    if (await exists(getPath(fileName))) await unlink(getPath(fileName));
  },
  listPhotos: async () => ((await exists(DIRECTORY)) ? readdir(DIRECTORY) : []),
  getPhotoUri: (fileName) => encodeURI(`file://${getPath(fileName)}`),
};
