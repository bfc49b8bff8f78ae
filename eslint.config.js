const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const { defineConfig, globalIgnores } = require('eslint/config');

const FEATURES = require('node:fs').readdirSync(`${__dirname}/src/features`);
/** Only these import other features, and only routes import them. */
const COMPOSITE_FEATURES = ['shell', 'home', 'health', 'timeline', 'memoir', 'vet-report', 'settings'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

/** The layers that each layer of `src` must not import. */
const FORBIDDEN_LAYERS = {
  domain: ['app', 'features', 'data', 'ui', 'i18n', 'platform'],
  platform: ['app', 'features', 'data', 'ui', 'i18n'],
  i18n: ['app', 'features', 'data', 'ui'],
  data: ['app', 'features', 'ui', 'i18n'],
  ui: ['app', 'features', 'data'],
  features: ['app'],
};

function defineFeatureZone(feature) {
  const importableFeatures = COMPOSITE_FEATURES.includes(feature)
    ? FEATURES.filter((name) => !COMPOSITE_FEATURES.includes(name))
    : ['common'];
  return {
    target: `./src/features/${feature}`,
    from: './src/features',
    except: [`./${feature}`, ...importableFeatures.map((name) => `./${name}/index.ts`)],
  };
}

const importZones = [
  ...Object.entries(FORBIDDEN_LAYERS).map(([layer, layers]) => ({
    target: `./src/${layer}`,
    from: layers.map((name) => `./src/${name}`),
  })),
  ...FEATURES.map(defineFeatureZone),
  { target: './src', from: ['./dev', './test', './benchmarks'] },
  {
    target: Object.keys(FORBIDDEN_LAYERS)
      .filter((layer) => layer !== 'platform')
      .map((layer) => `./src/${layer}`)
      .concat('./src/app'),
    from: './src/platform/native',
  },
];

const missingInHermes = [
  ...['toSorted', 'formatToParts'].map((property) => ({ property })),
  ...['Segmenter', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'supportedValuesOf'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'test-results', '**/*.generated.*']),
  expoConfig,
  {
    rules: {
      'no-nested-ternary': 'error',
      // tsc reports these, and the plugin parses whole dependencies to do so.
      'import/namespace': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'import/no-nodejs-modules': 'error',
      'no-restricted-properties': ['error', ...missingInHermes],
      'no-restricted-syntax': [
        'error',
        {
          selector: "Property[key.name='flexBasis'][value.type!='Literal']",
          message: 'React Native keeps the first flexBasis of a mounted view. Vary width or height instead.',
        },
      ],
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'navigator',
        'location',
        'localStorage',
        'sessionStorage',
        'indexedDB',
        'Buffer',
        'fetch',
      ],
    },
  },
  // The types of Drizzle's builders and of zod's form schemas are only useful when inferred.
  {
    files: ['src/data/tables/**', 'src/**/*Schema.ts'],
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  {
    files: ['src/{features,ui}/**/*.tsx'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              'label',
              'title',
              'subtitle',
              'message',
              'placeholder',
              'aria-label',
              'accessibilityLabel',
              'accessibilityHint',
            ],
          },
          callees: { exclude: ['.*'] },
          'object-properties': { include: ['label', 'title', 'message'] },
        },
      ],
    },
  },
  { files: TEST_FILES, rules: { '@typescript-eslint/no-require-imports': 'off' } },
]);
