import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import i18next from 'eslint-plugin-i18next';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import simpleImportSort from 'eslint-plugin-simple-import-sort';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const MOBILE = 'apps/mobile';
const SERVER = 'apps/server';
const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];
const CONFIG_FILES = ['**/*.config.{js,mjs,ts}'];
const SCREEN_FILES = [`${MOBILE}/{app,src}/**/*.{ts,tsx}`];
const SHARED_FILES = ['packages/shared/src/**/*.ts'];
const SHIPPED_FILES = [`${MOBILE}/index.tsx`, ...SCREEN_FILES, ...SHARED_FILES];

/** Directories of the app, highest layer first. A layer cannot import the layers above it. */
const LAYERS = [
  ['app'],
  ['src/components'],
  ['src/hooks'],
  ['src/providers'],
  ['src/stores'],
  ['src/device', 'src/theme', 'src/i18n', 'src/locales'],
];

const toMobilePaths = (paths) => paths.map((path) => `${MOBILE}/${path}`);

const RESTRICTED_ZONES = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: toMobilePaths(layer),
    from: toMobilePaths(LAYERS.slice(0, index + 1).flat()),
    message: 'Imports run one way: routes, components, hooks, providers, stores, @upbow/shared.',
  })),
  {
    target: toMobilePaths(['app', 'src/*.{ts,tsx}', 'src/!(device)/**']),
    from: `${MOBILE}/src/device`,
    message: 'Only an entry point imports the adapters. Read the Device from its provider.',
  },
  {
    target: '.',
    from: [...toMobilePaths(['dev', 'test']), 'packages/shared/test', 'e2e', 'bench'],
    message: 'Shipped code cannot import development or test code.',
  },
  { target: MOBILE, from: SERVER, message: 'The app and the server share only @upbow/shared.' },
  { target: 'packages', from: 'apps', message: 'A package cannot import an app.' },
];

/** Metro does not tree-shake, so a root import bundles the whole library. */
const RESTRICTED_ROOT_IMPORTS = [
  'date-fns',
  'date-fns/locale',
  'lucide-react-native',
  '@expo-google-fonts/nunito',
].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import one module by its subpath: this entry point bundles all of them.',
}));

/** The root of zustand imports React; `zustand/vanilla` does not. */
const PLATFORM_PACKAGES = {
  regex: '^@?(react|expo)($|[-/])|^zustand$',
  message: '@upbow/shared is platform-free. Declare an interface in its device module instead.',
};

/** Host APIs that browsers, Node and Hermes with Expo all provide. Expo decodes only UTF-8. */
const PORTABLE_GLOBALS = {
  setTimeout: 'readonly',
  clearTimeout: 'readonly',
  TextDecoder: 'readonly',
  URL: 'readonly',
};

const TEXT_PROPS = [
  'label',
  'title',
  'message',
  'placeholder',
  'description',
  'aria-label',
  'accessibilityLabel',
  'accessibilityHint',
];
const UNTRANSLATED_TEXT_MESSAGE = 'Move this text to the locale files';

export default defineConfig(
  globalIgnores([
    '**/{dist,.expo,.turbo,test-results,playwright-report}/',
    `${MOBILE}/{android,ios}/`,
    '**/expo-env.d.ts',
  ]),
  {
    name: 'upbow/base',
    extends: [js.configs.recommended, tseslint.configs.recommended],
    plugins: { 'import-x': importX, 'simple-import-sort': simpleImportSort },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'simple-import-sort/imports': 'error',
      'simple-import-sort/exports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  {
    name: 'upbow/commonjs',
    files: ['**/*.{js,cjs}'],
    languageOptions: { sourceType: 'commonjs', globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    name: 'upbow/typed-source',
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, ...CONFIG_FILES],
    extends: [tseslint.configs.recommendedTypeCheckedOnly],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    name: 'upbow/tests',
    files: TEST_FILES,
    languageOptions: { globals: globals.jest },
    // A jest.mock factory is hoisted above the imports, so it has to call require.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    name: 'upbow/react-hooks',
    files: [`${MOBILE}/**/*.{ts,tsx}`],
    extends: [reactHooks.configs.flat.recommended],
    // Reports syntax that makes the React Compiler skip a component.
    rules: { 'react-hooks/todo': 'error' },
  },
  {
    name: 'upbow/translated-text',
    files: SCREEN_FILES,
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          message: UNTRANSLATED_TEXT_MESSAGE,
          'should-validate-template': true,
          // Replaces the default list, which also exempts upper-case words such as "SAVE".
          words: { exclude: [/^\P{Letter}+$/u] },
          'jsx-attributes': { include: TEXT_PROPS },
        },
      ],
      // The plugin skips elements that are nested in any other prop, such as `footer`.
      'no-restricted-syntax': [
        'error',
        ...[
          String.raw`JSXAttribute JSXText[value=/\p{Letter}/u]`,
          `JSXAttribute JSXAttribute[name.name=/^(${TEXT_PROPS.join('|')})$/] > Literal`,
        ].map((selector) => ({ selector, message: UNTRANSLATED_TEXT_MESSAGE })),
        {
          selector: "JSXElement > JSXExpressionContainer > Literal[value=' ']",
          message: 'React Native cannot render a space outside a Text component.',
        },
      ],
    },
  },
  {
    name: 'upbow/import-boundaries',
    files: SHIPPED_FILES,
    ignores: TEST_FILES,
    settings: {
      'import-x/resolver-next': [
        createTypeScriptImportResolver({
          project: `${import.meta.dirname}/${MOBILE}/tsconfig.json`,
        }),
      ],
    },
    rules: {
      'import-x/no-nodejs-modules': 'error',
      'import-x/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: RESTRICTED_ZONES },
      ],
      'no-restricted-imports': ['error', { paths: RESTRICTED_ROOT_IMPORTS }],
    },
  },
  {
    name: 'upbow/server-boundaries',
    files: [`${SERVER}/src/**/*.ts`],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '/(dev|test|mobile)($|/)',
              message: 'The server cannot import the app, or development or test code.',
            },
          ],
        },
      ],
    },
  },
  {
    name: 'upbow/platform-free',
    files: SHARED_FILES,
    ignores: TEST_FILES,
    languageOptions: { globals: PORTABLE_GLOBALS },
    rules: {
      // The type checker accepts Node's globals, because Papa Parse's types depend on them.
      'no-undef': 'error',
      'no-restricted-imports': [
        'error',
        { paths: RESTRICTED_ROOT_IMPORTS, patterns: [PLATFORM_PACKAGES] },
      ],
    },
  },
);
