import type {
  Asset,
  HistoryItem,
  Procedure,
  ProcedureNode,
  RemoteLog,
  RemoteRun,
  RemoteWorkOrder,
  Site,
  Task,
  User,
} from '@gaugewalk/domain';
import { createHash, randomUUID } from 'node:crypto';

/** The same `name` always gives the same UUID, so ids stay stable across procedure versions. */
export function createStableId(name: string): string {
  const hex = createHash('sha256').update(name).digest('hex');
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-4${hex.slice(12, 15)}-8${hex.slice(15, 18)}-${hex.slice(18, 30)}`;
}

const YESTERDAY = '2026-03-09T12:00:00.000Z';

export const SERVER_URL = 'https://rounds.example.test';
export const PASSWORD = 'fake-server-password';

export const SITE: Site = {
  id: createStableId('site'),
  name: 'Test plant',
  time_zone: 'UTC',
  utc_offset_periods: [{ starts_at: '2000-01-01T00:00:00.000Z', offset_minutes: 0 }],
};

export const OPERATOR: User = {
  id: createStableId('operator'),
  email: 'operator@example.test',
  display_name: 'Day Operator',
  site_id: SITE.id,
  role: 'operator',
};

export const SECOND_OPERATOR: User = {
  ...OPERATOR,
  id: createStableId('second operator'),
  email: 'second-operator@example.test',
  display_name: 'Night Operator',
};

const REMOTE_AUTHOR = { user_id: SECOND_OPERATOR.id, display_name: SECOND_OPERATOR.display_name };

export function buildAsset(overrides: Partial<Asset> = {}): Asset {
  const tagCode = overrides.tag_code ?? 'P-12';
  return {
    id: createStableId(`asset ${tagCode}`),
    tag_code: tagCode,
    name: `Feed pump ${tagCode}`,
    type: 'Pump',
    location: 'Pump house',
    attributes: {},
    retired: false,
    ...overrides,
  };
}

type NodeOverrides = Partial<Omit<ProcedureNode, 'tasks'>> & {
  asset?: Partial<Asset>;
  tasks?: Partial<Task>[];
};
type ProcedureOverrides = Partial<Omit<Procedure, 'nodes'>> & { nodes?: NodeOverrides[] };

function buildTask(nodeId: string, order: number, overrides: Partial<Task>): Task {
  const prompt = overrides.prompt ?? `Reading ${order + 1}`;
  return {
    id: createStableId(`${nodeId} ${prompt}`),
    node_id: nodeId,
    order,
    prompt,
    input_type: 'number',
    unit: null,
    min: null,
    max: null,
    choices: null,
    required: true,
    out_of_limit_instructions: null,
    abnormal_values: [],
    visibility_condition: null,
    ...overrides,
  };
}

/** Ids follow from the code, the node titles and the prompts. */
export function buildProcedure({ nodes = [{}], ...overrides }: ProcedureOverrides = {}): Procedure {
  const code = overrides.code ?? 'PR-100';
  const id = overrides.id ?? createStableId(code);
  const assetsById = new Map<string, Asset>();
  const builtNodes = nodes.map(({ asset: assetOverrides, tasks = [{}], ...node }, order) => {
    const tagCode = node.tag_code ?? assetOverrides?.tag_code ?? `${code}-${order + 1}`;
    const asset = buildAsset({ tag_code: tagCode, name: `Asset ${tagCode}`, ...assetOverrides });
    const title = node.title ?? `Node ${order + 1}`;
    const nodeId = node.id ?? createStableId(`${id} ${title}`);
    assetsById.set(asset.id, asset);
    return {
      id: nodeId,
      procedure_id: id,
      asset_id: asset.id,
      tag_code: tagCode,
      order,
      title,
      ...node,
      tasks: tasks.map((task, taskOrder) => buildTask(nodeId, taskOrder, task)),
    };
  });

  return {
    id,
    site_id: SITE.id,
    code,
    title: 'Daily round',
    description: 'Walk the route and record each reading.',
    version: 1,
    published_at: YESTERDAY,
    retired: false,
    schedule: null,
    schedule_starts_at: null,
    assets: [...assetsById.values()],
    ...overrides,
    nodes: builtNodes,
  };
}

/** PR-101 v3: a node tagged P-12 with three tasks, and a node tagged P-13 with two. */
export function buildPumpRound(overrides: ProcedureOverrides = {}): Procedure {
  return buildProcedure({
    code: 'PR-101',
    title: 'Pump round',
    version: 3,
    nodes: [
      {
        title: 'P-12 inlet',
        asset: buildAsset({ tag_code: 'P-12' }),
        tasks: [
          { prompt: 'Inlet pressure', unit: 'psi', min: 10, max: 50 },
          { prompt: 'Any leaks?', input_type: 'boolean', abnormal_values: ['true'] },
          { prompt: 'Scan the isolation valve', input_type: 'scan' },
        ],
      },
      {
        title: 'P-13 inlet',
        asset: buildAsset({ tag_code: 'P-13' }),
        tasks: [
          {
            prompt: 'Oil level',
            input_type: 'choice',
            choices: ['Normal', 'Low'],
            abnormal_values: ['Low'],
          },
          { prompt: 'Remarks', input_type: 'text', required: false },
        ],
      },
    ],
    ...overrides,
  });
}

export function buildHistoryItem(overrides: Partial<HistoryItem> = {}): HistoryItem {
  return {
    id: randomUUID(),
    ...REMOTE_AUTHOR,
    run_id: randomUUID(),
    task_id: randomUUID(),
    procedure_version: 3,
    value: '30',
    unit: 'psi',
    out_of_limit: false,
    skipped: false,
    not_applicable: false,
    corrected_result_id: null,
    recorded_at: YESTERDAY,
    notes: [],
    ...overrides,
  };
}

export function buildRemoteWorkOrder(overrides: Partial<RemoteWorkOrder> = {}): RemoteWorkOrder {
  return {
    id: randomUUID(),
    ...REMOTE_AUTHOR,
    work_order_number: 41,
    asset_id: buildAsset().id,
    task_id: null,
    result_id: null,
    title: 'Seal is leaking',
    description: '',
    priority: 'medium',
    created_at: YESTERDAY,
    review_status: 'new',
    review_comment: null,
    reviewed_at: null,
    photo_ids: [],
    notes: [],
    ...overrides,
  };
}

export function buildRemoteLog(overrides: Partial<RemoteLog> = {}): RemoteLog {
  return {
    id: randomUUID(),
    ...REMOTE_AUTHOR,
    category: 'shift',
    text: 'Quiet shift.',
    asset_id: null,
    corrected_log_id: null,
    created_at: YESTERDAY,
    photo_ids: [],
    ...overrides,
  };
}

export function buildRemoteRun(overrides: Partial<RemoteRun> = {}): RemoteRun {
  return {
    id: randomUUID(),
    ...REMOTE_AUTHOR,
    procedure_id: createStableId('PR-101'),
    procedure_version: 3,
    started_at: YESTERDAY,
    completed_at: YESTERDAY,
    abandoned_at: null,
    abandon_reason: null,
    result_count: 5,
    ...overrides,
  };
}
