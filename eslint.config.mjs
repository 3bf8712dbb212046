import js from '@eslint/js';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const APP = 'apps/tablet/src';
const TESTS = ['**/*.test.{ts,tsx}', 'test/**'];

/** A feature may import only the features before it, and only through their index. */
const FEATURES = [
  'unlock',
  'settings',
  'library',
  'files',
  'projects',
  'transfer',
  'editor',
  'jobs',
  'workbench',
  'preview',
  'ai',
  'deploy',
];

const zones = [
  {
    target: ['apps', 'packages'],
    from: ['dev', 'test', 'bench'],
    message: 'Shipped code takes nothing from dev/, test/ or bench/.',
  },
  {
    target: APP,
    from: 'packages',
    except: ['./contracts'],
    message: 'The app knows services only as interfaces from @coilpad/contracts.',
  },
  { target: 'packages', from: 'apps', message: 'Packages do not know the app.' },
  {
    target: 'packages/contracts',
    from: 'packages',
    except: ['./contracts'],
    message: 'Contracts import nothing of ours.',
  },
  {
    target: ['components', 'hooks', 'services', 'theme'].map((folder) => `${APP}/${folder}`),
    from: `${APP}/features`,
    message: 'Shared code does not know features.',
  },
  ...FEATURES.flatMap((feature, index) => {
    const folders = (names) => names.map((name) => `${APP}/features/${name}`);
    const from = `${APP}/features/${feature}`;
    return [
      {
        target: [
          `${APP}/App.tsx`,
          `${APP}/launch`,
          `${APP}/navigation`,
          ...folders(FEATURES.slice(index + 1)),
        ],
        from,
        except: ['./index.ts'],
        message: 'Import a feature through its index.',
      },
      ...folders(FEATURES.slice(0, index)).map((target) => ({
        target,
        from,
        message: 'A feature imports only those listed before it in FEATURES.',
      })),
    ];
  }),
];

const DEVICE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/*',
  '@react-native-clipboard/*',
  '@react-native-community/netinfo',
  '@react-native-documents/*',
  'react-native-haptic-feedback',
  'react-native-keychain',
  'react-native-share',
  'react-native-webview',
];

const message = 'Hermes lacks this.';

export default defineConfig(
  globalIgnores(['**/{generated,build,dist,Pods}/', 'test-results/', 'playwright-report/']),
  js.configs.recommended,
  tseslint.configs.strict,
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx', '.mts'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx', '.mts'] },
      'import-x/resolver-next': [
        createNodeResolver({ extensions: ['.ts', '.tsx', '.js', '.json'] }),
      ],
    },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-invalid-void-type': 'off',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['{apps,dev,packages/device}/**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['{apps,packages}/*/src/**/*.{ts,tsx}', 'apps/tablet/*.ts'],
    ignores: TESTS,
    rules: {
      'no-console': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-nodejs-modules': 'error',
      'import-x/no-restricted-paths': ['error', { zones, basePath: import.meta.dirname }],
    },
  },
  {
    files: ['{apps,packages}/*/src/**/*.{ts,tsx}', 'apps/tablet/*.ts'],
    ignores: [...TESTS, 'packages/*-page/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['Buffer', 'TextDecoder', 'WebAssembly', 'Worker', 'crypto', 'structuredClone'].map(
          (name) => ({ name, message }),
        ),
        { name: 'URL', message: "React Native's URL is only an approximation." },
        { name: '__DEV__', message: 'The entry point decides what differs in development.' },
      ],
      'no-restricted-properties': [
        'error',
        ...['PluralRules', 'RelativeTimeFormat', 'Segmenter'].map((property) => ({
          object: 'Intl',
          property,
          message,
        })),
        ...['groupBy', 'throwIfAborted', 'toSorted'].map((property) => ({ property, message })),
        { object: 'AbortSignal', property: 'timeout', message },
        { object: 'signal', property: 'reason', message },
      ],
    },
  },
  {
    files: [`${APP}/**/*.{ts,tsx}`],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { group: DEVICE_LIBRARIES, message: 'Use the services that the entry point hands in.' },
          ],
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'ImportDeclaration[importKind=value][source.value=lucide-react-native]',
          message: 'Import icons one by one; the root import adds 2.2 MB of bytecode.',
        },
      ],
    },
  },
  {
    files: ['**/*.{js,mjs}', ...TESTS],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: {
      '@typescript-eslint/no-require-imports': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
    },
  },
);
