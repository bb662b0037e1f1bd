const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** A layer imports only from the layers after it. */
const LAYERS = ['app', 'components', 'hooks', 'providers', 'store', 'services', 'domain'];
const TOOLING_DIRECTORIES = ['dev', 'test', 'bench'];

const DEVICE_MODULES = [
  '@react-native-async-storage/*',
  '@react-native-community/*',
  'expo-constants',
  'expo-crypto',
  'expo-document-picker',
  'expo-file-system',
  'expo-haptics',
  'expo-linking',
  'expo-localization',
  'expo-notifications',
  'expo-sharing',
  'expo-splash-screen',
  'expo-system-ui',
];
const UI_MODULES = ['react', 'react-native*', 'expo*', '@expo/*', '@/i18n/*', '@/constants/*'];

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { property: 'formatRange' },
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement this.' }));

function restrictImports(files, directories, modules) {
  const group = [...directories.map((directory) => `@/${directory}/*`), '../*', ...modules];
  const message = 'This import crosses a layer boundary; see docs/architecture.md.';
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
  };
}

function restrictLayer(layer, index) {
  const modules = { services: [], domain: UI_MODULES }[layer] ?? DEVICE_MODULES;
  return restrictImports(
    [`${layer}/**`],
    [...LAYERS.slice(0, index), ...TOOLING_DIRECTORIES],
    modules,
  );
}

module.exports = defineConfig([
  { ignores: ['dist/', '**/.expo/', 'android/', 'ios/', 'test-results/'] },
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
    },
  },
  {
    files: ['dev/index.ts', 'test/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  // Browser stand-ins never run on Hermes.
  { files: ['dev/standIns/browser*'], rules: { 'no-restricted-properties': 'off' } },
  restrictImports(['*.{ts,tsx}', 'constants/**', 'i18n/**'], TOOLING_DIRECTORIES, DEVICE_MODULES),
  ...LAYERS.map(restrictLayer),
  {
    files: ['domain/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'The domain reads no clock; take the time as an argument.',
        },
      ],
    },
  },
]);
