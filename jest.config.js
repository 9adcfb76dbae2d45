const esModulePackages =
  'react-native[^/]*|@react-native[^/]*|@react-navigation|@reduxjs|react-redux|immer|uuid|standard-navigation|@litertjs|@rapideditor';

module.exports = {
  preset: '@react-native/jest-preset',
  roots: [
    '<rootDir>/src',
    '<rootDir>/test/acceptance',
    '<rootDir>/test/app',
    '<rootDir>/tools/release',
    '<rootDir>/tools/classifier',
  ],
  setupFiles: ['./test/mockSafeArea.js'],
  setupFilesAfterEnv: ['./test/failOnConsoleOutput.js'],
  testTimeout: 60_000,
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${esModulePackages})/)`],
};
