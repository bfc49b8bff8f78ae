const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  '@maplibre',
  'd3-',
  'internmap',
  'supercluster',
  'kdbush',
  'fast-check',
  'pure-rand',
];

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
};

/** Screen tests (`.test.tsx`) run with each phone platform's components. */
function definePhoneProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-reanimated/jest/resolver.js',
    testMatch: ['**/*.test.tsx'],
    transform: { '\\.mjs$': 'babel-jest' },
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts', '<rootDir>/test/setupScreens.ts'],
    moduleNameMapper: {
      '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
  };
}

/** Rule and storage tests (`.test.ts`) need no React Native runtime. */
const logicProject = {
  ...sharedOptions,
  displayName: 'logic',
  testMatch: ['**/*.test.ts'],
  transform: { '\\.([jt]sx?|mjs)$': 'babel-jest' },
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
};

module.exports = {
  testTimeout: 120_000,
  projects: [logicProject, definePhoneProject('ios'), definePhoneProject('android')],
};
