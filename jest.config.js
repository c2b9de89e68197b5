const { availableParallelism } = require('node:os');

const transformIgnorePatterns = [
  '/node_modules/(?!(@?react-native|@?expo|standard-navigation|react-redux|@reduxjs|immer|@shopify|@gorhom|three|jsonc-parser|reanimated-))',
  '/node_modules/react-native-worklets/plugin/',
  '/node_modules/@react-native/babel-preset/',
];
const moduleNameMapper = {
  '^three$': '<rootDir>/node_modules/three/build/three.module.js',
  '^lucide-react-native/icons/(.*)$':
    '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
};

/** Screens and phone adapters (`*.test.tsx`) run under each phone preset. */
function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    // Babel takes tens of seconds for three's two large files.
    transform: { '/node_modules/three/': '<rootDir>/test/esbuildTransformer.js' },
    transformIgnorePatterns,
    moduleNameMapper: {
      ...moduleNameMapper,
      // Metro uses this source entry. The worklets plugin does not recognize the CommonJS build.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
      '^react-native-reanimated/mock$': '<rootDir>/test/actualReanimated.js',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setupPhonePreset.js'],
  };
}

module.exports = {
  // Jest's default leaves one of two cores idle. The cap bounds the PostgreSQL connections.
  maxWorkers: Math.min(availableParallelism(), 4),
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      testMatch: ['**/*.test.ts'],
      transform: { '\\.[jt]s$': '<rootDir>/test/esbuildTransformer.js' },
      transformIgnorePatterns,
      moduleNameMapper,
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
