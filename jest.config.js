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

/** The twelve checks, reminders, and whatever differs between the platforms. */
const ON_BOTH = [
  'test/app/(acceptance|month|reminders|postpone|backup|platforms).test.js',
  '(reminders|plugins)/**/*.test.js',
];
/** Every other file runs under one preset, by its first letter. */
const SHARE = { ios: '**/[a-l]*.test.js', android: '**/[^a-l]*.test.js' };

/** The preset's Babel with React Compiler, so that the tests run the code that ships. */
function withReactCompiler(platform) {
  const [babelJest, options] = require(`jest-expo/${platform}/jest-preset`).transform[
    '\\.[jt]sx?$'
  ];
  return [babelJest, { ...options, caller: { ...options.caller, supportsReactCompiler: true } }];
}

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-reanimated/jest/resolver.js',
  testMatch: [...ON_BOTH, SHARE[platform]].map((files) => `<rootDir>/${files}`),
  modulePathIgnorePatterns: ['<rootDir>/(build|dist|android|ios)/'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  // Each look-up of a global in Jest's sandbox is a slow call; React and Drizzle make millions.
  sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object', 'Reflect', 'String', 'Symbol'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
  transform: {
    '/node_modules/(fast-check|pure-rand|@faker-js)/': '<rootDir>/test/esm-transform.js',
    '^(?!.*node_modules).*\\.tsx?$': withReactCompiler(platform),
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`,
    '/node_modules/react-native/Libraries/Renderer/implementations/',
    '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
  ],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 };
