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
    testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/startup/'],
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

/** The start-up test needs the phone bundle's order of module evaluation. */
const startupProject = {
  ...definePhoneProject('ios'),
  displayName: 'startup',
  testMatch: ['<rootDir>/test/startup/*.test.tsx'],
  testPathIgnorePatterns: [],
  transform: {
    '(?<!node_modules.*)/src/.+\\.tsx?$': '<rootDir>/test/startup/transformer.js',
    '\\.mjs$': 'babel-jest',
  },
};

/** The random walk takes minutes, so only the iOS project runs it. */
const androidProject = {
  ...definePhoneProject('android'),
  testMatch: ['**/*.test.tsx', '!**/test/randomWalk/*'],
};

module.exports = {
  testTimeout: 120_000,
  projects: [logicProject, definePhoneProject('ios'), androidProject, startupProject],
};
