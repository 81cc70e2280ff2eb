const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const SOURCE_FILES = ['index.tsx', 'app/**/*.tsx', 'src/**/*.{ts,tsx}'];
const TEST_FILES = ['**/*.test.{ts,tsx}'];

/** From top to bottom. A layer imports only from itself and from the layers below it. */
const LAYERS = [
  ['pages'],
  ['components', 'hooks', 'contexts'],
  ['services'],
  ['db'],
  ['domain'],
].map((directories) => directories.map((directory) => `./src/${directory}`));

const importZones = [
  ...LAYERS.slice(1).map((target, index) => ({
    target,
    from: LAYERS.slice(0, index + 1).flat(),
    message: 'Imports run one way: pages, components and hooks, services, db, domain.',
  })),
  {
    target: ['./index.tsx', './app', './src'],
    from: ['./dev', './e2e'],
    message: 'The release must work without dev/ and e2e/.',
  },
];

// Node has these, so a test does not notice their use.
const hermesMissingProperties = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { property: 'throwIfAborted' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  ...['DisplayNames', 'ListFormat', 'Locale', 'RelativeTimeFormat', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((restriction) => ({ ...restriction, message: 'Hermes lacks it on at least one platform.' }));

const hermesMissingGlobals = ['Buffer', 'crypto', 'FinalizationRegistry', 'Iterator'].map(
  (name) => ({
    name,
    message: 'React Native does not define it.',
  }),
);

const CONTAINS_WORD = '/[A-Za-z]{2}/';
const TEXT_PROPS = '/^(accessibilityHint|accessibilityLabel|label|message|placeholder|title)$/';

const restrictedSyntax = [
  {
    selector: 'ImportDeclaration[source.value="date-fns"]',
    message: 'Import from date-fns/<function>: Metro bundles all 300 modules of the index.',
  },
  {
    selector: 'Property[key.name=/^(notation|signDisplay)$/]',
    message: "Hermes on iOS ignores Intl.NumberFormat's notation and signDisplay options.",
  },
  {
    selector:
      'CallExpression[callee.object.callee.property.name=/^(entries|keys|values)$/][callee.object.arguments.length=0]',
    message: 'Hermes lacks iterator helpers. Spread the iterator into an array.',
  },
  {
    selector: 'Property[key.name="shouldSelect"]',
    message: "A native TextInput has no select(). Set the field's selectTextOnFocus.",
  },
  {
    selector: 'JSXAttribute[name.name="role"][value.value="slider"]',
    message: 'iOS derives no trait from this role. Use accessibilityRole="adjustable".',
  },
  ...[
    `JSXText[value=${CONTAINS_WORD}]`,
    `JSXElement > JSXExpressionContainer > Literal[value=${CONTAINS_WORD}]`,
    `JSXAttribute[name.name=${TEXT_PROPS}] > Literal[value=${CONTAINS_WORD}]`,
  ].map((selector) => ({ selector, message: 'Visible text must come from i18next.' })),
];

module.exports = defineConfig(
  globalIgnores([
    '{android,coverage,ios,server,test-results}/',
    '**/{.data,.expo,dist,generated}/',
    'src/db/migrations/',
  ]),
  expoConfig,
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    languageOptions: {
      parser: typescriptEslint.parser,
      parserOptions: { project: 'tsconfig.eslint.json', tsconfigRootDir: __dirname },
    },
    settings: { 'import/resolver': { typescript: { project: 'tsconfig.json' } } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: false }],
      // The TypeScript compiler checks these, and much faster.
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: SOURCE_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-restricted-globals': ['error', ...hermesMissingGlobals],
      'no-restricted-properties': ['error', ...hermesMissingProperties],
      'no-restricted-syntax': ['error', ...restrictedSyntax],
    },
  },
  {
    // Playwright reads a fixture's dependencies from its first parameter, which must be a pattern.
    files: ['e2e/support/*.ts'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  {
    files: ['src/domain/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(@expo/|expo($|-)|react($|-)|drizzle-orm)',
              message: 'src/domain holds pure rules, without React, Expo or SQL.',
            },
          ],
        },
      ],
    },
  },
);
