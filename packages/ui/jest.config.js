// Jest runs the component tests (*.test.tsx); Vitest runs the plain ones (*.test.ts).
module.exports = {
  preset: 'jest-expo',
  testMatch: ['**/*.test.tsx'],
  testTimeout: 60_000,
  setupFiles: ['./test/setup.ts'],
  transform: { '\\.[jt]sx?$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
  transformIgnorePatterns: ['/node_modules/(?!(@?react-native|@?expo|@gluestack-ui|uniwind))'],
};
