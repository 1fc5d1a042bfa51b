import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import reactPlugin from 'eslint-plugin-react';
import reactHooksPlugin from 'eslint-plugin-react-hooks';
import globals from 'globals';

const appFiles = ['index.js', 'app/**', 'src/**', 'domain/**'];
const previewFiles = ['dev/index.js', 'dev/standIns/**'];
const testFiles = ['**/*.test.js', '**/testing/**'];

// A layer may import only from the layers after it.
const layers = [
  ['app'],
  ['src/screens'],
  ['src/components'],
  ['src/data'],
  ['src/sync'],
  ['src/store', 'src/database', 'src/api'],
  ['domain'],
];

const importZones = [
  ...layers.slice(1).map((target, index) => ({
    target,
    from: layers.slice(0, index + 1).flat(),
    message: 'A layer imports only from the layers below it.',
  })),
  { target: 'domain', from: ['src', 'server'], message: 'domain has no dependencies.' },
  { target: 'src/theme', from: ['app', 'src/screens', 'src/components'] },
  {
    target: ['app', 'src/screens', 'src/components'],
    from: 'src/database',
    message: 'Screens and components read the database through src/data.',
  },
  {
    target: [...layers.flat(), 'src/theme'],
    from: 'src/adapters',
    except: ['./AdapterContext.js'],
    message: 'Take adapters from useAdapters() or from a parameter.',
  },
  {
    target: ['index.js', 'app', 'src', 'domain', 'server/src'],
    from: ['dev', 'server/dev', 'e2e', 'bench'],
    message: 'Production code must not import development code.',
  },
  { target: ['app', 'src'], from: 'server' },
  { target: 'server/src', from: ['app', 'src'] },
  {
    target: 'server/src/**/{service,queries}.js',
    from: 'server/src/**/routes.js',
    message: 'Imports run from routes to service to queries.',
  },
  {
    target: 'server/src/**/queries.js',
    from: 'server/src/**/service.js',
    message: 'Imports run from routes to service to queries.',
  },
];

const hermesMessage = 'Hermes does not implement this API.';
const iteratorCall = 'CallExpression[callee.property.name=/^(keys|values|entries|matchAll)$/]';
const iteratorHelper = '/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/';

const hermesRules = {
  'no-restricted-properties': [
    'error',
    ...[
      { property: 'toSorted' },
      { object: 'Object', property: 'groupBy' },
      { object: 'Map', property: 'groupBy' },
      { object: 'Array', property: 'fromAsync' },
      ...['Segmenter', 'ListFormat', 'RelativeTimeFormat', 'PluralRules', 'DisplayNames'].map(
        (property) => ({ object: 'Intl', property }),
      ),
      { object: 'globalThis', property: 'crypto' },
    ].map((restriction) => ({ ...restriction, message: hermesMessage })),
  ],
  'no-restricted-globals': ['error', { name: 'Iterator', message: hermesMessage }],
  'no-restricted-syntax': [
    'error',
    {
      selector: `MemberExpression[property.name=${iteratorHelper}] > ${iteratorCall}.object:not([callee.object.name="Object"])`,
      message: 'Hermes has no iterator helpers. Spread the iterator into an array first.',
    },
    {
      selector:
        ':matches(BinaryExpression[left.property.name=/^(OS|EXPO_OS)$/][right.value="web"], CallExpression[callee.object.name="Platform"] Property[key.name="web"])',
      message: 'Production code has no browser branch. Add a stand-in to dev/.',
    },
  ],
};

// The globals of React Native that the app uses. `crypto`, `window` and `document` are absent.
const reactNativeGlobals = Object.fromEntries(
  [
    '__DEV__',
    'AbortController',
    'cancelAnimationFrame',
    'clearInterval',
    'clearTimeout',
    'console',
    'FormData',
    'performance',
    'process',
    'queueMicrotask',
    'requestAnimationFrame',
    'require',
    'setInterval',
    'setTimeout',
    'structuredClone',
    'TextDecoder',
    'TextEncoder',
    'URL',
    'URLSearchParams',
  ].map((name) => [name, 'readonly']),
);

export default [
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'coverage/', 'e2e/output/'] },
  js.configs.recommended,
  {
    languageOptions: {
      ecmaVersion: 'latest',
      parserOptions: { ecmaFeatures: { jsx: true } },
    },
    plugins: { import: importPlugin, react: reactPlugin },
    settings: {
      'import/ignore': ['node_modules'],
      'import/resolver': { node: { preserveSymlinks: false } },
    },
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'no-var': 'error',
      'prefer-const': 'error',
      'import/extensions': ['error', 'ignorePackages'],
      'import/named': 'error',
      'import/no-duplicates': 'error',
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
      'react/jsx-key': 'error',
      'react/jsx-no-duplicate-props': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-uses-vars': 'error',
    },
  },
  {
    files: ['app/**', 'src/**', ...previewFiles],
    plugins: { 'react-hooks': reactHooksPlugin },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    ignores: testFiles,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: importZones },
      ],
    },
  },
  {
    files: appFiles,
    ignores: testFiles,
    languageOptions: { globals: reactNativeGlobals },
    rules: hermesRules,
  },
  { ignores: [...appFiles, ...previewFiles], languageOptions: { globals: globals.node } },
  {
    files: [...previewFiles, 'e2e/browser/**', 'e2e/screenshots/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: [...testFiles, 'e2e/native/**', 'e2e/sync/**'],
    ignores: ['server/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
];
