const expoPreset = require('jest-expo/jest-preset');

const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/(dev/)?dist/', '<rootDir>/.cache/'],
};
const setup = ['<rootDir>/test-utils/seed.js'];
const phoneSetup = [...setup, '<rootDir>/test-utils/hermesIntl.js'];
const testsIn = (...folders) => folders.map((name) => `<rootDir>/${name}/**/*.test.{ts,tsx}`);
const plainNode = {
  ...shared,
  testEnvironment: 'node',
  transform: { '\\.tsx?$': '<rootDir>/test-utils/esbuildTransform.js' },
};
const reactNative = {
  ...shared,
  transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(@shopify/flash-list|')
  ),
  setupFiles: [...phoneSetup, '<rootDir>/test-utils/nativeMocks.js'],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...plainNode,
      displayName: 'rules',
      testMatch: testsIn('core', 'data', 'utils', 'constants'),
      setupFiles: phoneSetup,
    },
    {
      ...plainNode,
      displayName: 'tooling',
      testMatch: testsIn('scripts', 'config'),
      setupFiles: setup,
    },
    { ...plainNode, displayName: 'server', testMatch: testsIn('server'), setupFiles: setup },
    {
      ...reactNative,
      displayName: 'app',
      preset: 'jest-expo',
      testMatch: testsIn(
        'components',
        'context',
        'hooks',
        'services',
        'widgets/ios',
        'modules',
        'dev'
      ),
    },
    {
      ...reactNative,
      displayName: 'android',
      preset: 'jest-expo/android',
      testMatch: testsIn('widgets/android'),
    },
  ],
};
