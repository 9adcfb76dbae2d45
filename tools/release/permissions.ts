import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { strFromU8, unzipSync } from 'fflate';

import { usageDescriptionKeys } from './nativeStrings';

const allowedAndroidPermissions = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.CAMERA',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.VIBRATE',
  'android.permission.WAKE_LOCK',
  'com.android.vending.BILLING',
];

function parsePermissions(manifest: string): { name: string; isRemoved: boolean }[] {
  const elements = manifest.replace(/<!--.*?-->/gs, '').match(/<uses-permission[^>]*>/g) ?? [];
  return elements.map((element) => ({
    name: /android:name\s*=\s*["']([^"']+)/.exec(element)?.[1] ?? element,
    isRemoved: /tools:node\s*=\s*["']remove["']/.test(element),
  }));
}

/** Merges permissions as Gradle does, and returns those that are not allowed. */
export function findUnexpectedAndroidPermissions(
  appManifest: string,
  libraryManifests: string[],
): string[] {
  const removedNames = parsePermissions(appManifest)
    .filter(({ isRemoved }) => isRemoved)
    .map(({ name }) => name);
  const declaredNames = [appManifest, ...libraryManifests]
    .flatMap(parsePermissions)
    .filter(({ isRemoved }) => !isRemoved)
    .map(({ name }) => name);
  return [...new Set(declaredNames)].filter(
    (name) => !removedNames.includes(name) && !allowedAndroidPermissions.includes(name),
  );
}

export function findUnexpectedIosPermissions(infoPlist: string): string[] {
  const keys = infoPlist.match(/(?<=<key>)(\w+UsageDescription\w*|UIBackgroundModes)/g) ?? [];
  return keys.filter((key) => !(key in usageDescriptionKeys));
}

function readArchiveManifests(archivePath: string): string[] {
  const entries = unzipSync(readFileSync(archivePath), {
    filter: ({ name }) => name === 'AndroidManifest.xml',
  });
  return Object.values(entries).map((bytes) => strFromU8(bytes));
}

/** Reads a library's release manifests, including those of the .aar archives in its package. */
export function readLibraryManifests(sourceDirectory: string): string[] {
  return readdirSync(sourceDirectory, { recursive: true, encoding: 'utf8' })
    .filter((path) => !/(^|[\\/])(build|debug|androidTest)[\\/]/.test(path))
    .map((path) => join(sourceDirectory, path))
    .flatMap((path) => {
      if (path.endsWith('.aar')) return readArchiveManifests(path);
      return /AndroidManifest\w*\.xml$/.test(path) ? [readFileSync(path, 'utf8')] : [];
    });
}
