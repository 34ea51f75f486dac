const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const { defineConfig, globalIgnores } = require('eslint/config');

/** Top to bottom. A layer imports only from itself and from the layers after it. */
const LAYERS = ['app', 'components', 'hooks', 'store', 'lib', 'content', 'constants'];
const NON_PRODUCTION_DIRECTORIES = ['dev', 'test', 'scripts'];

const deviceLibraries = {
  group: [
    '@kingstinct/*',
    'expo-audio',
    'expo-crypto',
    'expo-document-picker',
    'expo-file-system',
    'expo-haptics',
    'expo-keep-awake',
    'expo-linking',
    'expo-localization',
    'expo-notifications',
    'expo-quick-actions',
    'expo-sharing',
    'expo-speech',
    'react-native-ble-manager',
    'react-native-health-connect',
    'react-native-mmkv-storage',
    'react-native-vision-camera*',
  ],
  message: 'Only platform/ imports a device library. Use AppServices.',
};
const uiLibraries = {
  regex: '^(react|react-native|expo|@expo)($|[-/])',
  message: 'This layer is pure TypeScript.',
};
const parentImports = { regex: '^\\.\\./', message: 'Import from other directories through @/.' };

function forbidDirectories(directories) {
  return {
    regex: `^@/(${directories.join('|')})($|/)`,
    message: 'This import breaks the import direction in docs/architecture.md.',
  };
}

function restrictImports(directory, forbiddenDirectories, patterns) {
  const forbidden = forbidDirectories([...forbiddenDirectories, ...NON_PRODUCTION_DIRECTORIES]);
  return {
    files: [`${directory}/**`],
    rules: {
      'no-restricted-imports': ['error', { patterns: [parentImports, forbidden, ...patterns] }],
    },
  };
}

function restrictLayer(layer, directory = layer, extraForbiddenDirectories = []) {
  const layerIndex = LAYERS.indexOf(layer);
  const isPure = layerIndex >= LAYERS.indexOf('store');
  return restrictImports(
    directory,
    [...LAYERS.slice(0, layerIndex), 'platform', ...extraForbiddenDirectories],
    isPure ? [deviceLibraries, uiLibraries] : [deviceLibraries]
  );
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'build', 'coverage', 'test-results']),
  expoConfig,
  prettierConfig,
  {
    rules: {
      'no-empty': 'error',
      // tsc checks these, and each one parses every imported package again.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  ...LAYERS.map((layer) => restrictLayer(layer)),
  restrictLayer('lib', 'lib/persistence', ['lib/signal', 'lib/heart']),
  restrictImports('platform', ['app', 'components', 'hooks', 'store'], []),
  {
    files: ['index.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [forbidDirectories(NON_PRODUCTION_DIRECTORIES)] },
      ],
    },
  },
  {
    files: ['registerApp.tsx'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [forbidDirectories(['platform', ...NON_PRODUCTION_DIRECTORIES])] },
      ],
    },
  },
]);
