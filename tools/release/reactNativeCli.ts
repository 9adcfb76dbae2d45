import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { relative } from 'node:path';

export const platforms = ['android', 'ios'] as const;
export type Platform = (typeof platforms)[number];

export interface LinkedLibrary {
  name: string;
  root: string;
  platforms: { android: { sourceDir: string } | null; ios: object | null };
}

export const outputDirectory = 'build/release';

const hermescDirectories: Record<string, string> = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};

function runCli(args: string[]): string {
  return execFileSync(process.execPath, ['node_modules/react-native/cli.js', ...args], {
    encoding: 'utf8',
    // These bundles are inspected and never run, so a reserved host name is sufficient.
    env: { BRACKEN_API_URL: 'https://api.invalid', ...process.env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

export function listLinkedLibraries(): LinkedLibrary[] {
  return Object.values(JSON.parse(runCli(['config'])).dependencies);
}

export function runCodegen(): void {
  runCli(['codegen', '--path=.', '--platform=all', `--outputPath=${outputDirectory}/codegen`]);
}

/** Builds the release bundle and returns its modules' paths, relative to the repository root. */
export function buildBundle(platform: Platform): string[] {
  const bundlePath = `${outputDirectory}/${platform}.js`;
  mkdirSync(outputDirectory, { recursive: true });
  runCli([
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // Gradle and Xcode also leave minification to Hermes.
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${outputDirectory}/${platform}`,
  ]);
  const sourceMap: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  return sourceMap.sources.map((source) => relative('.', source).replaceAll('\\', '/'));
}

/** Compiles the output of buildBundle with the release flags and returns its size in bytes. */
export function compileBytecode(platform: Platform): number {
  const hermesc = `node_modules/hermes-compiler/hermesc/${hermescDirectories[process.platform]}/hermesc`;
  const bytecodePath = `${outputDirectory}/${platform}.hbc`;
  const flags = ['-emit-binary', '-O', '-w', '-output-source-map'];
  execFileSync(hermesc, [...flags, '-out', bytecodePath, `${outputDirectory}/${platform}.js`], {
    stdio: 'inherit',
  });
  return statSync(bytecodePath).size;
}
