import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

/** Each layer may import the layers after it, and none before it. */
function createLayerZones(sourceDirectory, layers) {
  return layers.slice(1).map((layer, index) => ({
    target: `${sourceDirectory}/${layer}`,
    from: layers.slice(0, index + 1).map((higherLayer) => `${sourceDirectory}/${higherLayer}`),
  }));
}

const IMPORT_ZONES = [
  ...createLayerZones('apps/mobile/src', ['screens', 'components', 'hooks', 'services', 'platform']),
  ...createLayerZones('apps/server/src', ['routes', 'services', 'db']),
  ...createLayerZones('apps/server/src', ['realtime', 'services', 'db']),
  { target: 'apps/mobile/src', from: ['apps/mobile/dev', 'apps/server'] },
  { target: 'apps/mobile/index.ts', from: 'apps/mobile/dev', except: ['./demo'] },
  { target: 'apps/server/src', from: ['apps/server/dev', 'apps/mobile'] },
  { target: 'packages', from: 'apps' },
];

export default defineConfig(
  globalIgnores(['**/dist/', '**/build/', 'apps/mobile/ios/', 'apps/mobile/android/']),
  js.configs.recommended,
  typescriptEslint.configs.strict,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['apps/*/src/**', 'apps/mobile/index.ts', 'apps/mobile/dev/demo/**', 'packages/*/src/**'],
    ignores: TEST_FILES,
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: IMPORT_ZONES }],
    },
  },
  {
    files: ['apps/mobile/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'Import lucide-react-native/icons/NAME. The package root bundles every icon.',
        },
      ],
    },
  },
  {
    files: ['apps/mobile/src/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'URL', '__DEV__'] },
  },
  {
    files: ['**/*.cjs', 'apps/mobile/**/*.js', ...TEST_FILES],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
