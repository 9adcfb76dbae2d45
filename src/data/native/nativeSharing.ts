import { CachesDirectoryPath, copyFile, exists, mkdir, unlink } from '@dr.pogodin/react-native-fs';
import { AppState } from 'react-native';
import Share from 'react-native-share';
import type { SharedContent, SharedPhoto, Sharing } from '../summary/sharing';

/** The cache is the only private directory that react-native-share's Android provider exposes. */
const SHARE_DIRECTORY = `${CachesDirectoryPath}/shared-summary`;

async function removeTemporaryFiles(): Promise<void> {
  if (await exists(SHARE_DIRECTORY)) await unlink(SHARE_DIRECTORY);
}

/** Returns the file URLs of the copies. */
async function copyPhotos(photos: SharedPhoto[]): Promise<string[]> {
  await mkdir(SHARE_DIRECTORY);
  const urls: string[] = [];
  for (const { uri, fileName } of photos) {
    const path = `${SHARE_DIRECTORY}/${fileName}`;
    await copyFile(uri, path);
    urls.push(`file://${path}`);
  }
  return urls;
}

function waitUntilForeground(): Promise<void> {
  if (AppState.currentState === 'active') return Promise.resolve();
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      subscription.remove();
      resolve();
    });
  });
}

async function openShareSheet({ subject, text, photos }: SharedContent): Promise<void> {
  // On iOS, copyFile rejects when the destination exists.
  await removeTemporaryFiles();
  try {
    // On Android, an empty `urls` array throws.
    const files = photos.length > 0 ? { urls: await copyPhotos(photos) } : {};
    await Share.open({ subject, message: text, failOnCancel: false, ...files });
    // Android can resolve as soon as a target is chosen, before that app has read the files.
    await waitUntilForeground();
  } finally {
    await removeTemporaryFiles();
  }
}

export const nativeSharing: Sharing = { openShareSheet, removeTemporaryFiles };
