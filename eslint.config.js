const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const i18nextPlugin = require('eslint-plugin-i18next');
const globals = require('globals');
const { readdirSync } = require('node:fs');
const path = require('node:path');
const { configs: typescriptConfigs } = require('typescript-eslint');

/** The directories of src/ that each layer may import, besides itself. */
const LAYER_DEPENDENCIES = {
  core: [],
  theme: ['core'],
  i18n: ['core'],
  device: ['core'],
  state: ['core', 'device', 'i18n'],
  components: ['core', 'theme', 'i18n'],
  screens: ['core', 'device', 'state', 'components', 'theme', 'i18n', 'navigation/routes.ts'],
};

const layerZones = Object.entries(LAYER_DEPENDENCIES).map(([layer, dependencies]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...dependencies].map((name) => `./${name}`),
}));

const screenZones = readdirSync(path.join(__dirname, 'src/screens')).map((screen) => ({
  target: `./src/screens/${screen}`,
  from: './src/screens',
  except: [...new Set([`./${screen}`, './shared'])],
}));

const MISSING_IN_HERMES = [
  ...['toSorted', 'toReversed', 'toSpliced', 'isWellFormed', 'toWellFormed'].map((property) => ({
    property,
  })),
  ...['union', 'intersection', 'symmetricDifference', 'isSubsetOf'].map((property) => ({
    property,
  })),
  ...[
    'Segmenter',
    'ListFormat',
    'RelativeTimeFormat',
    'DisplayNames',
    'DurationFormat',
    'Locale',
  ].map((property) => ({ object: 'Intl', property })),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Promise', property: 'withResolvers' },
].map((entry) => ({ ...entry, message: 'Hermes does not implement this built-in.' }));

module.exports = defineConfig([
  globalIgnores(['dist', 'output', 'android', 'ios', '**/.expo']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'func-style': ['error', 'expression'],
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', 'parent', ['sibling', 'index']],
          pathGroups: [{ pattern: '@assets/**', group: 'external' }],

          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['*.js', 'dev/*.js', 'plugins/**', 'scripts/**', 'test/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: ['index.ts', '{src,dev}/**/*.{ts,tsx}'],
    extends: [typescriptConfigs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**'],
    plugins: { i18next: i18nextPlugin },
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            ...layerZones,
            ...screenZones,
            { target: ['./src', './index.ts'], from: ['./dev', './test', './scripts'] },
          ],
        },
      ],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: ['aria-label', 'label', 'title', 'message', 'placeholder', 'caption', 'hint'],
          },
          words: { exclude: [/^[^\p{L}]*$/u] },
          callees: { exclude: ['t', 'format\\w+'] },
        },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['**/*.web.{ts,tsx}'],
    rules: {
      'no-restricted-globals': [
        'error',
        'document',
        'window',
        'navigator',
        'localStorage',
        'crypto',
      ],
    },
  },
  {
    files: ['src/core/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(@?react|@?expo|zustand|i18next)' }] },
      ],
    },
  },
]);
