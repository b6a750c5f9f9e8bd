import type { Drift } from '../rules/drift';
import { formatPlainDecimal } from '../rules/reading';
import type { Task } from '../schemas/procedure';

/** Returns `46.5 psi`, `Yes`, `Skipped`, or the choice or text itself. */
export function formatResultValue(
  task: Pick<Task, 'input_type' | 'unit'>,
  result: { value: string; skipped: boolean },
): string {
  if (result.skipped) return 'Skipped';
  if (task.input_type === 'boolean') return result.value === 'true' ? 'Yes' : 'No';
  if (task.input_type === 'number') return appendUnit(formatDecimal(result.value), task.unit);
  return result.value;
}

/** Returns `10–50 psi`, `−0.9 to −0.6 bar`, `min 0 °C`, `max 85 °C`, or null without limits. */
export function formatLimits({
  min,
  max,
  unit,
}: Pick<Task, 'min' | 'max' | 'unit'>): string | null {
  if (min !== null && max !== null) {
    const separator = min < 0 ? ' to ' : '–';
    return appendUnit(`${formatDecimal(min)}${separator}${formatDecimal(max)}`, unit);
  }
  if (min !== null) return appendUnit(`min ${formatDecimal(min)}`, unit);
  if (max !== null) return appendUnit(`max ${formatDecimal(max)}`, unit);
  return null;
}

export function formatDrift({ unit }: Pick<Task, 'unit'>, drift: Drift): string {
  const [direction, limitName] =
    drift.limit === 'max' ? ['Rising', 'maximum'] : ['Falling', 'minimum'];
  const limit = `${appendUnit(formatDecimal(drift.limitValue), unit)} ${limitName}`;
  const rounds = formatCount(drift.roundsToLimit, 'round');
  return `${direction} over the last ${drift.readingCount} readings. At this rate it reaches the ${limit} in about ${rounds}.`;
}

/** Replaces the hyphen with a minus sign, which is wider and harder to overlook. */
export function formatDecimal(decimal: string | number): string {
  return (typeof decimal === 'number' ? formatPlainDecimal(decimal) : decimal).replace('-', '−');
}

export function formatWorkOrderNumber(workOrderNumber: number): string {
  return `WR-${workOrderNumber}`;
}

/** Returns `1 task` or `3 tasks`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Returns `P-12 · Pump house`, without the details that are empty. */
export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

function appendUnit(text: string, unit: string | null): string {
  return unit ? `${text} ${unit}` : text;
}
