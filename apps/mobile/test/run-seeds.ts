import type { Procedure, ProcedureNode, Task } from '@gaugewalk/domain';

import { saveResult, startRun, unlockNode } from '../src/state';
import type { SignedInApp } from './signed-in-app';

export function findNode(procedure: Procedure, title: string): ProcedureNode {
  const node = procedure.nodes.find((candidate) => candidate.title === title);
  if (!node) throw new Error(`${procedure.code} has no node with title "${title}".`);
  return node;
}

export function findTask(procedure: Procedure, prompt: string): Task {
  const task = procedure.nodes.flatMap(({ tasks }) => tasks).find((item) => item.prompt === prompt);
  if (!task) throw new Error(`${procedure.code} has no task with prompt "${prompt}".`);
  return task;
}

/** Starts a run and saves `valuesByPrompt`, unlocking their nodes. Resolves to the run's id. */
export async function seedRun(
  { execute }: Pick<SignedInApp, 'execute'>,
  procedure: Procedure,
  valuesByPrompt: Record<string, string> = {},
): Promise<string> {
  const runId = await execute(startRun(procedure.id));
  for (const node of procedure.nodes) {
    for (const task of node.tasks) {
      const value = valuesByPrompt[task.prompt];
      if (value === undefined) continue;
      await execute(unlockNode({ runId, nodeId: node.id, code: node.tag_code, method: 'camera' }));
      await execute(saveResult({ runId, taskId: task.id, value }));
    }
  }
  return runId;
}

/** Values within limits for every required task of `buildPumpRound`. */
export const PUMP_ROUND_VALUES = {
  'Inlet pressure': '42',
  'Any leaks?': 'false',
  'Scan the isolation valve': 'VLV-7',
  'Oil level': 'Normal',
};
