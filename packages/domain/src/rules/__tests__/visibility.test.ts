import { describe, expect, it } from 'vitest';

import type { HistoryItem } from '../../schemas/downloads';
import { getVisibleTasks } from '../visibility';
import { buildResult, buildTask } from './builders';

const TASKS = [
  buildTask({ id: 'running', input_type: 'boolean' }),
  buildTask({
    id: 'pressure',
    visibility_condition: { type: 'answer', task_id: 'running', values: ['true'] },
  }),
  buildTask({ id: 'action', visibility_condition: { type: 'out_of_limit', task_id: 'pressure' } }),
];

function getVisibleIds(answers: Record<string, Partial<HistoryItem>>): string[] {
  const results = Object.entries(answers).map(([id, answer]) => [id, buildResult(answer)] as const);
  return getVisibleTasks(TASKS, new Map(results)).map((task) => task.id);
}

describe('getVisibleTasks', () => {
  it('hides a conditional task until its source has an answer', () => {
    expect(getVisibleIds({})).toEqual(['running']);
  });

  it('shows a task when its source has a listed answer', () => {
    expect(getVisibleIds({ running: { value: 'true' }, pressure: {} })).toEqual([
      'running',
      'pressure',
    ]);
  });

  it('shows a task when its source is out of limit', () => {
    expect(
      getVisibleIds({ running: { value: 'true' }, pressure: { out_of_limit: true } }),
    ).toContain('action');
  });

  it('hides a task whose source was skipped', () => {
    expect(getVisibleIds({ running: { value: '', skipped: true } })).toEqual(['running']);
  });

  it('hides a task whose source is hidden, although the source has a matching answer', () => {
    expect(
      getVisibleIds({ running: { value: 'false' }, pressure: { out_of_limit: true } }),
    ).toEqual(['running']);
  });
});
