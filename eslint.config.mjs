import { readdirSync } from 'node:fs';

import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';

const mobile = './apps/mobile/src';
const api = './services/api/src';
const productFiles = ['{apps,services,packages}/**/*.{ts,tsx}'];
const sourceFiles = [...productFiles, '{dev,bench,scripts}/**/*.{ts,tsx}'];

const featureNames = readdirSync(new URL(`${mobile}/features`, import.meta.url));

/** Each `target` directory must not import from its `from` directories. */
const importZones = [
  { target: ['./apps', './services', './packages'], from: ['./dev', './test', './bench'] },
  { target: './packages', from: ['./apps', './services'] },
  { target: './apps', from: './services' },
  { target: './services', from: './apps' },
  { target: `${mobile}/features`, from: `${mobile}/app` },
  ...featureNames.map((name) => ({
    target: `${mobile}/features/${name}`,
    from: `${mobile}/features`,
    except: [`./${name}`],
  })),
  { target: `${mobile}/components`, from: [`${mobile}/app`, `${mobile}/features`] },
  {
    target: [`${mobile}/ui`, `${mobile}/lib`],
    from: [`${mobile}/app`, `${mobile}/features`, `${mobile}/components`],
  },
  { target: `${mobile}/ui`, from: `${mobile}/lib` },
  { target: `${api}/domain`, from: [`${api}/http`, `${api}/pages`] },
  {
    target: ['postgres', 'mail', 'media', 'identity', 'unfurl'].map((name) => `${api}/${name}`),
    from: [`${api}/http`, `${api}/pages`, `${api}/domain`],
  },
];

export default defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/generated/',
    '**/expo-env.d.ts',
    '**/.cache/',
    '.data/',
    'test-results/',
    'playwright-report/',
  ]),
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: { project: 'apps/mobile/tsconfig.json' } },
      'import/ignore': ['node_modules'],
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
      // TypeScript checks these, and they parse every imported module again.
      'import/namespace': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: sourceFiles,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'max-lines': ['error', { max: 300 }],
    },
  },
  {
    files: productFiles,
    rules: {
      'no-restricted-properties': [
        'error',
        {
          object: 'router',
          property: 'push',
          message: 'Use router.navigate, which opens one screen for a double tap.',
        },
      ],
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Pass an adapter from an entry point in dev/ instead.' },
      ],
    },
  },
  {
    files: ['apps/mobile/src/**/*.{ts,tsx}', 'services/api/src/**/*.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Color literal: read the value from @wayword/tokens.',
        },
        {
          selector: "MemberExpression[property.name='NODE_ENV']",
          message: 'Pass an adapter from an entry point in dev/ instead of reading NODE_ENV.',
        },
      ],
    },
  },
]);
