const TRANSFORMED_PACKAGES = [
  '@expo',
  '@gluestack-ui',
  '@legendapp',
  '@react-native',
  '@reduxjs',
  'expo',
  'immer',
  'react-native',
  'react-redux',
  'standard-navigation',
  'uniwind',
];

/** Jest runs the code that needs React Native. Vitest runs the plain TypeScript layers. */
module.exports = {
  preset: 'jest-expo',
  testMatch: [
    '<rootDir>/src/{device,features,shell}/**/*.test.{ts,tsx}',
    '<rootDir>/test/acceptance/**/*.test.{ts,tsx}',
  ],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/jest-setup.ts'],
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
  testTimeout: 120_000,
  maxWorkers: 2,
};
