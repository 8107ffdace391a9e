const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const PRODUCTION_FILES = ['index.ts', 'App.tsx', 'src/**/*.{ts,tsx}'];
const TEST_FILES = ['**/*.test.{ts,tsx}'];

// Jest and the browser preview run on V8, so only the linter detects what Hermes lacks.
const HERMES_MESSAGE = 'Hermes does not implement this API on every phone platform.';
const HERMES_MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Iterator', property: 'from' },
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'Locale'].map((property) => ({
    object: 'Intl',
    property,
  })),
  { property: 'formatToParts' },
];
const HERMES_MISSING_SYNTAX = [
  "Property[key.name='notation'][value.value='compact']",
  "Property[key.name='signDisplay']",
  // Iterator helpers, such as map.values().filter(...).
  'CallExpression[callee.property.name=/^(map|filter|flatMap|reduce|forEach|some|every|find|take|drop|toArray)$/][callee.object.arguments.length=0][callee.object.callee.property.name=/^(keys|values|entries)$/]',
];

function forbidImports(target, sources) {
  return {
    target,
    from: sources,
    message: 'Imports run one way: navigation, pages, components, hooks, context, services, utils.',
  };
}

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    'coverage/',
    'playwright-report/',
    'test-results/',
    'server/',
    'src/services/api/schema.d.ts',
  ]),
  expoConfig,
  {
    files: ['**/*.{js,cjs}'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...typescriptEslint.configs.recommended.at(-1).rules,
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // tsc checks these, and the rules parse every imported package to do the same.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: PRODUCTION_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-console': ['error', { allow: ['warn', 'error'] }],
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Pass development behaviour in from dev/index.ts.' },
      ],
      'no-restricted-properties': [
        'error',
        ...HERMES_MISSING_PROPERTIES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        ...HERMES_MISSING_SYNTAX.map((selector) => ({ selector, message: HERMES_MESSAGE })),
      ],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(lucide-react-native(/icons)?|@expo-google-fonts/[^/]+)$',
              allowTypeImports: true,
              message: 'Import one icon or font weight: the package root bundles all of them.',
            },
          ],
        },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            {
              target: ['src', 'index.ts', 'App.tsx'],
              from: ['dev', 'test', 'e2e'],
              message: 'Production code must not import from dev/, test/ or e2e/.',
            },
            forbidImports('src/components', ['src/pages']),
            forbidImports('src/hooks', ['src/pages', 'src/components']),
            forbidImports('src/context', ['src/pages', 'src/navigation']),
            forbidImports(
              ['src/services', 'src/utils'],
              ['src/pages', 'src/components', 'src/hooks', 'src/context', 'src/navigation'],
            ),
          ],
        },
      ],
    },
  },
  {
    // jest.mock factories are hoisted above imports, so they load modules with require.
    files: ['test/setup/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
