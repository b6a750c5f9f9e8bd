import {
  buildHandover,
  detectDrift,
  getActiveRuns,
  getComparableResults,
  getDueStatus,
  getRunProgress,
  isValidResultValue,
  logCategorySchema,
  procedureSchema,
  reviewStatusSchema,
} from '@gaugewalk/domain';
import { createDatabase, createPool, getOnlyRow } from '@gaugewalk/server/database/database';
import { migrateDatabase } from '@gaugewalk/server/database/migrate';
import * as schema from '@gaugewalk/server/database/schema/index';
import { getUtcOffsetPeriods } from '@gaugewalk/server/features/sites/utc-offsets';
import { createTestDatabase } from '@gaugewalk/server/test/test-database';
import { beforeAll, describe, expect, it } from 'vitest';

import { loadDemoSite } from '../load-demo-site';

/** Loads the demo site twice into a throwaway database and returns its content. */
async function loadAndRead(now: Date) {
  const testDatabase = await createTestDatabase();
  const pool = createPool(testDatabase.url);
  try {
    await migrateDatabase(pool);
    const database = createDatabase(pool);
    await Promise.all([loadDemoSite(database, now), loadDemoSite(database, now)]);

    const sites = await database.select().from(schema.sites);
    const versions = await database.select().from(schema.procedureVersions);
    return {
      sites,
      site: {
        utc_offset_periods: getUtcOffsetPeriods(
          getOnlyRow(sites).time_zone,
          new Date('2027-01-01'),
          new Date('2028-01-01'),
        ),
      },
      procedures: versions.map(({ document }) => procedureSchema.parse(document)),
      users: await database.select().from(schema.users),
      runs: await database.select().from(schema.runs),
      results: await database.select().from(schema.results),
      notes: await database.select().from(schema.notes),
      workOrders: await database.select().from(schema.workOrders),
      logs: await database.select().from(schema.logs),
    };
  } finally {
    await pool.end();
    await testDatabase.drop();
  }
}

describe.each(['2027-03-29T02:00:30', '2027-07-10T15:20:00'])('loadDemoSite at %s', (localTime) => {
  const now = new Date(localTime);
  let demo: Awaited<ReturnType<typeof loadAndRead>>;

  beforeAll(async () => {
    demo = await loadAndRead(now);
  });

  function getProcedure(code: string, version = 1) {
    return getOnlyRow(
      demo.procedures.filter((item) => item.code === code && item.version === version),
    );
  }

  function getStatus(code: string, version = 1) {
    const procedure = getProcedure(code, version);
    const runs = demo.runs.filter((run) => run.procedure_id === procedure.id);
    return getDueStatus({ procedure, site: demo.site, runs, now });
  }

  it('creates each site once when it is called twice', () => {
    expect(demo.sites).toHaveLength(2);
  });

  it('leaves one of the pump round and the boiler log due and the other overdue', () => {
    expect([getStatus('PR-101', 3)?.status, getStatus('PR-204')?.status].sort()).toEqual([
      'due',
      'overdue',
    ]);
  });

  it('completes the current compressor round', () => {
    expect(getStatus('PR-320')?.isCurrentRoundCompleted).toBe(true);
  });

  it('leaves one run in progress, by the night operator', () => {
    const nightOperator = demo.users.find((user) => user.display_name === 'Night operator');
    expect(getActiveRuns(demo.runs, now)).toMatchObject([{ user_id: nightOperator?.id }]);
  });

  it('fills every section of the handover', () => {
    const historyItems = demo.results.map((result) => ({
      ...result,
      display_name: '',
      unit: null,
      notes: [],
    }));
    const handover = buildHandover({ ...demo, historyItems, now });
    expect(Object.values(handover)).not.toContainEqual([]);
  });

  it('completes runs only with every required result and note', () => {
    const resultIdsWithNote = new Set(demo.notes.map((note) => note.parent_id));
    const blockedRuns = demo.runs.filter((run) => {
      const procedure = getOnlyRow(
        demo.procedures.filter(
          ({ id, version }) => id === run.procedure_id && version === run.procedure_version,
        ),
      );
      const results = demo.results.filter((result) => result.run_id === run.id);
      return (
        run.completed_at && getRunProgress(procedure, results, resultIdsWithNote).blockingCount > 0
      );
    });
    expect(blockedRuns).toEqual([]);
  });

  it('records only values that are valid for their task', () => {
    const tasks = demo.procedures.flatMap(({ nodes }) => nodes.flatMap((node) => node.tasks));
    const invalidResults = demo.results.filter(
      ({ task_id, value, skipped }) =>
        !skipped &&
        !isValidResultValue(getOnlyRow(tasks.filter(({ id }) => id === task_id)), value),
    );
    expect(invalidResults).toEqual([]);
  });

  it('records nothing in the future', () => {
    expect(demo.results.filter((result) => new Date(result.received_at) > now)).toEqual([]);
  });

  it('makes the bearing temperature of pump 12 drift towards its maximum', () => {
    const node = getOnlyRow(
      getProcedure('PR-101', 3).nodes.filter(({ title }) => title === 'P-12 motor'),
    );
    const task = getOnlyRow(node.tasks.filter(({ unit }) => unit === '°C'));
    const items = demo.results
      .filter(({ task_id }) => task_id === task.id)
      .map((result) => ({ ...result, unit: task.unit }));
    const readings = getComparableResults(task, items).map(({ value }) => value);
    expect(detectDrift(task, readings)?.limit).toBe('max');
  });

  it('raises requests in every review status', () => {
    expect(new Set(demo.workOrders.map((row) => row.review_status))).toEqual(
      new Set(reviewStatusSchema.options),
    );
  });

  it('writes logs of every category', () => {
    expect(new Set(demo.logs.map((row) => row.category))).toEqual(
      new Set(logCategorySchema.options),
    );
  });
});
