const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

/** Each layer may import only the ones after it. */
const layers = ['app', 'hooks', 'contexts', 'services', 'stores', 'domain'].map((name) => `./src/${name}`);
const [app, hooks, contexts, services, stores, domain] = layers;
const leaves = ['./src/components', './src/config', './src/i18n', './src/styles', './src/utils'];

const zones = [
  ...layers.slice(1).map((target, index) => ({ target, from: layers.slice(0, index + 1) })),
  { target: app, from: [services, stores], message: 'A screen gets its data from a hook.' },
  { target: leaves, from: [app, hooks, contexts, services, stores], message: 'Props in, no data access.' },
  { target: domain, from: './src', except: ['./domain'], message: 'The domain is pure.' },
  { target: [...layers, ...leaves], from: './src/phone', message: 'Only an entry hands phone parts in.' },
  { target: './functions/src', from: './src', except: ['./domain', './i18n', './styles/theme/colors.ts'] },
  {
    target: ['./src', './functions/src', './scripts', './index.ts', './app.config.ts'],
    from: ['./dev', './test', './bench'],
    message: 'The release works with dev/, test/ and bench/ deleted.',
  },
];

module.exports = defineConfig([
  { ignores: ['**/lib/', 'build/', '**/.expo/', 'dev/.data/', '**/dist/'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      // The type check covers these, in a fraction of the time.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['**/*.ts', '**/*.tsx'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/services/**', 'src/phone/**', 'src/types/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: ['firebase/*'], message: 'Only services talk to Firebase.' }] },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/styles/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Name the colour in the theme.',
        },
      ],
    },
  },
]);
