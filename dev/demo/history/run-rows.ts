import {
  getVisibleTasks,
  isOutOfLimit,
  type NodeUnlock,
  type ProcedureNode,
  type Task,
} from '@gaugewalk/domain';

import { createDemoId, getDemoRandom } from '../demo-id';
import {
  buildUploadColumns,
  formatTimestamp,
  HOUR_MS,
  type HistoryContext,
  type HistoryRows,
  type PhotoSubject,
  type ResultRow,
} from './context';
import { INCIDENTS, type Incident } from './incidents';
import { generateNormalValue } from './normal-values';
import { addPhotos, addRequest } from './reports';
import type { RunPlan } from './run-plans';

const MANUAL_UNLOCK = { procedureCode: 'PR-101', runsAgo: 1, nodeTitle: 'P-13 discharge' };
const PERIPHERAL_UNLOCK_PROBABILITY = 0.3;
const ACKNOWLEDGEMENT_DELAY_MS = 5 * HOUR_MS;

interface RunState {
  context: HistoryContext;
  rows: HistoryRows;
  plan: RunPlan;
  runId: string;
}

/** Appends a run to `rows`, with its results and whatever its incidents produce. */
export function addRun(context: HistoryContext, rows: HistoryRows, plan: RunPlan): void {
  const { procedure, startedMs, endedMs, visitedNodeCount } = plan;
  const state = { context, rows, plan, runId: createDemoId('run', procedure.id, startedMs) };
  const earlierResultCount = rows.results.length;
  const nodeDurationMs = (endedMs - startedMs) / visitedNodeCount;

  const nodeUnlocks = procedure.nodes.slice(0, visitedNodeCount).flatMap((node, index) => {
    const arrivalMs = startedMs + index * nodeDurationMs;
    const nodeResults = addNodeResults(state, node, arrivalMs, nodeDurationMs);
    return nodeResults.every((result) => result.skipped) ? [] : buildUnlock(state, node, arrivalMs);
  });
  rows.runs.push({
    id: state.runId,
    ...buildUploadColumns(plan.operator, endedMs),
    procedure_id: procedure.id,
    procedure_version: procedure.version,
    started_at: formatTimestamp(startedMs),
    completed_at: plan.runsAgo === null ? null : formatTimestamp(endedMs),
    node_unlocks: nodeUnlocks,
    result_count: rows.results.length - earlierResultCount,
  });
}

function buildUnlock({ plan, runId }: RunState, node: ProcedureNode, timeMs: number): NodeUnlock {
  const scanMethod = getDemoRandom(runId) < PERIPHERAL_UNLOCK_PROBABILITY ? 'peripheral' : 'camera';
  const method = matchesVisit(MANUAL_UNLOCK, plan, node) ? 'manual' : scanMethod;
  return { node_id: node.id, method, unlocked_at: formatTimestamp(timeMs) };
}

function matchesVisit(
  visit: Pick<Incident, 'procedureCode' | 'runsAgo' | 'nodeTitle'>,
  plan: RunPlan,
  node: ProcedureNode,
): boolean {
  return (
    visit.procedureCode === plan.procedure.code &&
    visit.runsAgo === plan.runsAgo &&
    visit.nodeTitle === node.title
  );
}

function addNodeResults(
  state: RunState,
  node: ProcedureNode,
  arrivalMs: number,
  durationMs: number,
): ResultRow[] {
  const incidents = INCIDENTS.filter((incident) => matchesVisit(incident, state.plan, node));
  const resultsByTaskId = new Map<string, ResultRow>();

  for (const [index, task] of node.tasks.entries()) {
    if (!getVisibleTasks(node.tasks, resultsByTaskId).includes(task)) continue;
    const timeMs = arrivalMs + Math.round((durationMs * (index + 1)) / (node.tasks.length + 1));
    const incident = incidents.find(({ prompt = task.prompt }) => prompt === task.prompt);
    const value = incident ? incident.value : generateNormalValue(task, timeMs, state.context.now);
    if (value === undefined) continue;

    const result = buildResult(state, task, value, timeMs);
    state.rows.results.push(result);
    resultsByTaskId.set(task.id, result);
    if (incident) applyIncident(state, incident, { node, task, result });
  }
  return [...resultsByTaskId.values()];
}

function buildResult(
  { plan, runId }: RunState,
  task: Task,
  value: string | null,
  timeMs: number,
): ResultRow {
  return {
    id: createDemoId('result', task.id, timeMs),
    ...buildUploadColumns(plan.operator, plan.endedMs),
    run_id: runId,
    task_id: task.id,
    procedure_version: plan.procedure.version,
    value: value ?? '',
    skipped: value === null,
    out_of_limit: value !== null && isOutOfLimit(task, value),
    recorded_at: formatTimestamp(timeMs),
  };
}

function applyIncident(
  state: RunState,
  incident: Incident,
  { node, task, result }: { node: ProcedureNode; task: Task; result: ResultRow },
): void {
  const { context, rows, plan } = state;
  if (incident.note) addNote(state, result, incident.note, incident.photoSubjects);
  if (incident.acknowledgement) {
    result.acknowledged_at = formatTimestamp(plan.endedMs + ACKNOWLEDGEMENT_DELAY_MS);
    result.acknowledged_by = context.supervisor.id;
    result.acknowledgement_comment = incident.acknowledgement;
  }
  if (incident.correction) {
    const correction = {
      ...buildResult(state, task, incident.correction.value, plan.endedMs),
      corrected_result_id: result.id,
    };
    result.corrected = true;
    rows.results.push(correction);
    addNote(state, correction, incident.correction.reason);
  }
  if (incident.request) {
    const origin = { asset_id: node.asset_id, task_id: task.id, result_id: result.id };
    addRequest(context, rows, incident.request, origin, Date.parse(result.recorded_at));
  }
}

function addNote(
  { rows, plan }: RunState,
  result: ResultRow,
  text: string,
  photoSubjects: PhotoSubject[] = [],
): void {
  const note = {
    id: createDemoId('note', result.id),
    ...buildUploadColumns(plan.operator, plan.endedMs),
    parent_type: 'task_result' as const,
    parent_id: result.id,
    text,
    created_at: result.recorded_at,
    photo_count: photoSubjects.length,
  };
  rows.notes.push(note);
  addPhotos(rows, 'note', note, photoSubjects);
}
