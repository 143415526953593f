const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

/** Top to bottom. A folder imports only from those below it. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'store',
  'motion',
  'billing',
  'database',
  'device',
  'catalog',
  'engine',
  'theme',
  'types',
];

const BARRELS = [
  '@lucide/icons',
  'date-fns',
  '@expo-google-fonts/manrope',
  '@expo-google-fonts/saira-condensed',
].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Metro does not tree-shake. Import the one file you need.',
}));
const STORAGE = {
  group: ['@react-native-async-storage/*'],
  message: 'Only src/database touches AsyncStorage.',
};
const GESTURES = {
  group: ['react-native-reanimated', 'react-native-gesture-handler', 'react-native-sortables'],
  message: 'The kit is on the start-up path.',
};
const PLATFORM = {
  group: ['react', 'react-*', 'expo', 'expo-*', '@react-*/*', 'zustand', '@/catalog'],
  message: 'Rules are pure: time, chance and the catalogue are arguments.',
};
const banning = (files, ...patterns) => ({
  files,
  rules: { '@typescript-eslint/no-restricted-imports': ['error', { paths: BARRELS, patterns }] },
});

const notInHermes = (object) => (property) => ({
  ...(object && { object }),
  property,
  message: 'Hermes lacks this.',
});

module.exports = defineConfig([
  { ignores: ['dist', 'out', '.expo', 'test-results'] },
  expo,
  {
    files: ['*.js', 'plugins/**', 'scripts/**', 'bench/**', 'e2e/**', '__tests__/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['__tests__/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}', 'scripts/**/*.{ts,tsx}', 'bench/**/*.ts'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: LAYERS.slice(1).map((layer, index) => ({
            target: `src/${layer}`,
            from: LAYERS.slice(0, index + 1).map((above) => `src/${above}`),
          })),
        },
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy', 'toBase64', 'fromBase64'].map(notInHermes()),
        ...['fromAsync'].map(notInHermes('Array')),
        ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'].map(notInHermes('Intl')),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"][property.name=/^(map|filter|find|some|every|reduce|forEach|flatMap|take|drop|toArray)$/]',
          message: 'Hermes lacks iterator helpers.',
        },
      ],
    },
  },
  banning(['App.tsx', 'src/**/*.{ts,tsx}'], STORAGE),
  banning(['src/database/**/*.ts']),
  banning(['src/components/kit/**/*.{ts,tsx}', 'src/motion/**/*.ts'], STORAGE, GESTURES),
  banning(['src/engine/**/*.ts', 'src/theme/**/*.ts'], PLATFORM),
]);
