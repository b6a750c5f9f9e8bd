import { availableParallelism } from 'node:os';

import { defineConfig } from 'vitest/config';

const shardCount = availableParallelism();

/** The long run: one project for each core, each with its share of the seeds. */
export default defineConfig({
  test: {
    maxWorkers: shardCount,
    projects: Array.from({ length: shardCount }, (_, shardIndex) => ({
      test: {
        name: `shard-${shardIndex}`,
        root: import.meta.dirname,
        env: {
          SCHEDULE_COUNT: '10000',
          SHARD_COUNT: `${shardCount}`,
          SHARD_INDEX: `${shardIndex}`,
        },
        testTimeout: 60_000,
      },
    })),
  },
});
