// A zone with daylight saving, whatever the machine's own.
process.env.TZ = 'America/New_York';

const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'jotai',
  'fast-check',
  'pure-rand',
  '@faker-js',
  '@shopify/flash-list',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-reanimated/jest/resolver.js',
  testMatch: ['**/*.test.?([mc])[jt]s?(x)'],
  modulePathIgnorePatterns: ['<rootDir>/(build|dist|android|ios)/'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
  transformIgnorePatterns: [
    `/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`,
    '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
  ],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 };
