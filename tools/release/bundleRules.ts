export const MAX_BYTECODE_BYTES = 7_000_000;

/** Returns the modules that only development and tests may load. */
export function findDevelopmentModules(modulePaths: string[]): string[] {
  return modulePaths.filter((path) => /^(dev|test)\/|^src\/.*\.test\./.test(path));
}

/** Returns the directory of each npm package that contributes a module. */
export function listPackageDirectories(modulePaths: string[]): string[] {
  const directories = modulePaths.flatMap(
    (path) => /^(.*\/)?node_modules\/(@[^/]+\/)?[^/]+/.exec(path)?.[0] ?? [],
  );
  return [...new Set(directories)];
}
