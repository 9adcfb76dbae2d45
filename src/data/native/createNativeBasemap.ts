import {
  DocumentDirectoryPath,
  copyFileAssets,
  exists,
  MainBundlePath,
  moveFile,
  readDir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { BASEMAP_VERSION } from '../sightings/map/basemapVersion';
import type { Basemap } from '../sightings/sightingServices';
import { createTaskQueue } from '../storage/createTaskQueue';

const ASSET_DIRECTORY = 'map';
const COPY_PREFIX = 'basemap-';

/** MapLibre reads the archive by byte ranges, which Android's assets do not support. */
async function copyAndroidAssets(): Promise<string> {
  const directory = `${DocumentDirectoryPath}/${COPY_PREFIX}${BASEMAP_VERSION}`;
  if (await exists(directory)) return directory;

  for (const { name, path } of await readDir(DocumentDirectoryPath)) {
    if (name.startsWith(COPY_PREFIX)) await unlink(path);
  }
  // An interrupted copy never has the final name.
  const partialDirectory = `${DocumentDirectoryPath}/${COPY_PREFIX}partial`;
  await copyFileAssets(ASSET_DIRECTORY, partialDirectory);
  await moveFile(partialDirectory, directory);
  return directory;
}

export function createNativeBasemap(): Basemap {
  const enqueue = createTaskQueue();
  return {
    async prepareFiles() {
      const directory =
        Platform.OS === 'android'
          ? await enqueue(copyAndroidAssets)
          : `${MainBundlePath}/${ASSET_DIRECTORY}`;
      return `file://${encodeURI(directory)}`;
    },
  };
}
