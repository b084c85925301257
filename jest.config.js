// Jest runs `*.test.tsx` with the React Native presets. Vitest runs `*.test.ts` in Node.
const UNCOMPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'nativewind',
  'gifted-charts-core',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
  '@kayahr/text-encoding',
];

const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: 'app',
  testMatch: ['<rootDir>/src/**/*.test.tsx'],
  setupFiles: ['<rootDir>/../test/setup/mockNativeModules.js'],
  setupFilesAfterEnv: ['<rootDir>/../test/setup/configureTestingLibrary.js'],
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`],
});

module.exports = { projects: ['ios', 'android'].map(createProject) };
