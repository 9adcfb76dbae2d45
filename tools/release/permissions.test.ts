import {
  findUnexpectedAndroidPermissions,
  findUnexpectedIosPermissions,
  readLibraryManifests,
} from './permissions';

const recordAudio = 'android.permission.RECORD_AUDIO';
const declaration = `<uses-permission\n  android:name="${recordAudio}" />`;
const removal = `<uses-permission android:name="${recordAudio}" tools:node="remove" />`;

test('rejects an unlisted permission in the app manifest', () => {
  expect(findUnexpectedAndroidPermissions(declaration, [])).toEqual([recordAudio]);
});

test('rejects an unlisted permission that a library declares', () => {
  expect(findUnexpectedAndroidPermissions('', [declaration])).toEqual([recordAudio]);
});

test('accepts a library permission that the app manifest removes', () => {
  expect(findUnexpectedAndroidPermissions(removal, [declaration])).toEqual([]);
});

test('ignores a removal inside a comment', () => {
  const appManifest = `<!-- ${removal} -->`;
  expect(findUnexpectedAndroidPermissions(appManifest, [declaration])).toEqual([recordAudio]);
});

test('reads the permissions inside an .aar archive', () => {
  const manifests = readLibraryManifests('node_modules/@notifee/react-native/android');
  expect(findUnexpectedAndroidPermissions('', manifests)).toContain(
    'android.permission.SCHEDULE_EXACT_ALARM',
  );
});

test('rejects an unlisted iOS usage description', () => {
  const infoPlist = '<key>NSCameraUsageDescription</key><key>NSMicrophoneUsageDescription</key>';
  expect(findUnexpectedIosPermissions(infoPlist)).toEqual(['NSMicrophoneUsageDescription']);
});
