import { expect, test } from 'vitest';

import { runSchedule } from './run-schedule';

const SCHEDULE_COUNT = Number(process.env.SCHEDULE_COUNT ?? 200);
const SHARD_COUNT = Number(process.env.SHARD_COUNT ?? 1);
const SHARD_INDEX = Number(process.env.SHARD_INDEX ?? 0);
const SEEDS = Array.from({ length: SCHEDULE_COUNT }, (_, index) => index + 1).filter(
  (seed) => seed % SHARD_COUNT === SHARD_INDEX,
);

test.each(SEEDS)(
  'seed %i: once faults stop, the server holds exactly what was saved',
  async (seed) => {
    const result = await runSchedule(seed);

    expect(result.serverRecords).toEqual(result.phoneRecords);
    expect(result.serverTexts).toEqual(result.savedTexts);
    expect(result).toMatchObject({ unsyncedCount: 0, orphanFileCount: 0 });
  },
);
