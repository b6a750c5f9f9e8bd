import type { Procedure } from '@gaugewalk/domain';

import {
  addDraftPhoto,
  deleteLog,
  openEditDraft,
  openLogDraft,
  openNoteDraft,
  openWorkOrderDraft,
  saveDraft,
  saveResult,
  startRun,
  unlockNode,
  updateDraft,
  type DraftFieldsByType,
  type DraftType,
  type TaskReference,
} from '../src/state';
import { buildAsset, buildProcedure, buildPumpRound } from './builders';
import type { FakeServices } from './fake-services';
import { createSignedInApp, type SignedInApp } from './signed-in-app';

interface StartedRun {
  runId: string;
  /** The tasks of all nodes, in order. */
  tasks: TaskReference[];
  getTask(index: number): TaskReference;
  getNodeId(index: number): string;
}

function getElement<Element>(elements: readonly Element[], index: number): Element {
  const element = elements[index];
  if (element === undefined) throw new Error(`No element at index ${index}`);
  return element;
}

/** Starts a run of `procedure` and unlocks its first `unlockedCount` nodes. */
export async function startUnlockedRun(
  app: Pick<SignedInApp, 'execute'>,
  procedure: Procedure,
  unlockedCount = procedure.nodes.length,
): Promise<StartedRun> {
  const runId = await app.execute(startRun(procedure.id));
  for (const { id: nodeId, tag_code: code } of procedure.nodes.slice(0, unlockedCount)) {
    await app.execute(unlockNode({ runId, nodeId, code, method: 'camera' }));
  }
  const tasks = procedure.nodes.flatMap((node) =>
    node.tasks.map(({ id }) => ({ runId, taskId: id })),
  );
  return {
    runId,
    tasks,
    getTask: (index) => getElement(tasks, index),
    getNodeId: (index) => getElement(procedure.nodes, index).id,
  };
}

export async function createAppInRun(
  procedure = buildPumpRound(),
  unlockedCount?: number,
): Promise<SignedInApp & StartedRun> {
  const app = await createSignedInApp({ procedures: [procedure] });
  return { ...app, ...(await startUnlockedRun(app, procedure, unlockedCount)) };
}

/** An open run of one node with `readingCount` number tasks, each with a pending result. */
export async function createAppWithReadings(
  readingCount: number,
): Promise<SignedInApp & StartedRun & { resultIds: string[] }> {
  const tasks = Array.from({ length: readingCount }, () => ({}));
  const app = await createAppInRun(buildProcedure({ nodes: [{ tasks }] }));
  const resultIds = [];
  for (const task of app.tasks) {
    resultIds.push((await app.execute(saveResult({ ...task, value: '30' }))).id);
  }
  return { ...app, resultIds };
}

type AppWithPhotos = Pick<SignedInApp, 'execute'> & { services: Pick<FakeServices, 'photoFiles'> };

export function addPhoto(app: AppWithPhotos, draftId: string): Promise<string> {
  return app.execute(addDraftPhoto(draftId, app.services.photoFiles.createTemporaryImage()));
}

async function finishDraft(app: AppWithPhotos, id: string, photoCount: number): Promise<string> {
  for (let index = 0; index < photoCount; index += 1) await addPhoto(app, id);
  await app.execute(saveDraft(id));
  return id;
}

export async function addLog(
  app: AppWithPhotos,
  fields: Partial<DraftFieldsByType['log']> = {},
  photoCount = 0,
): Promise<string> {
  const id = await app.execute(openLogDraft({ text: 'Floor is wet.', ...fields }));
  return finishDraft(app, id, photoCount);
}

/** Adds one unsynced log, which automatic passes hold back. For use as a `seed`. */
export async function queueLog(app: SignedInApp): Promise<void> {
  await addLog(app);
}

export async function addNote(app: SignedInApp, resultId: string, photoCount = 0): Promise<string> {
  const fields = {
    parent_type: 'task_result',
    parent_id: resultId,
    text: 'Checked twice.',
  } as const;
  return finishDraft(app, await app.execute(openNoteDraft(fields)), photoCount);
}

export async function addWorkOrder(app: SignedInApp, photoCount = 0): Promise<string> {
  const fields = { asset_id: buildAsset().id, title: 'Seal is leaking' };
  return finishDraft(app, await app.execute(openWorkOrderDraft(fields)), photoCount);
}

export async function editRecord<Type extends DraftType>(
  app: SignedInApp,
  type: Type,
  id: string,
  fields: Partial<DraftFieldsByType[Type]>,
): Promise<void> {
  await app.execute(openEditDraft({ type, id }));
  await app.execute(updateDraft(id, fields));
  await app.execute(saveDraft(id));
}

/** Leaves the deletion of a log in the queue. The server rejects it, so no pass can send it. */
export async function addWaitingDeletion(app: SignedInApp): Promise<void> {
  app.services.server.intercept = ({ method }) =>
    method === 'deleteRecord' ? 'server_error' : undefined;
  await app.execute(deleteLog(await addLog(app)));
}
