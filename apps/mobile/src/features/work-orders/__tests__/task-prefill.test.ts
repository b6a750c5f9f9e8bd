import type { Task } from '@gaugewalk/domain';

import { buildProcedure } from '../../../../test/builders';
import type { TaskResult } from '../../../state';
import { buildTaskPrefill } from '../task-prefill';

const PRESSURE_TASK = { prompt: 'Read the suction pressure', unit: 'psi', min: 10, max: 50 };

function buildPrefill(
  overrides: Partial<Task>,
  value?: string,
): ReturnType<typeof buildTaskPrefill> {
  const [node] = buildProcedure({ nodes: [{ tasks: [overrides] }] }).nodes;
  const task = node?.tasks[0];
  if (!node || !task) throw new Error('buildProcedure returned no task.');
  const result = value === undefined ? undefined : ({ value, skipped: false } as TaskResult);
  return buildTaskPrefill({ node, task, result });
}

test.each<[Partial<Task>, string | undefined, string]>([
  [PRESSURE_TASK, '62', 'Suction pressure too high'],
  [PRESSURE_TASK, '4', 'Suction pressure too low'],
  [PRESSURE_TASK, '30', 'Suction pressure: 30 psi'],
  [PRESSURE_TASK, undefined, 'Suction pressure'],
  [{ prompt: 'pH', min: 6, max: 8 }, '9', 'pH too high'],
  [{ prompt: 'Is the guard secure?', input_type: 'boolean' }, 'false', 'Is the guard secure? No'],
  [{ prompt: 'Check the oil level.', input_type: 'choice' }, 'Low', 'Oil level: Low'],
])('task %j with value %j suggests the title %j', (task, value, expectedTitle) => {
  expect(buildPrefill(task, value).title).toBe(expectedTitle);
});

test('a long prompt gives a title of 120 characters', () => {
  expect(buildPrefill({ prompt: 'x'.repeat(300) }, '5').title).toHaveLength(120);
});

test('the description of a reading states its value and limits', () => {
  expect(buildPrefill(PRESSURE_TASK, '62').description).toBe('Reads 62 psi (limits 10–50 psi).');
});
