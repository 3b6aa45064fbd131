const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier/flat');
const typescript = require('typescript-eslint');

/** Top to bottom. A folder may import from its own row and the rows under it. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['context'],
  ['services'],
  ['database'],
  ['platform'],
  ['engine'],
  ['reading'],
  ['theme', 'constants', 'utils', 'types', 'wire'],
];

const inSource = (folders) => folders.map((folder) => `./src/${folder}`);

const zones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: inSource(layer),
    from: inSource(LAYERS.slice(0, index + 1).flat()),
    message: 'Imports run one way: screens, hooks, services, then storage and the platform.',
  })),
  {
    target: inSource(['navigation', 'screens', 'components']),
    from: inSource(['services', 'database', 'platform', 'engine']),
    message: 'Screens and components reach services through a hook.',
  },
  {
    target: inSource(['hooks', 'context']),
    from: inSource(['database', 'engine']),
    message: 'Hooks reach storage and the engine through a service.',
  },
  {
    target: inSource(['hooks', 'context', 'services', 'database']),
    from: inSource(['platform/web', 'platform/phone', 'engine']),
    message: 'Use the interface: the entry point hands the implementation in.',
  },
  {
    target: './functions',
    from: './src',
    except: ['./wire', './utils'],
    message: 'The server shares only the wire schemas and small helpers with the app.',
  },
  {
    target: ['./src', './functions', './plugins', './index.ts'],
    from: ['./dev', './__tests__', './e2e', './bench'],
    message: 'Stand-ins and samples never ship.',
  },
];

module.exports = defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'functions/lib', 'public/engine', 'assets/engine']),
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['__tests__/**', 'e2e/**'],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      ...Object.assign({}, ...typescript.configs.recommendedTypeChecked.map(({ rules }) => rules)),
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      // tsc checks these, and much faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-empty': 'error',
      'no-restricted-imports': [
        'error',
        {
          name: '@react-native-async-storage/async-storage',
          importNames: ['default'],
          message: 'The default export is the old 6 MB store. Use createAsyncStorage.',
        },
        { name: 'pdf-lib', message: 'Import pdf-lib/cjs: the ES build crashes under Metro.' },
      ],
    },
  },
  { files: ['src/**', 'functions/src/**'], rules: { 'max-lines': ['error', 300] } },
  prettier,
);
