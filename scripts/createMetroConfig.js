const { getDefaultConfig } = require('expo/metro-config');

/** Returns the Metro configuration that the production and dev project roots share. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // expo-sqlite loads a WebAssembly asset in the browser.
  config.resolver.assetExts.push('wasm');
  // Babel inlines this value, but Metro's cache key omits it: without this line, an export would
  // contain the URL of an earlier export.
  config.cacheVersion += process.env.EXPO_PUBLIC_API_URL ?? '';
  return config;
};
