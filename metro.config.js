const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');

// A cached import() holds an absolute path, so two checkouts must not share cache entries.
const config = mergeConfig(getDefaultConfig(__dirname), { cacheVersion: __dirname });

module.exports = withNativeWind(config, {
  input: './src/theme/global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
