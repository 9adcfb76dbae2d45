/** The API of `npm run dev`. An Android device reaches it after `adb reverse tcp:5173 tcp:5173`. */
const DEBUG_API_URL = 'http://localhost:5173/api';

function getApiUrl(isRelease) {
  const apiUrl = process.env.BRACKEN_API_URL;
  if (isRelease && !(URL.canParse(apiUrl) && apiUrl.startsWith('https://'))) {
    throw new Error(
      `A release bundle needs an https:// URL in BRACKEN_API_URL, got "${apiUrl ?? ''}".`,
    );
  }
  return (apiUrl || DEBUG_API_URL).replace(/\/$/, '');
}

module.exports = (api) => ({
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // The compiler must see the source before any other plugin changes it.
    'babel-plugin-react-compiler',
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets-core/plugin',
    ['transform-define', { BRACKEN_API_URL: getApiUrl(api.env('production')) }],
  ],
  env: {
    // Jest runs CommonJS, where import() has to become require().
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
});
