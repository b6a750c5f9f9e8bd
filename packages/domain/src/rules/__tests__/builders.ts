import type { HistoryItem } from '../../schemas/downloads';
import type { Procedure, ProcedureNode, Schedule, Task } from '../../schemas/procedure';
import type { SiteTimeZone } from '../site-time';

export const PROPERTY_PARAMETERS = { seed: 20_270_110, numRuns: 500 };

export const UTC_SITE: SiteTimeZone = {
  utc_offset_periods: [{ starts_at: '2020-01-01T00:00:00.000Z', offset_minutes: 0 }],
};

/** Clocks go from 02:00 to 03:00 on 28 March 2027, and from 03:00 to 02:00 on 31 October. */
export const BERLIN_SITE: SiteTimeZone = {
  utc_offset_periods: [
    { starts_at: '2027-01-01T00:00:00.000Z', offset_minutes: 60 },
    { starts_at: '2027-03-28T01:00:00.000Z', offset_minutes: 120 },
    { starts_at: '2027-10-31T01:00:00.000Z', offset_minutes: 60 },
  ],
};

export function buildTask(overrides: Partial<Task> = {}): Task {
  return {
    id: 'task',
    node_id: 'node',
    order: 0,
    prompt: 'Read the pressure',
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

export function buildNode(tasks: Task[]): ProcedureNode {
  return {
    id: 'node',
    procedure_id: 'procedure',
    asset_id: 'asset',
    tag_code: 'P-12',
    order: 0,
    title: 'P-12 inlet',
    tasks,
  };
}

export function buildProcedure(overrides: Partial<Procedure> = {}): Procedure {
  return {
    id: 'procedure',
    site_id: 'site',
    code: 'PR-101',
    title: 'Pump round',
    description: '',
    version: 1,
    published_at: '2027-01-01T00:00:00.000Z',
    retired: false,
    schedule: null,
    schedule_starts_at: null,
    nodes: [buildNode([buildTask()])],
    assets: [],
    ...overrides,
  };
}

/** Daily at 08:00, from one hour before to two hours after, unless overridden. */
export function buildScheduledProcedure(overrides: Partial<Schedule> = {}): Procedure {
  return buildProcedure({
    schedule: {
      times: ['08:00'],
      weekdays: [1, 2, 3, 4, 5, 6, 7],
      minutes_before: 60,
      minutes_after: 120,
      ...overrides,
    },
    schedule_starts_at: '2027-01-01T00:00:00.000Z',
  });
}

export function buildResult(overrides: Partial<HistoryItem> = {}): HistoryItem {
  return {
    id: 'result',
    user_id: 'user',
    display_name: 'Day operator',
    run_id: 'run',
    task_id: 'task',
    procedure_version: 1,
    value: '46.5',
    unit: 'psi',
    out_of_limit: false,
    skipped: false,
    not_applicable: false,
    corrected_result_id: null,
    recorded_at: '2027-01-11T08:00:00.000Z',
    notes: [],
    ...overrides,
  };
}
