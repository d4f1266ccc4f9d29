const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

/** Each folder may import only from those after it. */
const LAYERS = ['app', 'components', 'hooks', 'reminders', 'db', 'libs', 'constants'];
const NEVER_SHIPPED = ['test', 'bench', 'e2e'];

const SQL = {
  group: ['drizzle-orm', 'drizzle-orm/*', 'expo-sqlite'],
  message: 'All SQL lives in db/.',
};
const DEVICE = {
  group: ['react', 'react-*', 'expo', 'expo-*'],
  message: 'libs/ holds pure rules.',
};

/** What TypeScript, Jest and browsers accept, and a phone's JavaScript engine lacks. */
const NOT_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'RegExp', property: 'escape' },
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
].map((api) => ({ ...api, message: 'Hermes lacks it.' }));

const UNTYPED_SQL = [
  {
    selector: 'CallExpression[callee.object.name="sql"][callee.property.name="placeholder"]',
    message: 'Use the typed placeholders of `compiled`.',
  },
  { selector: 'TemplateElement[value.raw=/json_object\\(\\s*\\S/]', message: 'Use `jsonObject`.' },
];

/** Matches an import of any of these folders, or of anything in them. */
const within = (folders) => `^(@/|(\\.\\./)+)(${folders.join('|')})(/|$)`;

const DATA = {
  regex: within(['db', 'reminders']),
  allowTypeImports: true,
  message: 'Screens reach data through hooks.',
};
const RUNTIME = {
  regex: within(['(hooks/)?runtime']),
  message: 'hooks/runtime/ builds on the other hooks.',
};
const QUERIES = {
  regex: '^(\\.\\./|@/db/(?!connection/))',
  message: 'The rest of db/ builds on the connection.',
};

/** What else each folder may not import. An inner folder comes after the one that holds it. */
const REFUSED_IN = {
  app: [SQL, DATA],
  components: [SQL, DATA],
  hooks: [SQL, RUNTIME],
  'hooks/runtime': [SQL],
  reminders: [SQL],
  db: [],
  'db/connection': [QUERIES],
  libs: [SQL, DEVICE],
  constants: [SQL],
};

const layering = Object.entries(REFUSED_IN).map(([folder, refused]) => {
  const above = LAYERS.slice(0, LAYERS.indexOf(folder.split('/')[0]));
  const upwards = {
    regex: within([...above, ...NEVER_SHIPPED]),
    message: `Imports point down: ${LAYERS.join(' → ')}.`,
  };
  return {
    files: [`${folder}/**/*.{ts,tsx}`],
    rules: {
      'no-restricted-properties': ['error', ...NOT_IN_HERMES],
      'no-restricted-syntax': ['error', ...UNTYPED_SQL],
      'no-restricted-imports': ['error', { patterns: [upwards, ...refused] }],
    },
  };
});

module.exports = defineConfig([
  { ignores: ['dist', 'build', 'android', 'ios', 'drizzle', '.expo', 'test-results'] },
  expo,
  ...layering,
  // The type checker does this, and is not misled by a package's re-exports.
  { files: ['**/*.{ts,tsx}'], rules: { 'import/namespace': 'off' } },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  { files: ['**/__tests__/**', 'test/**'], languageOptions: { globals: globals.jest } },
  // Playwright's fixtures call a function named `use`.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
]);
