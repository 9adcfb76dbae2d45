const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const defaults = getDefaultConfig(__dirname);
module.exports = mergeConfig(defaults, {
  // Babel inlines BRACKEN_API_URL, so a transform cached under another value must not be reused.
  cacheVersion: `api-url:${process.env.BRACKEN_API_URL}`,
  resolver: { assetExts: [...defaults.resolver.assetExts, 'tflite'] },
});
