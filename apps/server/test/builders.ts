import { randomUUID } from 'node:crypto';

import type {
  Asset,
  LogUpload,
  NoteUpload,
  Procedure,
  ResultBatchItem,
  RunUpload,
  WorkOrderUpload,
} from '@gaugewalk/domain';

import type {
  NodeContent,
  ProcedureContent,
  TaskContent,
} from '../src/features/procedures/publish';
import { TEST_TIME } from './fake-clock';

type WithId<Upload> = Upload & { id: string };

/** A required number task with limits 10 to 50. */
export function buildTask(overrides: Partial<TaskContent> = {}): TaskContent {
  return {
    id: randomUUID(),
    prompt: 'Inlet pressure',
    input_type: 'number',
    unit: 'psi',
    min: 10,
    max: 50,
    choices: null,
    required: true,
    out_of_limit_instructions: null,
    abnormal_values: [],
    visibility_condition: null,
    ...overrides,
  };
}

export function buildNode(asset: Asset, tasks: TaskContent[] = [buildTask()]): NodeContent {
  return {
    id: randomUUID(),
    asset_id: asset.id,
    tag_code: asset.tag_code,
    title: `${asset.tag_code} inlet`,
    tasks,
  };
}

export function buildProcedureContent(
  nodes: NodeContent[],
  overrides: Partial<ProcedureContent> = {},
): ProcedureContent {
  const id = randomUUID();
  return {
    id,
    code: `PR-${id.slice(0, 8)}`,
    title: 'Pump round',
    description: '',
    schedule: null,
    retired: false,
    nodes,
    ...overrides,
  };
}

export function buildResult(
  task: { id: string },
  overrides: Partial<ResultBatchItem> = {},
): ResultBatchItem {
  return {
    id: randomUUID(),
    revision: 1,
    run_id: randomUUID(),
    task_id: task.id,
    procedure_version: 1,
    value: '42',
    out_of_limit: false,
    skipped: false,
    corrected_result_id: null,
    recorded_at: TEST_TIME,
    ...overrides,
  };
}

export function buildNote(
  parent: { id: string },
  overrides: Partial<WithId<NoteUpload>> = {},
): WithId<NoteUpload> {
  return {
    id: randomUUID(),
    revision: 1,
    parent_type: 'task_result',
    parent_id: parent.id,
    text: 'Strainer looks blocked.',
    created_at: TEST_TIME,
    photo_count: 0,
    ...overrides,
  };
}

export function buildLog(overrides: Partial<WithId<LogUpload>> = {}): WithId<LogUpload> {
  return {
    id: randomUUID(),
    revision: 1,
    category: 'shift',
    text: 'Quiet shift.',
    asset_id: null,
    corrected_log_id: null,
    created_at: TEST_TIME,
    photo_count: 0,
    ...overrides,
  };
}

export function buildWorkOrder(
  asset: { id: string },
  overrides: Partial<WithId<WorkOrderUpload>> = {},
): WithId<WorkOrderUpload> {
  return {
    id: randomUUID(),
    revision: 1,
    asset_id: asset.id,
    task_id: null,
    result_id: null,
    title: 'Seal is leaking',
    description: '',
    priority: 'high',
    created_at: TEST_TIME,
    photo_count: 0,
    ...overrides,
  };
}

export function buildRun(
  procedure: Pick<Procedure, 'id' | 'version'>,
  overrides: Partial<WithId<RunUpload>> = {},
): WithId<RunUpload> {
  return {
    id: randomUUID(),
    revision: 1,
    procedure_id: procedure.id,
    procedure_version: procedure.version,
    started_at: TEST_TIME,
    completed_at: null,
    abandoned_at: null,
    abandon_reason: null,
    node_unlocks: [],
    result_count: 0,
    ...overrides,
  };
}
