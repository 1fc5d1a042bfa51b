import { availableParallelism } from 'node:os';

const headlessTests = [
  '<rootDir>/domain/**/*.test.js',
  '<rootDir>/src/{database,sync,store,api,data}/**/*.test.js',
  '<rootDir>/dev/**/*.test.js',
  '<rootDir>/e2e/{sync,support}/**/*.test.js',
];
// The acceptance checks, and the tests that reach a native module, run on both presets.
const platformTests = [
  '<rootDir>/src/adapters/**/*.test.js',
  '<rootDir>/e2e/native/acceptance/*.test.js',
  '<rootDir>/e2e/native/{backgroundSync,files,rowForm,signIn,singleSignOn}.test.js',
];
const screenTests = [
  '<rootDir>/src/{theme,components,screens}/**/*.test.js',
  '<rootDir>/e2e/native/*.test.js',
];

// Packages that publish untranspiled source or only ES modules for React Native.
const transpiledPackages = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  'react-redux',
  'immer',
  'uuid',
];

const sharedSettings = {
  roots: ['app', 'src', 'domain', 'dev', 'e2e'].map((directory) => `<rootDir>/${directory}`),
};

function createNativeProject(platform, testMatch) {
  return {
    ...sharedSettings,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    testPathIgnorePatterns: [
      platform === 'ios' ? '\\.android\\.test\\.js$' : '\\.ios\\.test\\.js$',
    ],
    resolver: '<rootDir>/e2e/native/support/resolver.cjs',
    setupFiles: ['<rootDir>/e2e/native/support/mockNativeModules.js'],
    transformIgnorePatterns: [
      `/node_modules/(?!(${transpiledPackages.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

export default {
  // Each end-to-end worker runs a server, and PostgreSQL allows 100 connections by default.
  maxWorkers: Math.min(availableParallelism(), 4),
  // With an empty cache, the first test that renders the app also transpiles every screen.
  testTimeout: 120_000,
  projects: [
    {
      ...sharedSettings,
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: headlessTests,
      transform: {
        '\\.js$': [
          'babel-jest',
          { configFile: false, plugins: ['@babel/plugin-transform-modules-commonjs'] },
        ],
      },
    },
    createNativeProject('ios', [...platformTests, ...screenTests]),
    createNativeProject('android', platformTests),
  ],
};
