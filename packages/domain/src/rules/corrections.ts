interface CorrectableResult {
  id: string;
  corrected_result_id: string | null;
}

/** Drops each result that another result in `results` corrects. Keeps the order. */
export function excludeCorrectedResults<Result extends CorrectableResult>(
  results: readonly Result[],
): Result[] {
  const correctedIds = new Set(results.map((result) => result.corrected_result_id));
  return results.filter((result) => !correctedIds.has(result.id));
}

/** Maps each task id to the result that counts for it among the results of one run. */
export function indexEffectiveResults<Result extends CorrectableResult & { task_id: string }>(
  runResults: readonly Result[],
): Map<string, Result> {
  return new Map(excludeCorrectedResults(runResults).map((result) => [result.task_id, result]));
}
