import { describe, expect, it } from 'vitest';

import { buildHandover } from '../handover';
import {
  buildNode,
  buildProcedure,
  buildResult,
  buildScheduledProcedure,
  buildTask,
  UTC_SITE,
} from './builders';

const IN_PERIOD = '2027-01-11T08:00:00.000Z';
const BEFORE_PERIOD = '2027-01-11T05:59:00.000Z';
const OPEN_RUN = {
  procedure_id: 'procedure',
  started_at: BEFORE_PERIOD,
  completed_at: null,
  abandoned_at: null,
};

/** The period is 06:00 to 18:00. */
function buildShiftHandover(sources: Partial<Parameters<typeof buildHandover>[0]>) {
  return buildHandover({
    site: UTC_SITE,
    now: new Date('2027-01-11T18:00Z'),
    procedures: [buildProcedure()],
    historyItems: [],
    runs: [],
    workOrders: [],
    logs: [],
    ...sources,
  });
}

describe('buildHandover', () => {
  describe('outOfLimitReadings', () => {
    const result = buildResult({ value: '62', out_of_limit: true });

    it('lists a reading with the limits of the version that its run used', () => {
      const newerVersion = buildProcedure({
        version: 2,
        nodes: [buildNode([buildTask({ max: 40 })])],
      });
      const handover = buildShiftHandover({
        procedures: [newerVersion, buildProcedure()],
        historyItems: [result],
      });
      expect(handover.outOfLimitReadings).toMatchObject([{ result, task: { max: 50 } }]);
    });

    it.each([{ recorded_at: BEFORE_PERIOD }, { not_applicable: true }, { out_of_limit: false }])(
      'excludes a result with %j',
      (overrides) => {
        expect(
          buildShiftHandover({ historyItems: [{ ...result, ...overrides }] }).outOfLimitReadings,
        ).toEqual([]);
      },
    );

    it('excludes a reading that was corrected', () => {
      const correction = buildResult({ id: 'correction', corrected_result_id: result.id });
      expect(buildShiftHandover({ historyItems: [result, correction] }).outOfLimitReadings).toEqual(
        [],
      );
    });
  });

  describe('skippedNodes', () => {
    const notes = [{ id: 'note', text: 'Out of service', created_at: IN_PERIOD, photo_ids: [] }];

    it('lists the skipped tasks of a node as one entry with the reason', () => {
      const tasks = [buildTask({ id: 'first' }), buildTask({ id: 'second' })];
      const handover = buildShiftHandover({
        procedures: [buildProcedure({ nodes: [buildNode(tasks)] })],
        historyItems: tasks.map(({ id }) => buildResult({ id, task_id: id, skipped: true, notes })),
      });
      expect(handover.skippedNodes).toMatchObject([
        { skippedCount: 2, taskCount: 2, reason: 'Out of service' },
      ]);
    });

    it('excludes a node in which only an optional task was passed', () => {
      const procedures = [buildProcedure({ nodes: [buildNode([buildTask({ required: false })])] })];
      expect(
        buildShiftHandover({ procedures, historyItems: [buildResult({ skipped: true })] })
          .skippedNodes,
      ).toEqual([]);
    });
  });

  it.each([
    [{}, 1],
    [{ abandoned_at: IN_PERIOD }, 1],
    [{ abandoned_at: BEFORE_PERIOD }, 0],
    [{ completed_at: IN_PERIOD }, 0],
  ])('for a run with %j lists %d unfinished', (overrides, expectedCount) => {
    expect(
      buildShiftHandover({ runs: [{ ...OPEN_RUN, ...overrides }] }).unfinishedRuns,
    ).toHaveLength(expectedCount);
  });

  it('lists the rounds whose window closed in the period without a run', () => {
    const procedures = [buildScheduledProcedure({ times: ['01:00', '05:00', '08:00', '17:00'] })];
    const handover = buildShiftHandover({
      procedures,
      runs: [{ ...OPEN_RUN, completed_at: IN_PERIOD }],
    });
    expect(handover.missedRounds).toMatchObject([{ dueAt: new Date('2027-01-11T05:00Z') }]);
  });

  it('lists open urgent requests, then open high ones, whatever their age', () => {
    const high = { priority: 'high', review_status: 'new', created_at: IN_PERIOD } as const;
    const urgent = {
      priority: 'urgent',
      review_status: 'accepted',
      created_at: BEFORE_PERIOD,
    } as const;
    const handover = buildShiftHandover({
      workOrders: [
        high,
        urgent,
        { ...high, priority: 'medium' },
        { ...high, review_status: 'done' },
      ],
    });
    expect(handover.workOrders).toEqual([urgent, high]);
  });

  describe('logs', () => {
    const log = {
      id: 'log',
      category: 'shift',
      corrected_log_id: null,
      created_at: IN_PERIOD,
    } as const;

    it.each([
      [{}, 1],
      [{ category: 'safety' }, 1],
      [{ category: 'observation' }, 0],
      [{ created_at: BEFORE_PERIOD }, 0],
    ] as const)('for a log with %j lists %d', (overrides, expectedCount) => {
      expect(buildShiftHandover({ logs: [{ ...log, ...overrides }] }).logs).toHaveLength(
        expectedCount,
      );
    });

    it('lists a correction instead of its original', () => {
      const correction = { ...log, id: 'correction', corrected_log_id: log.id };
      expect(buildShiftHandover({ logs: [log, correction] }).logs).toEqual([correction]);
    });
  });
});
