const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };

/** Packages that ship only as ES modules or untranspiled source. */
const UNTRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@sentry',
  '@rnmapbox',
  '@shopify',
  '@gorhom',
  '@preeternal',
  'firebase(?!-)',
  '@firebase',
  'p-timeout',
  'standard-navigation',
];

const onNode = (name, more) => ({
  displayName: name,
  roots: [`<rootDir>/test/${name}`],
  testEnvironment: 'node',
  moduleNameMapper,
  transform: { '\\.tsx?$': '<rootDir>/test/support/transform.cjs' },
  ...more,
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    onNode('domain'),
    onNode('rules'),
    onNode('functions', { setupFilesAfterEnv: ['<rootDir>/test/functions/support/setup.ts'] }),
    {
      displayName: 'screens',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/test/screens/**/*.test.ts?(x)'],
      moduleNameMapper,
      modulePathIgnorePatterns: ['<rootDir>/(build|dev/dist)/'],
      resolver: 'react-native-worklets/jest/resolver.js',
      transform: { '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: [
        `/node_modules/(?!${UNTRANSPILED.join('|')})`,
        '/node_modules/(@react-native/babel-preset|react-native-(reanimated|worklets)/plugin)/',
      ],
      setupFiles: ['react-native-gesture-handler/jestSetup.js'],
      setupFilesAfterEnv: ['<rootDir>/test/screens/support/setup.ts'],
    },
  ],
};
