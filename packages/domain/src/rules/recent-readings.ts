import { HISTORY_RESULTS_PER_TASK } from '../constants';
import type { HistoryItem } from '../schemas/downloads';
import { sortNewestFirst } from './collections';
import { excludeCorrectedResults } from './corrections';
import { isPlainDecimal } from './reading';

type PastResult = Pick<
  HistoryItem,
  'id' | 'value' | 'skipped' | 'corrected_result_id' | 'recorded_at'
> &
  Partial<Pick<HistoryItem, 'not_applicable'>>;

/**
 * Returns the latest numeric values that count among the results of one task, oldest first.
 * Values from a version in which the task was not a number are left out.
 */
export function getRecentReadings(results: readonly PastResult[]): string[] {
  const readings = excludeCorrectedResults(results).filter(
    (result) => !result.skipped && !result.not_applicable && isPlainDecimal(result.value),
  );
  return sortNewestFirst(readings, (result) => result.recorded_at)
    .slice(0, HISTORY_RESULTS_PER_TASK)
    .map((result) => result.value)
    .reverse();
}
