import { defineProject } from 'vitest/config';

/** Vitest runs the plain TypeScript layers. Jest runs the code that needs React Native. */
export default defineProject({
  test: {
    name: 'mobile',
    include: [
      'src/{api,storage,state,sync,session}/**/*.test.ts',
      'test/{contract,faults,simulation}/**/*.test.ts',
    ],
    setupFiles: ['../../dev/server/test-environment.ts'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
