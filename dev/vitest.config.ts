import { defineProject } from 'vitest/config';

export default defineProject({
  test: {
    name: 'dev',
    exclude: ['preview/**', '**/node_modules/**'],
    setupFiles: ['./server/test-environment.ts'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
