import type { HistoryItem } from '../schemas/downloads';
import type { Asset, Procedure, ProcedureNode, Task } from '../schemas/procedure';
import { groupByKey, sortNewestFirst } from './collections';
import { excludeCorrectedResults } from './corrections';
import { getVisibleTasks } from './visibility';

export type ProcedureSummary = Pick<Procedure, 'id' | 'code' | 'title'>;

interface HandoverEntry<Result> {
  procedure: ProcedureSummary;
  node: Pick<ProcedureNode, 'id' | 'title'>;
  asset: Asset | undefined;
  result: Result;
}

interface OutOfLimitReading<Result = HistoryItem> extends HandoverEntry<Result> {
  task: Task;
}

/** A node of one run in which a required task was skipped. `result` is the latest such skip. */
interface SkippedNode<Result = HistoryItem> extends HandoverEntry<Result> {
  skippedCount: number;
  taskCount: number;
  reason: string;
}

export interface HandoverResults<Result> {
  outOfLimitReadings: OutOfLimitReading<Result>[];
  skippedNodes: SkippedNode<Result>[];
}

interface TaskLocation {
  procedure: Procedure;
  node: ProcedureNode;
  task: Task;
}

type LocatedResult<Result> = TaskLocation & { result: Result };

export function summarizeProcedure({ id, code, title }: Procedure): ProcedureSummary {
  return { id, code, title };
}

/** `procedures` is sorted by ascending version. */
export function getHandoverResults<Result extends HistoryItem>(
  procedures: readonly Procedure[],
  historyItems: readonly Result[],
  since: Date,
): HandoverResults<Result> {
  const recentResults = excludeCorrectedResults(historyItems).filter(
    (result) => !result.not_applicable && new Date(result.recorded_at) >= since,
  );
  const locatedResults = locateResults(
    procedures,
    sortNewestFirst(recentResults, (result) => result.recorded_at),
  );
  const nodeVisits = groupByKey(
    locatedResults,
    ({ node, result }) => `${result.run_id}/${node.id}`,
  );

  return {
    outOfLimitReadings: locatedResults
      .filter(({ result }) => result.out_of_limit)
      .map((located) => ({ ...createEntry(located), task: located.task })),
    skippedNodes: [...nodeVisits.values()].flatMap((visit) => getSkippedNode(visit) ?? []),
  };
}

/** Finds each result's task in the version that its run used, or else in the latest one. */
function locateResults<Result extends HistoryItem>(
  procedures: readonly Procedure[],
  results: readonly Result[],
): LocatedResult<Result>[] {
  const taskIds = new Set(results.map((result) => result.task_id));
  const locations = procedures.flatMap((procedure) =>
    procedure.nodes.flatMap((node) =>
      node.tasks.filter((task) => taskIds.has(task.id)).map((task) => ({ procedure, node, task })),
    ),
  );
  const locationsByTaskId = groupByKey(locations, ({ task }) => task.id);

  return results.flatMap((result) => {
    const versions = locationsByTaskId.get(result.task_id) ?? [];
    const location =
      versions.find(({ procedure }) => procedure.version === result.procedure_version) ??
      versions[versions.length - 1];
    return location ? { ...location, result } : [];
  });
}

function getSkippedNode<Result extends HistoryItem>(
  visit: readonly LocatedResult<Result>[],
): SkippedNode<Result> | null {
  const latestSkip = visit.find(({ task, result }) => result.skipped && task.required);
  if (!latestSkip) return null;

  const resultsByTaskId = new Map(visit.map(({ task, result }) => [task.id, result]));
  return {
    ...createEntry(latestSkip),
    skippedCount: visit.filter(({ result }) => result.skipped).length,
    taskCount: getVisibleTasks(latestSkip.node.tasks, resultsByTaskId).length,
    reason: latestSkip.result.notes[0]?.text ?? '',
  };
}

function createEntry<Result>({
  procedure,
  node,
  result,
}: LocatedResult<Result>): HandoverEntry<Result> {
  return {
    procedure: summarizeProcedure(procedure),
    node: { id: node.id, title: node.title },
    asset: procedure.assets.find((asset) => asset.id === node.asset_id),
    result,
  };
}
