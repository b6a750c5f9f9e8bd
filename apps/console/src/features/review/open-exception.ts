import type { RunResult } from '@gaugewalk/domain/console/runs';

export function isOpenException(result: RunResult): boolean {
  const isException = result.out_of_limit || result.skipped;
  return isException && !result.corrected && !result.not_applicable && !result.acknowledged_at;
}
