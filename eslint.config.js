const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];
const VIOLET_MESSAGE = 'The fortune colours are never used for factual values.';

/** From the top layer down. A layer may import only the layers after it. */
const LAYERS = ['navigation', 'screens', 'components', 'hooks', 'context', 'store', 'services', 'domain'].map(
  (name) => `./src/${name}`,
);

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1),
  message: 'Imports point from screens down to domain.',
}));

module.exports = defineConfig([
  { ignores: ['build', 'ios', 'android', '**/.expo', '**/dist'] },
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: { project: `${__dirname}/tsconfig.json` } },
      'import/ignore': ['node_modules'],
    },
    rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] },
  },
  {
    files: ['*.js', 'dev/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
      // `require` defers the evaluation of data, screens and long texts until their first use.
      '@typescript-eslint/no-require-imports': ['error', { allow: ['^@assets/', '^@/'] }],
    },
  },
  { files: [...TEST_FILES, 'test/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['src/**', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            ...layerZones,
            { target: ['./src', './index.ts'], from: ['./dev', './test', './e2e', './scripts'] },
            {
              target: './src/domain',
              from: ['./src/locales', './src/theme.ts', './src/types', './assets'],
              message: 'The domain holds no locale text, presentation or I/O.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: [
      'src/components/fortune/**',
      'src/screens/Fortune*',
      'src/hooks/useFortuneColors.ts',
      'src/navigation/DrawerContent.tsx',
      ...TEST_FILES,
    ],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { group: ['**/useFortuneColors'], message: VIOLET_MESSAGE },
            { group: ['**/theme'], importNames: ['FORTUNE_PALETTES'], message: VIOLET_MESSAGE },
          ],
        },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-*', '@react-*', 'expo', 'expo-*', 'node:*', 'axios', 'i18next'] },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], CallExpression[callee.object.name='Date'][callee.property.name='now']",
          message: 'The domain reads no clock; pass the instant as a parameter.',
        },
      ],
    },
  },
]);
