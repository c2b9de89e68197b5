const { getDefaultConfig } = require('expo/metro-config');

/** Returns the Metro configuration that the production and dev project roots share. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // expo-sqlite loads a WebAssembly asset in the browser.
  config.resolver.assetExts.push('wasm');
  return config;
};
