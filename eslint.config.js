const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}'];

const DEVELOPMENT_IMPORTS = {
  regex: '^(\\.\\./|\\./)+(dev|test|bench)/',
  message: 'Product code must not import dev/, test/ or bench/.',
};
const DEVICE_IMPORTS = {
  regex:
    '^(expo-(audio|battery|file-system|haptics|keep-awake|location|notifications|sensors|sharing|sqlite|task-manager)|react-native-(ble-plx|maps)|@react-native-async-storage)|/platform/native/',
  message: 'Only src/platform/native may import a device library; use PlatformAdapters.',
};
const FRAMEWORK_IMPORTS = {
  regex: '^(react|expo|@expo|@react-native|@gorhom)|^zustand$',
  message: 'This layer runs under plain Node: it must not import React, React Native or Expo.',
};
const UI_LAYERS = ['screens', 'components', 'hooks', 'theme', 'shell'];

/** Forbids `files` to import the named directories of src/, development code and `patterns`. */
function restrictImports(files, forbiddenLayers, patterns) {
  const layerImports = {
    regex: `^(\\.\\./)+(${forbiddenLayers.join('|')})/`,
    message: `This layer must not import from: ${forbiddenLayers.join(', ')}.`,
  };
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [DEVELOPMENT_IMPORTS, layerImports, ...patterns] },
      ],
    },
  };
}

const NODE_ONLY = [DEVICE_IMPORTS, FRAMEWORK_IMPORTS];

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'ios', 'android', 'screenshots'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['index.ts', '{app,src,dev,scripts}/**/*.{ts,tsx}', 'test/fakes/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: {
      parser: typescriptEslint.parser,
      parserOptions: { projectService: true },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
    },
  },
  {
    files: ['index.ts', '{app,src}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      // The app's own code makes no network request, and has no development-only branch.
      'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket', '__DEV__'],
      'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_IMPORTS] }],
    },
  },
  restrictImports(
    ['src/domain/**'],
    ['platform', 'database', 'store', 'services', ...UI_LAYERS],
    NODE_ONLY,
  ),
  restrictImports(['src/platform/**'], ['database', 'store', 'services', ...UI_LAYERS], []),
  restrictImports(['src/database/**'], ['store', 'services', ...UI_LAYERS], NODE_ONLY),
  restrictImports(['src/store/**'], ['database', 'services', ...UI_LAYERS], NODE_ONLY),
  restrictImports(['src/services/**'], UI_LAYERS, NODE_ONLY),
  restrictImports(['src/{components,hooks,theme}/**'], ['database', 'screens'], [DEVICE_IMPORTS]),
  restrictImports(['app/**', 'src/{screens,shell}/**'], ['database'], [DEVICE_IMPORTS]),
]);
