import { findDevelopmentModules, listPackageDirectories } from './bundleRules';

test.each(['dev/services/createFakeStore.ts', 'test/fakes/clock.ts', 'src/data/store.test.ts'])(
  'rejects %s in a release bundle',
  (path) => {
    expect(findDevelopmentModules(['index.js', path])).toEqual([path]);
  },
);

test('accepts source and library paths that only resemble dev/', () => {
  const paths = ['src/data/device/lifecycle.ts', 'node_modules/library/dev/index.js'];
  expect(findDevelopmentModules(paths)).toEqual([]);
});

test('attributes a module to its innermost package, once', () => {
  const paths = [
    'src/App.tsx',
    'node_modules/@scope/outer/lib/a.js',
    'node_modules/@scope/outer/lib/b.js',
    'node_modules/@scope/outer/node_modules/inner/index.js',
  ];
  expect(listPackageDirectories(paths)).toEqual([
    'node_modules/@scope/outer',
    'node_modules/@scope/outer/node_modules/inner',
  ]);
});
