import type { Asset } from '../../schemas/procedure';
import type { DraftNode, DraftTask, ProcedureDraft } from '../procedure-draft';
import { createTask } from '../procedure-edits';

export const PUMP: Asset = {
  id: 'pump',
  tag_code: 'P-12',
  name: 'Feed pump',
  type: '',
  location: '',
  attributes: {},
  retired: false,
};

/** A number task whose id is also its prompt. */
export function buildTask(id: string, overrides: Partial<DraftTask> = {}): DraftTask {
  return { ...createTask(id), prompt: id, ...overrides };
}

export function buildNode(tasks: DraftTask[], id = 'Inlet'): DraftNode {
  return { id, title: id, asset_id: PUMP.id, tag_code: '', tasks };
}

export function buildDraft(
  tasks: DraftTask[],
  overrides: Partial<ProcedureDraft> = {},
): ProcedureDraft {
  const nodes = [buildNode(tasks)];
  return { code: 'PR-1', title: 'Round', description: '', schedule: null, nodes, ...overrides };
}

export function buildAnswerCondition(task_id: string, ...values: string[]): Partial<DraftTask> {
  return { visibility_condition: { type: 'answer', task_id, values } };
}
