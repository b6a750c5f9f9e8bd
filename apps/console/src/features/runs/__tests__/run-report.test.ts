import type { Task } from '@gaugewalk/domain';
import type { RunChange, RunDetail, RunResult } from '@gaugewalk/domain/console/runs';
import { expect, it } from 'vitest';

import { buildRunReport } from '../run-report';

const IS_RUNNING = { id: 'running', required: true, visibility_condition: null } as Task;
const PRESSURE = {
  id: 'pressure',
  required: true,
  visibility_condition: { type: 'answer', task_id: IS_RUNNING.id, values: ['true'] },
} as Task;

function buildResult(task: Task, value: string, overrides: Partial<RunResult> = {}): RunResult {
  const defaults = { out_of_limit: false, skipped: false, corrected_result_id: null, notes: [] };
  return {
    id: `${task.id}-${value}`,
    task_id: task.id,
    value,
    ...defaults,
    ...overrides,
  } as RunResult;
}

function buildReport(overrides: Partial<RunDetail>) {
  const procedure = { nodes: [{ id: 'node', tasks: [IS_RUNNING, PRESSURE] }] };
  const defaults = { procedure, results: [], changes: [], node_unlocks: [], result_count: 0 };
  const report = buildRunReport({ ...defaults, ...overrides } as RunDetail);
  return { ...report, tasks: report.nodes.flatMap((node) => node.tasks) };
}

it('excludes a hidden task that has no value', () => {
  const { tasks } = buildReport({ results: [buildResult(IS_RUNNING, 'false')] });

  expect(tasks).toMatchObject([{ task: IS_RUNNING }]);
});

it('keeps the value of a hidden task, as not applicable', () => {
  const { tasks } = buildReport({
    results: [buildResult(IS_RUNNING, 'false'), buildResult(PRESSURE, '40')],
  });

  expect(tasks[1]).toMatchObject({ status: 'not_applicable', result: { value: '40' } });
});

it('shows a correction as the result, and the corrected value as an earlier one', () => {
  const original = buildResult(IS_RUNNING, 'true');
  const correction = buildResult(IS_RUNNING, 'false', { corrected_result_id: original.id });

  const { tasks } = buildReport({ results: [original, correction] });

  expect(tasks[0]).toMatchObject({ result: correction, earlierResults: [original] });
});

it('lists the deleted note of a deleted result under its task', () => {
  const deleted = buildResult(PRESSURE, '62');
  const changes = [
    { record_type: 'task_result', old_content: deleted },
    { record_type: 'note', old_content: { parent_id: deleted.id, text: 'Gauge sticks.' } },
  ] as RunChange[];

  expect(buildReport({ changes }).tasks[1]).toMatchObject({ task: PRESSURE, changes });
});

it('counts a required note that has not arrived', () => {
  const results = [buildResult(IS_RUNNING, 'false', { out_of_limit: true })];

  expect(buildReport({ results }).awaited.noteCount).toBe(1);
});

it('awaits no results when more have arrived than the run announced', () => {
  const results = [buildResult(IS_RUNNING, 'false')];

  expect(buildReport({ results, result_count: 0 }).awaited.resultCount).toBe(0);
});
