const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

/** Inlining this file's imports would add a require call to every constant in the render loop. */
const THREE_MODULE_PATH = path.join(path.dirname(require.resolve('three')), 'three.module.js');

/** Returns the Metro configuration that the production and dev project roots share. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // expo-sqlite loads a WebAssembly asset in the browser.
  config.resolver.assetExts.push('wasm');
  // Babel inlines this value, but Metro's cache key omits it: without this line, an export would
  // contain the URL of an earlier export.
  config.cacheVersion += process.env.EXPO_PUBLIC_API_URL ?? '';
  // A phone evaluates a module at its first use, so a launch skips three, the codecs and unopened
  // screens. A browser would also compile it then, which delays opening the first skin.
  config.transformer.getTransformOptions = async (_entryPaths, { platform }) => ({
    transform: {
      experimentalImportSupport: true,
      inlineRequires: platform !== 'web' && { blockList: { [THREE_MODULE_PATH]: true } },
    },
  });
  return config;
};
