import {
  abandonRun,
  addDraftPhoto,
  correctResult,
  deleteLog,
  deleteNote,
  deleteResult,
  deleteWorkOrder,
  discardDraft,
  isUnsynced,
  openEditDraft,
  openLogDraft,
  openNoteDraft,
  openWorkOrderDraft,
  removeDraftPhoto,
  saveDraft,
  saveResult,
  selectNotes,
  startRun,
  unlockNode,
  updateDraft,
  type Command,
} from '../../src/state';
import { listRecords } from '../../src/state/tables';
import { buildAsset, buildProcedure } from '../builders';
import type { SignedInApp } from '../signed-in-app';
import type { Random } from '../random';

/** Has enough tasks for their results to upload in a batch. */
export const PROCEDURE = buildProcedure({
  nodes: [{ tasks: Array.from({ length: 14 }, () => ({ min: 10, max: 900 })) }],
});

export interface Simulation {
  app: SignedInApp;
  random: Random;
  /** The value, title or text of each record, as of the last command that reported success. */
  savedTexts: Map<string, string>;
}

const DELETE_COMMANDS = {
  result: deleteResult,
  note: deleteNote,
  log: deleteLog,
  work_order: deleteWorkOrder,
};

/** Resolves to undefined when the command is refused, as it may be under faults. */
async function attemptCommand<Value>(
  { app }: Simulation,
  command: Command<Value>,
): Promise<{ value: Value } | undefined> {
  const result = await app.dispatch(command);
  return result.isOk ? result : undefined;
}

function createText({ random }: Simulation): string {
  return String(100 + random.getInteger(900));
}

function pickUnsyncedId(
  simulation: Simulation,
  type: keyof typeof DELETE_COMMANDS,
): string | undefined {
  const records = listRecords(simulation.app.getState(), type);
  return simulation.random.pick(records.filter(isUnsynced))?.id;
}

async function recordReadings(simulation: Simulation): Promise<void> {
  const { random, savedTexts } = simulation;
  const runId = (await attemptCommand(simulation, startRun(PROCEDURE.id)))?.value;
  const [node] = PROCEDURE.nodes;
  if (!runId || !node) return;
  await attemptCommand(
    simulation,
    unlockNode({ runId, nodeId: node.id, code: node.tag_code, method: 'camera' }),
  );

  const probability = random.isTrue(0.15) ? 1 : 0.15;
  for (const task of node.tasks.filter(() => random.isTrue(probability))) {
    const value = createText(simulation);
    const saved = await attemptCommand(simulation, saveResult({ runId, taskId: task.id, value }));
    if (saved) savedTexts.set(saved.value.id, value);
  }
}

async function correctReading(simulation: Simulation): Promise<void> {
  const { app, random, savedTexts } = simulation;
  const result = random.pick(listRecords(app.getState(), 'result'));
  if (!result) return;
  const value = createText(simulation);
  const reference = { runId: result.run_id, taskId: result.task_id };
  const saved = await attemptCommand(
    simulation,
    correctResult({ ...reference, value, reason: 'Misread' }),
  );
  if (!saved) return;

  savedTexts.set(saved.value.id, value);
  for (const note of selectNotes(app.getState(), saved.value.id)) {
    if (!savedTexts.has(note.id)) savedTexts.set(note.id, 'Misread');
  }
}

async function endRun(simulation: Simulation): Promise<void> {
  const run = simulation.random.pick(Object.values(simulation.app.getState().runs));
  if (run) await attemptCommand(simulation, abandonRun({ runId: run.id, reason: 'Called away' }));
}

async function createEntry(simulation: Simulation): Promise<void> {
  const { app, random } = simulation;
  const resultId = random.pick(listRecords(app.getState(), 'result'))?.id;
  const command = random.pick([
    openLogDraft({ category: random.pick(['safety', 'shift'] as const) }),
    openWorkOrderDraft({ asset_id: buildAsset().id }),
    resultId ? openNoteDraft({ parent_type: 'task_result', parent_id: resultId }) : undefined,
  ]);
  const id = command && (await attemptCommand(simulation, command))?.value;
  if (id) await editDraft(simulation, id);
}

async function editEntry(simulation: Simulation): Promise<void> {
  const type = simulation.random.pick(['note', 'log', 'work_order'] as const) ?? 'log';
  const id = pickUnsyncedId(simulation, type);
  if (id && (await attemptCommand(simulation, openEditDraft({ type, id }))))
    await editDraft(simulation, id);
}

async function resumeDraft(simulation: Simulation): Promise<void> {
  const id = simulation.random.pick(Object.keys(simulation.app.getState().drafts));
  if (id) await editDraft(simulation, id);
}

/** Types, changes the photos, and then saves, discards or leaves the editor open. */
async function editDraft(simulation: Simulation, id: string): Promise<void> {
  const { app, random, savedTexts } = simulation;
  const draft = app.getState().drafts[id];
  const text = createText(simulation);
  await attemptCommand(
    simulation,
    updateDraft(id, draft?.type === 'work_order' ? { title: text } : { text }),
  );

  const photoId = random.pick(draft?.photos ?? [])?.id;
  if (photoId && random.isTrue(0.5))
    await attemptCommand(simulation, removeDraftPhoto(id, photoId));
  if (random.isTrue(0.4)) {
    await attemptCommand(
      simulation,
      addDraftPhoto(id, app.services.photoFiles.createTemporaryImage()),
    );
  }

  const roll = random.getFraction();
  if (roll < 0.1) await attemptCommand(simulation, discardDraft(id));
  else if (roll < 0.8 && (await attemptCommand(simulation, saveDraft(id))))
    savedTexts.set(id, text);
}

async function deleteEntry(simulation: Simulation): Promise<void> {
  const { app, random, savedTexts } = simulation;
  const type = random.pick(['result', 'note', 'log', 'work_order'] as const) ?? 'log';
  const id = pickUnsyncedId(simulation, type);
  if (!id) return;

  const noteIds = selectNotes(app.getState(), id).map((note) => note.id);
  if (await attemptCommand(simulation, DELETE_COMMANDS[type](id))) {
    for (const deletedId of [id, ...noteIds]) savedTexts.delete(deletedId);
  }
}

/** An action is listed as often as its weight. */
const ACTIONS = [
  ...Array.from({ length: 4 }, () => [recordReadings, createEntry, editEntry]).flat(),
  ...Array.from({ length: 2 }, () => [deleteEntry, resumeDraft]).flat(),
  correctReading,
  endRun,
];

export async function performAction(simulation: Simulation): Promise<void> {
  await simulation.random.pick(ACTIONS)?.(simulation);
}
