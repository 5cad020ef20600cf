import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

/** Directories under src/, top layer first. A layer imports only from itself and the layers below it. */
const LAYERS = [
  ['screens'],
  ['components'],
  ['queries', 'store', 'hooks', 'context'],
  ['services', 'database', 'api', 'theme'],
  ['domain'],
].map((directories) => directories.map((directory) => `./src/${directory}`));

const NATIVE_PACKAGES = [
  'react-native-vision-camera*',
  'react-native-nitro-*',
  '@react-native-ml-kit/*',
  'expo-file-system',
];

const restrictedZones = [
  ...LAYERS.slice(1).map((layer, index) => ({ target: layer, from: LAYERS.slice(0, index + 1).flat() })),
  {
    target: ['./src/screens', './src/components'],
    from: ['./src/api', './src/database', './src/services'],
    message: 'Use a hook from src/queries, src/store or src/hooks.',
  },
  { target: [...LAYERS.flat(), './App.js'], from: './src/native', message: 'Use the adapters from useAdapters.' },
  { target: ['./src', './server', './pipeline', './App.js', './index.js'], from: ['./dev', './test'] },
];

export default [
  { ignores: ['**/.expo/', '**/dist/', 'android/', 'ios/', 'coverage/', 'game-sources/', 'test-results/'] },
  js.configs.recommended,
  react.configs.flat.recommended,
  react.configs.flat['jsx-runtime'],
  reactHooks.configs.flat.recommended,
  {
    plugins: { import: importPlugin },
    languageOptions: { globals: { ...globals['shared-node-browser'], process: 'readonly' } },
    settings: { react: { version: 'detect' } },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'prefer-const': 'error',
      'max-lines': ['error', 250],
      'react/prop-types': 'off',
      'import/no-duplicates': 'error',
      'import/no-restricted-paths': ['error', { zones: restrictedZones }],
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true }, 'newlines-between': 'never' }],
    },
  },
  {
    files: ['src/**', 'App.js'],
    ignores: ['src/native/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [{ name: '@hugeicons/core-free-icons', message: 'Import each icon by path; the barrel is 12.8 MB.' }],
          patterns: [{ group: NATIVE_PACKAGES, message: 'Only src/native imports this package.' }],
        },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'import/extensions': ['error', 'ignorePackages'],
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(?!\\.|fastest-levenshtein$|yup$)', message: 'src/domain has no React and no I/O.' }] },
      ],
    },
  },
  { files: ['{server,pipeline,bench,test,dev}/**', '*.config.js'], languageOptions: { globals: globals.node } },
  { files: ['dev/**', 'test/e2e/**'], languageOptions: { globals: globals.browser } },
  { files: ['test/**'], ignores: ['test/e2e/**'], languageOptions: { globals: globals.jest } },
];
