import { countDecimals } from './reading';

const MIN_HISTORY_COUNT = 8;
const MIN_METER_INCREASE_COUNT = 2;

/** Beyond this ratio, a value is nearer to ten times the median, or a tenth of it, than to it. */
const DECIMAL_SHIFT_RATIO = Math.sqrt(10);
/** How far a shifted value must also be outside the usual range, as a ratio. */
const RANGE_MARGIN_RATIO = 1.75;
/** How far any other value must be outside the usual range, in widths of that range. */
const RANGE_MARGIN_WIDTHS = 3;
/** The same, as a fraction of the median. Keeps a very steady series from prompting on noise. */
const MIN_RELATIVE_DISTANCE = 0.5;
/** A value within this many units of its last digit from the usual range is never unusual. */
const RESOLUTION_MARGIN_STEPS = 2.5;

interface UsualRange {
  low: number;
  median: number;
  high: number;
}

/**
 * Whether `value` is far enough from `recentReadings` (plain decimals, oldest first) to be
 * a likely typing error.
 */
export function isUnusualReading(value: string, recentReadings: readonly string[]): boolean {
  const history = recentReadings.map(Number);
  if (history.length < MIN_HISTORY_COUNT || isCountUpMeter(history)) return false;

  const reading = Number(value);
  const range = getUsualRange(history);
  const distance = Math.max(range.low - reading, reading - range.high);
  const resolution = 10 ** -Math.max(...[value, ...recentReadings].map(countDecimals));
  if (distance < RESOLUTION_MARGIN_STEPS * resolution) return false;

  const isFarOutsideRange =
    distance > RANGE_MARGIN_WIDTHS * (range.high - range.low) &&
    distance > MIN_RELATIVE_DISTANCE * Math.abs(range.median);
  return isFarOutsideRange || isDecimalShift(reading, range);
}

function isCountUpMeter(history: readonly number[]): boolean {
  const changes = history.map((reading, index) => reading - (history[index - 1] ?? reading));
  return (
    changes.every((change) => change >= 0) &&
    changes.filter((change) => change > 0).length >= MIN_METER_INCREASE_COUNT
  );
}

/** Leaves out the lowest and the highest reading, so one earlier error does not hide the next. */
function getUsualRange(history: readonly number[]): UsualRange {
  const sorted = [...history].sort((left, right) => left - right).slice(1, -1);
  const median = sorted[Math.floor(sorted.length / 2)] ?? 0;
  return { low: Math.min(...sorted), median, high: Math.max(...sorted) };
}

/** Ratios have no meaning for a range that includes zero. */
function isDecimalShift(reading: number, { low, median, high }: UsualRange): boolean {
  if (low <= 0 && high >= 0) return false;
  const ratio = reading / median;
  const rangeRatios = [low / median, high / median];
  return (
    ratio > Math.max(DECIMAL_SHIFT_RATIO, Math.max(...rangeRatios) * RANGE_MARGIN_RATIO) ||
    ratio < Math.min(1 / DECIMAL_SHIFT_RATIO, Math.min(...rangeRatios) / RANGE_MARGIN_RATIO)
  );
}
