import { describe, expect, it } from 'vitest';

import type { HistoryItem } from '../../schemas/downloads';
import type { Task } from '../../schemas/procedure';
import { getRunProgress } from '../run-progress';
import { buildNode, buildResult, buildTask } from './builders';

function getProgress(tasks: Task[], results: HistoryItem[], resultIdsWithNote: string[] = []) {
  return getRunProgress({ nodes: [buildNode(tasks)] }, results, new Set(resultIdsWithNote));
}

describe('getRunProgress', () => {
  it.each([
    [true, 1],
    [false, 0],
  ])('for an open task with required %s counts %d blocking', (required, expected) => {
    expect(getProgress([buildTask({ required })], []).blockingCount).toBe(expected);
  });

  it.each([{ out_of_limit: true }, { skipped: true }, { corrected_result_id: 'original' }])(
    'blocks a result with %j and no note',
    (overrides) => {
      const progress = getProgress([buildTask()], [buildResult(overrides)]);
      expect(progress.nodes[0]?.tasks[0]).toMatchObject({ status: 'needs_note', isBlocking: true });
    },
  );

  it('counts an out-of-limit result with a note as done and out of limit', () => {
    expect(
      getProgress([buildTask()], [buildResult({ out_of_limit: true })], ['result']),
    ).toMatchObject({ doneCount: 1, outOfLimitCount: 1, blockingCount: 0 });
  });

  it('lets an optional task be skipped without a note', () => {
    expect(
      getProgress([buildTask({ required: false })], [buildResult({ skipped: true })]),
    ).toMatchObject({ doneCount: 0, skippedCount: 1, blockingCount: 0 });
  });

  it('counts a correction instead of its original', () => {
    const results = [
      buildResult({ out_of_limit: true }),
      buildResult({ id: 'correction', corrected_result_id: 'result' }),
    ];
    expect(getProgress([buildTask()], results, ['correction'])).toMatchObject({
      doneCount: 1,
      outOfLimitCount: 0,
    });
  });

  describe('when an answer hides a task that has a result', () => {
    const tasks = [
      buildTask({ id: 'running', input_type: 'boolean' }),
      buildTask({ visibility_condition: { type: 'answer', task_id: 'running', values: ['true'] } }),
    ];
    const hiddenResult = buildResult({ out_of_limit: true });
    const results = [
      buildResult({ id: 'answer', task_id: 'running', value: 'false' }),
      hiddenResult,
    ];

    it('neither counts nor requires the task', () => {
      expect(getProgress(tasks, results)).toMatchObject({
        taskCount: 1,
        outOfLimitCount: 0,
        blockingCount: 0,
      });
    });

    it('keeps the result as not applicable', () => {
      expect(getProgress(tasks, results).nodes[0]?.notApplicableResults).toEqual([hiddenResult]);
    });
  });
});
