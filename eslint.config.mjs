import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import i18next from 'eslint-plugin-i18next';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const testFiles = ['**/*.test.*', 'test/**'];
const hermesMessage = 'Hermes does not implement it.';

const missingGlobals = [
  'Buffer',
  'FinalizationRegistry',
  'Iterator',
  'Temporal',
  'TextDecoder',
  'WebAssembly',
  'document',
  'localStorage',
  'structuredClone',
  'window',
];
const missingProperties = [
  { property: 'toSorted' },
  { property: 'toBase64' },
  { object: 'AbortSignal', property: 'timeout' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { object: 'StyleSheet', property: 'absoluteFillObject' },
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
];
const iteratorHelperSelector =
  'CallExpression[callee.property.name=/^(map|filter|reduce|some|every|find|flatMap|forEach|take|drop|toArray)$/]' +
  '[callee.object.callee.property.name=/^(keys|values|entries)$/][callee.object.arguments.length=0]';

const textAttribute =
  'JSXAttribute[name.name=/^(aria-label|hint|placeholder|subtitle|title|message|.*[lL]abel)$/]';
const literalTextSelectors = [
  `${textAttribute} > Literal`,
  `${textAttribute} > JSXExpressionContainer > Literal`,
  'JSXElement > JSXExpressionContainer > Literal[value=/[A-Za-z]/]',
];

const bareTextSelectors = [
  "JSXElement[openingElement.name.name!='Text'] > JSXExpressionContainer > Literal",
  "JSXElement[openingElement.name.name!='Text'] > JSXText[value=/^ +$/]",
  'JSXFragment > JSXExpressionContainer > Literal',
];

/** Libraries that need a phone. Only adapters in a native/ directory import them. */
const phoneLibraries = [
  '@dr.pogodin/react-native-fs',
  '@maplibre/maplibre-react-native',
  '@notifee/react-native',
  '@react-native-async-storage/*',
  '@react-native-community/*',
  'react-native-fast-tflite',
  'react-native-geolocation-service',
  'react-native-image-picker',
  'react-native-localize',
  'react-native-modal-datetime-picker',
  'react-native-permissions',
  'react-native-screens',
  'react-native-share',
  'react-native-vision-camera',
  'react-native-worklets-core',
  'vision-camera-resize-plugin',
];
const adapterPatterns = [
  { group: phoneLibraries, message: 'Import it in an adapter under a native/ directory.' },
  { regex: '^\\..*/native/', message: 'Only entry points assemble adapters.' },
];

const inSource = (...directories) => directories.map((directory) => `./src/${directory}`);
const importZones = [
  { target: './src', from: ['./dev', './test', './server', './tools'] },
  {
    target: inSource('data'),
    from: inSource('context', 'hooks', 'components', 'screens', 'Navigation'),
  },
  { target: inSource('context'), from: inSource('hooks', 'components', 'screens', 'Navigation') },
  { target: inSource('hooks', 'components'), from: inSource('screens', 'Navigation') },
  { target: inSource('screens'), from: './src/Navigation', except: ['./routes.ts'] },
];

export default [
  { ignores: ['android', 'ios', '**/build', '**/.venv'] },
  js.configs.recommended,
  ...typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    plugins: { 'react-hooks': reactHooks },
    rules: {
      eqeqeq: 'error',
      ...reactHooks.configs.flat.recommended.rules,
      'react-hooks/exhaustive-deps': 'error',
      // Reports syntax that makes React Compiler skip a component or a hook.
      'react-hooks/todo': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    // This hook is not compiled: it writes to a worklet's shared value.
    files: ['src/components/native/useStillCapture.ts'],
    rules: { 'react-hooks/immutability': 'off', 'react-hooks/todo': 'off' },
  },
  { files: ['**/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: testFiles, languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|tflite)$'] }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: testFiles,
    plugins: { i18next, 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      'i18next/no-literal-string': ['error', { mode: 'jsx-text-only' }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { zones: importZones }],
      'no-restricted-globals': [
        'error',
        ...missingGlobals.map((name) => ({ name, message: hermesMessage })),
        { name: '__DEV__', message: 'An entry point passes stand-ins in.' },
      ],
      'no-restricted-imports': ['error', { patterns: adapterPatterns }],
      'no-restricted-properties': [
        'error',
        ...missingProperties.map((property) => ({ ...property, message: hermesMessage })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: iteratorHelperSelector, message: 'Hermes has no iterator helpers.' },
        ...bareTextSelectors.map((selector) => ({
          selector,
          message: 'Text outside Text is an error on phones.',
        })),
        ...literalTextSelectors.map((selector) => ({ selector, message: 'Use a translation.' })),
      ],
    },
  },
  {
    files: ['src/data/**/*.ts'],
    ignores: testFiles,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: adapterPatterns, paths: ['react', 'react-native', 'react-redux'] },
      ],
    },
  },
  { files: ['src/**/native/**'], rules: { 'no-restricted-imports': 'off' } },
];
