const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];
const DEVELOPMENT_DIRECTORIES = ['**/dev/**', '**/test/**', '**/e2e/**'];

/** Forbids source files under `directory` to import `layers` or development code. */
function restrictImports(directory, layers) {
  const group = [...DEVELOPMENT_DIRECTORIES, ...layers.map((layer) => `@/${layer}/**`)];
  const message = 'This import reverses the dependency direction in docs/architecture.md.';
  return {
    files: [`${directory}/**`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
  };
}

const VIEW_LAYERS = ['screens', 'components'];
const REACT_LAYERS = [...VIEW_LAYERS, 'hooks', 'context'];

module.exports = defineConfig([
  globalIgnores(['dist', 'server', '**/.expo', 'playwright-report', 'src/services/generated']),
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['tailwind.config.ts', 'dev/index.ts'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-explicit-any': 'error',
      curly: ['error', 'multi-line'],
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  // Playwright reads a fixture's dependencies from its destructured first parameter.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
  restrictImports('src', []),
  restrictImports('src/components/features', ['screens']),
  restrictImports('src/components/layout', ['screens', 'components/features']),
  restrictImports('src/components/ui', [
    'screens',
    'components/features',
    'components/navigation',
    'hooks',
    'services',
    'store',
  ]),
  restrictImports('src/hooks', VIEW_LAYERS),
  restrictImports('src/context', ['screens', 'components/features', 'hooks']),
  restrictImports('src/services', [...REACT_LAYERS, 'store']),
  restrictImports('src/store', REACT_LAYERS),
  restrictImports('src/schemas', REACT_LAYERS),
  restrictImports('src/lib', [...REACT_LAYERS, 'store', 'schemas', 'platform']),
  restrictImports('src/constants', [...REACT_LAYERS, 'store', 'schemas', 'platform']),
]);
