const { transformSync } = require('esbuild');

/** Jest transformer for tests that need no React Native preset. */
module.exports = {
  process(sourceText, sourcePath) {
    return transformSync(sourceText, {
      loader: 'ts',
      format: 'cjs',
      target: 'node20',
      supported: { 'dynamic-import': false },
      sourcefile: sourcePath,
      sourcemap: true,
    });
  },
};
