const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

// Each layer may import only from those after it.
const PHONE_LAYERS = ['app', 'components', 'hooks', 'contexts', 'services', 'domain'];
const PHONE = [...PHONE_LAYERS, 'theme', 'locales', 'utils'];

const oneWayImports = [
  ...PHONE_LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: PHONE_LAYERS.slice(0, index + 1),
  })),
  { target: [...PHONE, 'index.ts'], from: ['server', 'dev', '__tests__'] },
  { target: ['server', 'domain'], from: [...PHONE.filter((folder) => folder !== 'domain'), 'dev'] },
];

const message = 'Hermes, which runs the app on a phone, does not have this.';
const missingFromHermes = [
  ...['toSorted', 'union', 'intersection', 'difference', 'formatToParts', 'throwIfAborted'].map(
    (property) => ({ property, message, allowObjects: ['z'] }),
  ),
  ...[
    'Object.groupBy',
    'Map.groupBy',
    'Array.fromAsync',
    'Intl.RelativeTimeFormat',
    'Intl.ListFormat',
    'Intl.Segmenter',
    'Intl.DisplayNames',
    'Intl.Locale',
  ].map((name) => {
    const [object, property] = name.split('.');
    return { object, property, message };
  }),
];

module.exports = defineConfig([
  { ignores: ['**/.expo', 'dist', 'dev/.data', 'android', 'ios', 'test-results'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      curly: ['error', 'multi-line'],
      'import/no-restricted-paths': ['error', { zones: oneWayImports }],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|ttf|wasm)$'] }],
      // TypeScript checks these, and knows CommonJS packages better.
      'import/no-named-as-default-member': 'off',
      'import/no-named-as-default': 'off',
    },
  },
  {
    files: PHONE.map((folder) => `${folder}/**`),
    rules: {
      'no-restricted-properties': ['error', ...missingFromHermes],
      'no-restricted-globals': [
        'error',
        ...['crypto', 'document', 'window', 'Buffer'].map((name) => ({ name, message })),
      ],
    },
  },
  {
    // These run in Node, where the environment is an ordinary object.
    files: ['__tests__/**', 'dev/start.ts'],
    rules: {
      'expo/no-env-var-destructuring': 'off',
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
  {
    files: ['**/*.config.js', '__tests__/**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
]);
