import { defineProject } from 'vitest/config';

export default defineProject({
  test: {
    name: 'server',
    setupFiles: ['../../dev/server/test-environment.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
