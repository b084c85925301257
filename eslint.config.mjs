import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import i18next from 'eslint-plugin-i18next';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}'];
const DEVELOPMENT_ONLY = {
  regex: '(^|/)(dev|test|scripts)/',
  message: 'Production code must not import development code.',
};
const REACT_PACKAGES = {
  regex: '^(react|expo|@react|@expo)',
  message: 'This layer has no React and no I/O.',
};

/** Returns a config that forbids `files` to import the directories in `layers` and the `patterns`. */
function restrictImports(files, layers, patterns = []) {
  const layerPatterns = layers.map((layer) => ({
    regex: `^\\.\\./(.*/)?${layer}/`,
    message: 'Imports run one way: screens → components, hooks → store → domain → common.',
  }));
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_ONLY, ...layerPatterns, ...patterns] }],
    },
  };
}

const toHermesRestriction = (restriction) => ({ ...restriction, message: 'Hermes does not implement it.' });

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/.cache', 'app/ios', 'app/android', 'test-results']),
  expoConfig,
  { files: ['**/*.{ts,tsx,mts}'], extends: [typescriptEslint.configs.recommended] },
  {
    rules: {
      eqeqeq: 'error',
      'import/order': [
        'error',
        {
          'newlines-between': 'always',
          groups: [
            ['builtin', 'external'],
            ['parent', 'sibling', 'index'],
          ],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // The type checker reports these, and the import plugin parses every dependency to find them.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': [
        'error',
        { fixStyle: 'inline-type-imports', disallowTypeAnnotations: false },
      ],
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|jpg|ttf)$'] }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['**/*.config.js', 'test/setup/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
  // Playwright reads a fixture's dependencies from its destructuring pattern, which may be empty.
  { files: ['test/e2e/**'], rules: { 'no-empty-pattern': 'off' } },
  restrictImports(['app/**', 'server/**'], []),
  restrictImports(['app/src/{components,hooks}/**'], ['screens']),
  restrictImports(['app/src/store/**'], ['screens', 'components', 'hooks']),
  restrictImports(
    ['app/src/domain/**'],
    ['screens', 'components', 'hooks', 'store', 'services'],
    [REACT_PACKAGES],
  ),
  restrictImports(['common/**'], ['app', 'server'], [REACT_PACKAGES]),
  {
    files: ['app/**', 'common/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'formatToParts'].map((property) => toHermesRestriction({ property })),
        ...['Object', 'Map'].map((object) => toHermesRestriction({ object, property: 'groupBy' })),
        ...['DisplayNames', 'ListFormat', 'RelativeTimeFormat', 'Segmenter', 'Locale'].map((property) =>
          toHermesRestriction({ object: 'Intl', property }),
        ),
      ],
      'no-restricted-syntax': [
        'error',
        toHermesRestriction({ selector: 'Property[key.name=/^(signDisplay|notation)$/]' }),
      ],
    },
  },
  {
    files: ['app/src/**/*.tsx'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              'accessibilityLabel',
              'aria-label',
              'label',
              'title',
              'subtitle',
              'message',
              'placeholder',
            ],
          },
          callees: { exclude: ['.*'] },
          words: { exclude: ['[^A-Za-z]+'] },
        },
      ],
    },
  },
]);
