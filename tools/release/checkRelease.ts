import { readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';

import { findDevelopmentModules, MAX_BYTECODE_BYTES } from './bundleRules';
import { creditsPath, renderCredits } from './credits';
import {
  findUnexpectedAndroidPermissions,
  findUnexpectedIosPermissions,
  readLibraryManifests,
} from './permissions';
import {
  buildBundle,
  compileBytecode,
  listLinkedLibraries,
  outputDirectory,
  platforms,
  runCodegen,
  type LinkedLibrary,
} from './reactNativeCli';

function reportCheck(title: string, violations: string[]): void {
  console.log(`${violations.length === 0 ? 'ok  ' : 'FAIL'} ${title}`);
  for (const violation of violations) {
    console.log(`       ${violation}`);
    process.exitCode = 1;
  }
}

function checkAutolinking(libraries: LinkedLibrary[]): void {
  const violations = libraries.flatMap((library) =>
    platforms
      .filter((platform) => !library.platforms[platform])
      .map((platform) => `${library.name} is not linked on ${platform}`),
  );
  reportCheck(`${libraries.length} native libraries link on both platforms`, violations);
}

function checkPermissions(libraries: LinkedLibrary[]): void {
  const libraryManifests = libraries.flatMap(({ platforms: { android } }) =>
    android ? readLibraryManifests(android.sourceDir) : [],
  );
  const appManifest = readFileSync('android/app/src/main/AndroidManifest.xml', 'utf8');
  reportCheck(
    `android: only allowed permissions, merged with ${libraryManifests.length} library manifests`,
    findUnexpectedAndroidPermissions(appManifest, libraryManifests),
  );
  reportCheck(
    'ios: only allowed permissions',
    findUnexpectedIosPermissions(readFileSync('ios/Bracken/Info.plist', 'utf8')),
  );
}

function checkCodegen(): void {
  runCodegen();
  const generatedNames = readdirSync(`${outputDirectory}/codegen`, {
    recursive: true,
    encoding: 'utf8',
  }).map((path) => basename(path));
  reportCheck(
    'codegen generates the billing module interfaces',
    ['NativeStoreBillingSpec.java', 'AppSpecs.h']
      .filter((name) => !generatedNames.includes(name))
      .map((name) => `${name} was not generated`),
  );
}

function checkBundles(libraries: LinkedLibrary[]): void {
  const allModulePaths: string[] = [];
  for (const platform of platforms) {
    const modulePaths = buildBundle(platform);
    allModulePaths.push(...modulePaths);
    reportCheck(
      `${platform}: none of ${modulePaths.length} modules is development or test code`,
      findDevelopmentModules(modulePaths),
    );
    const byteCount = compileBytecode(platform);
    reportCheck(
      `${platform}: bytecode is ${(byteCount / 1e6).toFixed(2)} MB`,
      byteCount > MAX_BYTECODE_BYTES ? [`the limit is ${MAX_BYTECODE_BYTES} bytes`] : [],
    );
  }
  const isCurrent = readFileSync(creditsPath, 'utf8') === renderCredits(allModulePaths, libraries);
  reportCheck(
    'credits match the bundled packages',
    isCurrent ? [] : [`${creditsPath} is out of date; run \`npm run credits\``],
  );
}

const libraries = listLinkedLibraries();
checkAutolinking(libraries);
checkPermissions(libraries);
checkCodegen();
checkBundles(libraries);
