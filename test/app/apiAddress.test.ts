import { transformFileSync } from '@babel/core';
import createBabelConfig from '../../babel.config';

/** Babel evaluates babel.config.js once for each environment name, so it is called directly. */
function compileAdapter(apiUrl, envName) {
  jest.replaceProperty(process, 'env', { ...process.env, BRACKEN_API_URL: apiUrl });
  const config = createBabelConfig({ env: (name) => name === envName });
  const path = 'src/data/native/createNativeServices.ts';
  return transformFileSync(path, { ...config, configFile: false }).code;
}

afterEach(() => jest.restoreAllMocks());

test('a release bundle holds the configured address', () => {
  expect(compileAdapter('https://api.test/', 'production')).toContain('"https://api.test"');
});

test.each([undefined, '', 'http://api.test', 'https://'])(
  'a release bundle refuses the address %j',
  (apiUrl) => {
    expect(() => compileAdapter(apiUrl, 'production')).toThrow('BRACKEN_API_URL');
  },
);

test('a debug bundle defaults to the development server', () => {
  expect(compileAdapter(undefined, 'development')).toContain('"http://localhost:5173/api"');
});
