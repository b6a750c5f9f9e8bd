import { expect, it } from 'vitest';

import type { DraftTask } from '../procedure-draft';
import { mergeDrafts } from '../procedure-merge';
import { buildDraft, buildTask } from './procedure-builders';

const pressure = buildTask('Pressure');
const flow = buildTask('Flow');
const level = buildTask('Level');
const noise = buildTask('Noise');

/** Merges two edits of the tasks `pressure` and `flow`. */
function mergeTasks(local: DraftTask[], remote: DraftTask[]) {
  const base = buildDraft([pressure, flow]);
  return mergeDrafts(base, buildDraft(local), buildDraft(remote)).nodes[0]?.tasks;
}

it('keeps both changes to different fields of one task', () => {
  const tasks = mergeTasks([{ ...pressure, min: '1' }, flow], [{ ...pressure, max: '9' }, flow]);

  expect(tasks).toEqual([{ ...pressure, min: '1', max: '9' }, flow]);
});

it('takes the local value when both changed the same field', () => {
  const tasks = mergeTasks([{ ...pressure, min: '1' }, flow], [{ ...pressure, min: '2' }, flow]);

  expect(tasks?.[0]?.min).toBe('1');
});

it('keeps the tasks that each side added, where they were added', () => {
  const tasks = mergeTasks([pressure, level, flow], [pressure, flow, noise]);

  expect(tasks).toEqual([pressure, level, flow, noise]);
});

it('drops a task that one side deleted and the other did not change', () => {
  expect(mergeTasks([pressure, flow], [flow])).toEqual([flow]);
});

it('keeps a task that one side deleted and the other edited', () => {
  const edited = { ...pressure, min: '1' };

  expect(mergeTasks([edited, flow], [flow])).toEqual([edited, flow]);
});

it('keeps a local reordering together with a remote edit', () => {
  const edited = { ...pressure, min: '1' };

  expect(mergeTasks([flow, pressure], [edited, flow])).toEqual([flow, edited]);
});
