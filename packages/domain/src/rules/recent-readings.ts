import { HISTORY_RESULTS_PER_TASK } from '../constants';
import type { HistoryItem } from '../schemas/downloads';
import type { Task } from '../schemas/procedure';
import { indexById, sortNewestFirst } from './collections';
import { excludeCorrectedResults } from './corrections';
import { isPlainDecimal } from './reading';

type PastResult = Pick<
  HistoryItem,
  'id' | 'value' | 'skipped' | 'corrected_result_id' | 'recorded_at'
> &
  Partial<Pick<HistoryItem, 'not_applicable'>>;

/**
 * Returns the results of one task whose values count, newest first. A correction replaces the
 * result that it corrects and takes its `recorded_at`, which is when the value was observed.
 */
export function getCountedResults<Result extends PastResult>(results: readonly Result[]): Result[] {
  const resultsById = indexById(results);

  // `visitedIds` ends the recursion when uploaded results name each other as their original.
  function getObservationTime(result: Result, visitedIds = new Set<string>()): string {
    const original = resultsById.get(result.corrected_result_id ?? '');
    if (!original || visitedIds.has(original.id)) return result.recorded_at;
    return getObservationTime(original, visitedIds.add(result.id));
  }

  const countedResults = excludeCorrectedResults(results)
    .filter((result) => !result.skipped && !result.not_applicable)
    .map((result) => ({ ...result, recorded_at: getObservationTime(result) }));
  return sortNewestFirst(countedResults, (result) => result.recorded_at);
}

/** Returns the latest counted results that are numeric and in `task.unit`, oldest first. */
export function getComparableResults<Result extends PastResult & Pick<HistoryItem, 'unit'>>(
  task: Pick<Task, 'unit'>,
  results: readonly Result[],
): Result[] {
  return getCountedResults(results)
    .filter((result) => result.unit === task.unit && isPlainDecimal(result.value))
    .slice(0, HISTORY_RESULTS_PER_TASK)
    .reverse();
}
