import { readdirSync, readFileSync } from 'node:fs';

import { version } from '../../package.json';
import { LANGUAGES } from '../../src/data/content/i18n/localeIndex';
import { readNativeStrings, renderNativeStringFiles, usageDescriptionKeys } from './nativeStrings';

const project = readFileSync('ios/Bracken.xcodeproj/project.pbxproj', 'utf8');
const infoPlist = readFileSync('ios/Bracken/Info.plist', 'utf8');
const fontNames = readdirSync('assets/fonts').filter((name) => name.endsWith('.ttf'));

test.each(Object.entries(renderNativeStringFiles()))(
  '%s is current (npm run native:strings)',
  (path, expected) => {
    expect(readFileSync(path, 'utf8')).toBe(expected);
  },
);

test.each(Object.entries(usageDescriptionKeys))(
  'Info.plist has the English text for %s',
  (plistKey, stringKey) => {
    const expected = `<key>${plistKey}</key>\n\t<string>${readNativeStrings('en')[stringKey]}<`;
    expect(infoPlist).toContain(expected);
  },
);

test.each(LANGUAGES)('the Xcode project registers the %s strings', (language) => {
  expect(project).toContain(`path = Bracken/${language}.lproj/InfoPlist.strings;`);
});

test.each(fontNames)('iOS bundles and registers %s', (fontName) => {
  expect(project).toContain(`/* ${fontName} in Resources */,`);
  expect(infoPlist).toContain(`<string>${fontName}</string>`);
});

test('both Xcode configurations have the version in package.json', () => {
  expect(project.match(/(?<=MARKETING_VERSION = )[^;]+/g)).toEqual([version, version]);
});
