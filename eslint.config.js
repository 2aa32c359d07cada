const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-plugin-prettier/recommended');

const TOOLING_DIRECTORIES = ['dev', 'test', 'bench'];

/** Forbids `files` to import the tooling directories, `forbiddenDirectories` and `forbiddenPackages`. */
function restrictImports(files, forbiddenDirectories, forbiddenPackages = []) {
  const directories = [...forbiddenDirectories, ...TOOLING_DIRECTORIES].join('|');
  const patterns = [
    { regex: `^@/(${directories})(/|$)`, message: 'Imports follow app → components → services → domain ← server.' },
    { regex: `^\\./(${TOOLING_DIRECTORIES.join('|')})/`, message: 'Production code must not import tooling.' },
    { regex: '^\\.\\./', message: 'Import from a parent directory with the @/ prefix.' },
    ...forbiddenPackages.map((regex) => ({ regex, message: 'domain/ imports neither React nor Node.' })),
  ];
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = defineConfig([
  globalIgnores(['dist/', '.expo/', '.dev-data/', 'test-results/', 'playwright-report/']),
  expoConfig,
  prettierConfig,
  {
    // tsc performs these checks, without parsing every dependency a second time.
    rules: {
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      curly: ['error', 'multi-line'],
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-empty': 'error',
      // A Playwright fixture without dependencies must still destructure its first parameter.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      'no-nested-ternary': 'error',
    },
  },
  { files: ['*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  restrictImports(['index.ts', 'app/**'], ['server']),
  restrictImports(['components/**'], ['app', 'server']),
  restrictImports(['services/**'], ['app', 'components', 'server']),
  restrictImports(['utils/**', 'constants/**'], ['app', 'components', 'services', 'server']),
  restrictImports(['server/**'], ['app', 'components', 'services']),
  restrictImports(
    ['domain/**'],
    ['app', 'components', 'services', 'server', 'utils', 'constants'],
    ['^node:', '^react', '^expo'],
  ),
]);
