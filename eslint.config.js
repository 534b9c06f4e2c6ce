const reactNativeConfig = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import');
const globals = require('globals');

const APP_FILES = ['index.js', 'App.jsx', 'src/**/*.{js,jsx}'];
const TEST_FILES = ['**/*.test.{js,jsx}', 'jest/**'];

const HERMES_MESSAGE = 'Hermes lacks it, although Node and Chromium have it.';

const NATIVE_ONLY_PACKAGES = [
  '@notifee/*',
  '@react-native-async-storage/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  '@react-native-firebase/*',
  'react-native-blob-util',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-share',
  'react-native-vision-camera*',
];

// The directories of src; each may import only those before it.
const LAYERS = [
  'theme',
  'config',
  'i18n',
  'utils',
  'store',
  'api',
  'hooks',
  'components',
  'screens',
  'navigation',
];

function toPath(directoryName) {
  return `./src/${directoryName}`;
}

/** Forbids the directories of src named in target to import those named in sources. */
function forbidImports(target, sources) {
  return { target: target.map(toPath), from: sources.map(toPath) };
}

module.exports = [
  {
    ignores: [
      'android',
      'ios',
      'server',
      'src/api/schema.d.ts',
      'test-results',
      '.data',
    ],
  },
  ...reactNativeConfig,
  {
    files: ['**/*.{js,jsx,mjs}'],
    plugins: { import: importPlugin },
    settings: {
      'import/resolver': { node: { extensions: ['.js', '.jsx', '.mjs'] } },
      'import/extensions': ['.js', '.jsx'],
      'import/ignore': ['node_modules'],
    },
    rules: {
      'import/named': 'error',
      'import/no-duplicates': 'error',
      'no-undef': 'error',
      'react/react-in-jsx-scope': 'off',
      'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
    },
  },
  {
    files: APP_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: APP_FILES, from: ['./dev/**', './e2e/**', './jest/**'] },
            ...LAYERS.slice(0, -1).map((layer, index) =>
              forbidImports([layer], LAYERS.slice(index + 1)),
            ),
            forbidImports(['screens', 'components'], ['api']),
            forbidImports(['services'], ['screens', 'navigation']),

            {
              target: LAYERS.map(toPath),
              from: './src/services',
              except: ['./ServicesContext.js'],
              message: 'Use useServices().',
            },
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        ...['crypto', 'structuredClone', 'TextDecoder', 'URL'].map(name => ({
          name,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'PluralRules', message: HERMES_MESSAGE },
        {
          object: 'Intl',
          property: 'RelativeTimeFormat',
          message: HERMES_MESSAGE,
        },
      ],
      'react-native/no-raw-text': ['error', { skip: ['AppText'] }],
      'react-native/no-color-literals': 'error',
    },
  },
  {
    files: APP_FILES,
    ignores: ['src/services/**', ...TEST_FILES],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              message: 'Import lucide-react-native/icons/<name>.',
            },
          ],
          patterns: [
            { group: NATIVE_ONLY_PACKAGES, message: 'Use useServices().' },
          ],
        },
      ],
    },
  },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  {
    files: ['.ci/**', 'dev/**', 'e2e/**', '*.config.{js,mjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
  },
];
