const fs = require('node:fs');
const path = require('node:path');

const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const hermesRules = require('./scripts/hermesLintRules');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

/** The layers under `src/` that each layer may import. */
const LAYER_DEPENDENCIES = {
  core: [],
  platform: ['core'],
  storage: ['core'],
  sources: ['core'],
  ui: ['core'],
  rendering: ['core', 'ui'],
  services: ['core', 'platform', 'storage', 'sources'],
  features: ['core', 'platform', 'storage', 'sources', 'ui', 'rendering', 'services'],
};

const featureNames = fs.readdirSync(path.join(__dirname, 'src/features'));

const importZones = [
  ...Object.entries(LAYER_DEPENDENCIES).map(([layer, dependencies]) => ({
    target: `./src/${layer}`,
    from: './src',
    except: [layer, ...dependencies].map((name) => `./${name}`),
    message: `${layer} may import only: ${dependencies.join(', ') || 'itself'}.`,
  })),
  ...featureNames.map((feature) => ({
    target: `./src/features/${feature}`,
    from: './src/features',
    except: [`./${feature}`, ...featureNames.map((name) => `./${name}/index.ts`)],
    message: 'Import another feature through its index.ts.',
  })),
  { target: './server', from: './src', except: ['./core'] },
  { target: ['./src', './index.tsx'], from: './server' },
  { target: ['./src', './server', './index.tsx'], from: ['./dev', './test', './e2e', './bench'] },
];

const RENDERING_PACKAGES = {
  regex: '^(three|expo-gl)(/|$)',
  message: 'Only src/rendering imports three and expo-gl.',
};
const PHONE_PACKAGES = {
  regex: '^expo-(file-system|media-library|sharing|intent-launcher|image-picker|haptics)$',
  message: 'Only src/platform/phone imports modules that fail in the browser.',
};
const ICON_BARREL = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>; the package root bundles every icon.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  { ignores: ['dist', '**/.expo', 'android', 'ios', 'test-results'] },
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      // The compiler checks these, and the rules parse every imported package to do so.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  // Playwright requires a destructuring pattern as the first parameter of a fixture.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      ...typescriptEslint.configs.strict.at(-1).rules,
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  { files: ['src/**/*.{ts,tsx}', 'dev/*.{ts,tsx}'], ignores: TEST_FILES, rules: hermesRules },
  restrictImports(['src/**/*.{ts,tsx}'], [RENDERING_PACKAGES, PHONE_PACKAGES, ICON_BARREL]),
  restrictImports(['src/platform/phone/**/*.ts'], [RENDERING_PACKAGES]),
  restrictImports(['src/rendering/**/*.{ts,tsx}'], [PHONE_PACKAGES, ICON_BARREL]),
  restrictImports(
    ['src/services/**/*.{ts,tsx}'],
    [
      RENDERING_PACKAGES,
      { regex: '^\\.\\./', allowTypeImports: true, message: 'services imports only types.' },
    ],
  ),
  restrictImports(
    ['src/core/**/*.ts'],
    [{ regex: '^(react|@?expo|three|node:)', message: 'core runs on every platform.' }],
  ),
  {
    files: ['src/core/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        ...hermesRules['no-restricted-globals'],
        ...['window', 'document', 'navigator', 'process', 'fetch'],
      ],
    },
  },
]);
