const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/__tests__/**', '**/test/**', '**/*.test.*', 'e2e/**'];

const DEV_AND_TEST_IMPORTS = {
  group: ['**/dev/**', '**/test/**', '**/__tests__/**', '@gaugewalk/dev', '@gaugewalk/preview'],
  message: 'Source must not import from dev/ or from tests.',
};
const OTHER_APP_IMPORTS = {
  group: ['@gaugewalk/mobile', '@gaugewalk/server', '@gaugewalk/console', '**/apps/**'],
  message: 'Code that two programs need belongs in packages/.',
};
const REACT_IMPORTS = {
  group: ['react', 'react-native', 'react-native-*', 'react-redux', 'expo', 'expo-*'],
  message: 'This layer is plain TypeScript and must not import React, React Native or Expo.',
};

/** Restricts the imports of the source in `files`, on top of the project-wide restrictions. */
function restrictImports(files, ...patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [DEV_AND_TEST_IMPORTS, OTHER_APP_IMPORTS, ...patterns] },
      ],
    },
  };
}

/** The directories of apps/mobile/src, from the highest layer to the lowest. */
const PHONE_LAYERS = ['features', 'components', 'shell', 'session', 'sync', 'state'];

function forbidLayers(...layers) {
  return {
    // The first pattern matches an import of the layer's index file.
    group: layers.flatMap((layer) => [`../**/${layer}`, `../**/${layer}/**`]),
    message: `Imports point one way: routes, ${PHONE_LAYERS.join(', ')}, then api, storage and device.`,
  };
}

function forbidLayersAbove(layer) {
  return forbidLayers(...PHONE_LAYERS.slice(0, PHONE_LAYERS.indexOf(layer)));
}

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/uniwind-types.d.ts',
    'apps/mobile/{android,ios}/',
    'e2e/{test-results,playwright-report}/',
  ]),
  expoConfig,
  { files: ['**/*.{ts,tsx,mts}'], extends: [typescriptEslint.configs.recommended] },
  {
    // The type checker reports these, and without parsing every imported package.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  restrictImports(['apps/**', 'packages/**']),
  restrictImports(['packages/domain/**'], REACT_IMPORTS),
  restrictImports(
    ['apps/mobile/app/**'],
    forbidLayers('session', 'sync', 'state', 'api', 'storage'),
  ),
  restrictImports(['apps/mobile/src/features/**'], forbidLayers('storage')),
  ...['components', 'shell'].map((layer) =>
    restrictImports([`apps/mobile/src/${layer}/**`], forbidLayersAbove(layer)),
  ),
  ...['session', 'sync', 'state'].map((layer) =>
    restrictImports([`apps/mobile/src/${layer}/**`], REACT_IMPORTS, forbidLayersAbove(layer)),
  ),
  restrictImports(
    ['apps/mobile/src/{api,storage}/**'],
    REACT_IMPORTS,
    forbidLayers(...PHONE_LAYERS),
  ),
  restrictImports(['apps/mobile/src/device/**'], forbidLayers(...PHONE_LAYERS)),
  prettierConfig,
]);
