const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      // Rules, store and sync: plain TypeScript with no React Native runtime.
      displayName: 'logic',
      testMatch: ['<rootDir>/{src,dev,plugins,scripts}/**/*.test.ts'],
      moduleNameMapper,
      setupFiles: ['<rootDir>/src/testing/seedPropertyTests.ts'],
    },
    {
      displayName: 'components',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/src/**/*.test.tsx'],
      moduleNameMapper,
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFiles: ['<rootDir>/src/testing/seedPropertyTests.ts'],
      setupFilesAfterEnv: ['<rootDir>/src/testing/mockNativeModules.ts'],
      transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
        pattern.replace('(?!(', '(?!(@gorhom|@shopify|nativewind|'),
      ),
    },
  ],
};
