import type { HistoryItem, Procedure, Task } from '@gaugewalk/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';

import {
  selectRunProgress,
  selectTaskResult,
  startRun,
  type TaskResult,
  unlockNode,
} from '../src/state';
import { buildHistoryItem, buildProcedure } from './builders';
import {
  createTestServices,
  type RenderedApp,
  renderSignedInApp,
  runAndSettle,
} from './render-app';
import type { SignedInApp } from './signed-in-app';

export const PRESSURE_TASK: Partial<Task> = {
  prompt: 'Read the pressure',
  unit: 'psi',
  min: 10,
  max: 50,
  out_of_limit_instructions: 'Close the bypass valve.',
};
export const GUARD_TASK: Partial<Task> = {
  prompt: 'Is the guard secure?',
  input_type: 'boolean',
  abnormal_values: ['false'],
};
export const VALVE_TASK: Partial<Task> = { prompt: 'Scan the valve', input_type: 'scan' };
export const REMARKS_TASK: Partial<Task> = {
  prompt: 'Remarks',
  input_type: 'text',
  required: false,
};

const KEY_LABELS: Record<string, string> = { '.': 'Decimal point', '-': 'Change sign' };

interface SeedContext extends SignedInApp {
  runId: string;
  /** The reference of the first task, as task commands take it. */
  reference: { runId: string; taskId: string };
  procedure: Procedure;
}

interface TaskEntryOptions {
  /** The tasks of the node "P-12 inlet". */
  tasks?: Partial<Task>[];
  /** Adds the locked node "P-13 inlet" after it. */
  hasSecondNode?: boolean;
  isLocked?: boolean;
  /** Earlier results of the first task, oldest first and one day apart. */
  history?: (string | Partial<HistoryItem>)[];
  seed?(context: SeedContext): Promise<unknown>;
}

export interface TaskEntryApp extends RenderedApp {
  runId: string;
  getResult(taskIndex?: number): TaskResult | undefined;
  getStatus(taskIndex?: number): string | undefined;
}

/** Opens the first task of a new run. */
export async function renderTaskEntry({
  tasks = [PRESSURE_TASK, GUARD_TASK],
  hasSecondNode = false,
  isLocked = false,
  history = [],
  seed,
}: TaskEntryOptions = {}): Promise<TaskEntryApp> {
  const secondNodes = hasSecondNode ? [{ title: 'P-13 inlet', tag_code: 'P-13' }] : [];
  const procedure = buildProcedure({
    title: 'Pump round',
    nodes: [{ title: 'P-12 inlet', tag_code: 'P-12', tasks }, ...secondNodes],
  });
  const nodeId = procedure.nodes[0]?.id ?? '';
  const taskIds = procedure.nodes[0]?.tasks.map((task) => task.id) ?? [];
  const [taskId = ''] = taskIds;

  const services = createTestServices();
  const historyItems = history.map((item, index) =>
    buildHistoryItem({
      task_id: taskId,
      unit: tasks[0]?.unit ?? null,
      recorded_at: subDays(services.clock.now(), history.length - index).toISOString(),
      ...(typeof item === 'string' ? { value: item } : item),
    }),
  );
  services.server.addDownloadItems('history', historyItems);

  let runId = '';
  const app = await renderSignedInApp({
    services,
    procedures: [procedure],
    async seed(seededApp) {
      runId = await seededApp.execute(startRun(procedure.id));
      if (!isLocked) {
        await seededApp.execute(unlockNode({ runId, nodeId, code: 'P-12', method: 'camera' }));
      }
      await seed?.({ ...seededApp, runId, procedure, reference: { runId, taskId } });
      return `/runs/${runId}/nodes/${nodeId}?taskId=${taskId}`;
    },
  });

  return Object.assign(app, {
    runId,
    getResult: (taskIndex = 0) =>
      selectTaskResult(app.store.getState(), runId, taskIds[taskIndex] ?? ''),
    getStatus: (taskIndex = 0) =>
      selectRunProgress(app.store.getState(), runId)?.nodes[0]?.tasks[taskIndex]?.status,
  });
}

/** Presses a keypad key for each character of `text`. */
export async function typeReading(text: string): Promise<void> {
  for (const character of text) {
    const key = screen.getByLabelText(KEY_LABELS[character] ?? character);
    await runAndSettle(() => fireEvent.press(key));
  }
}

export async function selectAnswer(name: string): Promise<void> {
  await runAndSettle(() => fireEvent.press(screen.getByRole('radio', { name })));
}
