const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

/** For each directory, the other directories that it may import. */
const ALLOWED_IMPORTS = {
  navigation: ['screens', 'components', 'hooks', 'context', 'services', 'domain', 'utils'],
  screens: ['navigation', 'components', 'hooks', 'context', 'services', 'api', 'domain', 'utils'],
  components: ['hooks', 'context', 'domain', 'utils'],
  hooks: ['context', 'services', 'api', 'domain', 'utils'],
  context: ['services', 'domain', 'utils'],
  platform: ['services', 'bluetooth', 'database', 'api', 'domain', 'utils'],
  services: ['bluetooth', 'database', 'formats', 'api', 'domain', 'utils'],
  bluetooth: ['domain', 'utils'],
  database: ['domain', 'utils'],
  formats: ['domain', 'utils'],
  api: ['domain', 'utils'],
  domain: ['utils'],
  utils: ['domain'],
  server: ['api', 'domain', 'utils'],
};
const DIRECTORIES = [...Object.keys(ALLOWED_IMPORTS), 'dev', 'test'];

const importZones = [
  ...Object.entries(ALLOWED_IMPORTS).map(([target, allowedDirectories]) => ({
    target,
    from: DIRECTORIES.filter((name) => name !== target && !allowedDirectories.includes(name)),
  })),
  { target: 'App.tsx', from: ['platform', 'server', 'dev', 'test'] },
  { target: 'index.ts', from: ['server', 'dev', 'test'] },
];

const HERMES_MESSAGE = 'Hermes does not provide this.';
const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...['Buffer', 'crypto', 'WebAssembly', 'SharedArrayBuffer', 'Atomics', 'Iterator'].map(
      (name) => ({ name, message: HERMES_MESSAGE }),
    ),
  ],
  'no-restricted-properties': [
    'error',
    ...['toSorted', 'isSubsetOf', 'isSupersetOf', 'symmetricDifference', 'difference'].map(
      (property) => ({ property, message: HERMES_MESSAGE }),
    ),
    ...[
      'Object.groupBy',
      'Map.groupBy',
      'Array.fromAsync',
      'Promise.withResolvers',
      'AbortSignal.timeout',
      'AbortSignal.any',
      'Intl.DisplayNames',
      'Intl.DurationFormat',
      'Intl.ListFormat',
      'Intl.Locale',
      'Intl.PluralRules',
      'Intl.RelativeTimeFormat',
      'Intl.Segmenter',
    ].map((name) => {
      const [object, property] = name.split('.');
      return { object, property, message: HERMES_MESSAGE };
    }),
    { property: 'throwIfAborted', message: HERMES_MESSAGE },
  ],
  'no-restricted-syntax': [
    'error',
    { selector: 'Property[key.name=/^(signDisplay|notation)$/]', message: HERMES_MESSAGE },
  ],
};

const TEST_FILES = ['test/**', 'server/test/**'];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      // The type checker covers these, and they parse every imported module again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [
      'server/**',
      'dev/server/**',
      'dev/catalog/**',
      'plugins/**',
      '*.config.ts',
      ...TEST_FILES,
    ],
    rules: { ...hermesRules, 'no-console': 'error' },
  },
  {
    // React Navigation reads the root parameter list from a global namespace.
    files: ['navigation/types.ts'],
    rules: {
      '@typescript-eslint/no-namespace': 'off',
      '@typescript-eslint/no-empty-object-type': 'off',
    },
  },
  {
    files: ['domain/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', 'node:*'] }] },
  },
  {
    files: ['dev/**/*.{ts,tsx}', ...TEST_FILES.map((pattern) => `${pattern}/*.{ts,tsx}`)],
    rules: { '@typescript-eslint/require-await': 'off' },
  },
  {
    files: TEST_FILES.map((pattern) => `${pattern}/*.{ts,tsx}`),
    rules: {
      'import/no-restricted-paths': 'off',
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-floating-promises': [
        'error',
        {
          allowForKnownSafeCalls: [
            { from: 'package', package: 'node:test', name: ['test', 'it', 'describe', 'suite'] },
          ],
        },
      ],
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-unsafe-assignment': 'off',
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: {
      globals: {
        __dirname: 'readonly',
        jest: 'readonly',
        beforeEach: 'readonly',
        afterEach: 'readonly',
      },
    },
  },
]);
