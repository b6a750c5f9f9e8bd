import type { Limits } from './limits';

const MIN_STEP_COUNT = 4;
const MAX_ROUNDS_TO_LIMIT = 10;
/** A larger share of the whole change in one step is a step change, not a drift. */
const MAX_STEP_SHARE = 0.6;

export interface Drift {
  limit: 'min' | 'max';
  limitValue: number;
  /** The number of consecutive readings that moved towards the limit. */
  readingCount: number;
  /** At the mean rate of those readings; at least 1. */
  roundsToLimit: number;
}

/**
 * Detects that the latest of `recentReadings` (oldest first) move steadily towards a limit that
 * they have not crossed and will reach soon.
 */
export function detectDrift(limits: Limits, recentReadings: readonly string[]): Drift | null {
  const readings = recentReadings.map(Number);
  return (
    detectDriftTowards('max', limits.max, readings) ??
    detectDriftTowards('min', limits.min, readings)
  );
}

function detectDriftTowards(
  limit: Drift['limit'],
  limitValue: number | null,
  readings: readonly number[],
): Drift | null {
  if (limitValue === null) return null;

  const [margin, ...earlierMargins] = readings
    .map((reading) => (limit === 'max' ? limitValue - reading : reading - limitValue))
    .reverse();
  if (margin === undefined || margin < 0) return null;

  const steps: number[] = [];
  let startMargin = margin;
  for (const earlierMargin of earlierMargins) {
    // One repeated value is rounding; two in a row end the movement.
    const isStalled = earlierMargin === startMargin && steps[steps.length - 1] === 0;
    if (earlierMargin < startMargin || isStalled) break;
    steps.push(earlierMargin - startMargin);
    startMargin = earlierMargin;
  }
  if (steps[steps.length - 1] === 0) steps.pop();

  const totalChange = startMargin - margin;
  if (steps.filter((step) => step > 0).length < MIN_STEP_COUNT) return null;
  if (Math.max(...steps) > MAX_STEP_SHARE * totalChange) return null;

  const roundsToLimit = Math.max(1, Math.round(margin / (totalChange / steps.length)));
  if (roundsToLimit > MAX_ROUNDS_TO_LIMIT) return null;
  return { limit, limitValue, readingCount: steps.length + 1, roundsToLimit };
}
