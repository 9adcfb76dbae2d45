import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Credit, Credits } from '../../src/data/settings/credits';
import { listPackageDirectories } from './bundleRules';
import { dataCredits, nativeLibraryCredits, type LicensedWork } from './declaredCredits';
import type { LinkedLibrary } from './reactNativeCli';

export const creditsPath = 'src/data/settings/credits.generated.json';

function readPackageLicense(directory: string): LicensedWork {
  const { name, license } = JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8'));
  if (typeof license !== 'string') throw new Error(`${directory}/package.json has no "license".`);
  const texts = readdirSync(directory)
    .filter((fileName) => /^(licen[cs]e|notice)/i.test(fileName))
    .sort()
    .map((fileName) => readFileSync(join(directory, fileName), 'utf8'));
  if (texts.length > 0) return { name, license, text: texts.join('\n\n') };
  // Some packages name a license and omit its text.
  const standardText = readFileSync(`tools/release/licenses/${license}.txt`, 'utf8');
  return { name, license, text: `Copyright (c) the authors of ${name}\n\n${standardText}` };
}

/** Removes rules and joins hard-wrapped lines, so that each paragraph reflows on a narrow screen. */
function unwrapParagraphs(text: string): string {
  return text
    .replace(/^[-=]{5,}\s*$/gm, '')
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');
}

/** Lists every npm package that contributes a module to a bundle or is linked natively. */
export function renderCredits(modulePaths: string[], libraries: LinkedLibrary[]): string {
  const directories = [
    ...listPackageDirectories(modulePaths),
    ...libraries.map(({ root }) => root),
  ];
  const software = [...directories.sort().map(readPackageLicense), ...nativeLibraryCredits];
  const uniqueSoftware = [...new Map(software.map((work) => [work.name, work])).values()].sort(
    (first, second) => first.name.localeCompare(second.name, 'en'),
  );
  const licenseTexts = [
    ...new Set([...dataCredits, ...uniqueSoftware].map(({ text }) => unwrapParagraphs(text))),
  ];

  function createCredit({ name, license, text }: LicensedWork): Credit {
    return { name, license, textIndex: licenseTexts.indexOf(unwrapParagraphs(text)) };
  }

  const credits: Credits = {
    data: dataCredits.map(createCredit),
    software: uniqueSoftware.map(createCredit),
    licenseTexts,
  };
  return `${JSON.stringify(credits, null, 2)}\n`;
}
