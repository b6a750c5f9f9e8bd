import type { Task } from '../schemas/procedure';
import { countDecimals, formatPlainDecimal } from './reading';

export type Limits = Pick<Task, 'min' | 'max'>;

interface LimitViolation {
  limit: 'min' | 'max';
  /** The distance from the limit, as a plain decimal. */
  amount: string;
}

export function isOutOfLimit(
  task: Pick<Task, 'input_type' | 'min' | 'max' | 'abnormal_values'>,
  value: string,
): boolean {
  if (task.input_type === 'number') {
    return value !== '' && getViolatedLimit(task, Number(value)) !== null;
  }
  return task.abnormal_values.includes(value);
}

/** `value` is a plain decimal, as `parseReading` returns it. */
export function getLimitViolation(limits: Limits, value: string): LimitViolation | null {
  const limit = getViolatedLimit(limits, Number(value));
  if (limit === null) return null;

  const limitValue = Number(limits[limit]);
  const decimalCount = Math.max(
    countDecimals(value),
    countDecimals(formatPlainDecimal(limitValue)),
  );
  return { limit, amount: Math.abs(Number(value) - limitValue).toFixed(decimalCount) };
}

/**
 * Whether `partialInput` is within `limits`, or can get there when digits and a decimal point
 * are appended. The sign is taken as typed.
 */
export function canReachLimits(limits: Limits, partialInput: string): boolean {
  const isNegative = partialInput.startsWith('-');
  const digits = isNegative ? partialInput.slice(1) : partialInput;
  const min = limits.min ?? -Infinity;
  const max = limits.max ?? Infinity;
  const [minMagnitude, maxMagnitude] = isNegative ? [-max, -min] : [min, max];
  const magnitude = Number(`0${digits}`);

  // Appending digits never lowers the magnitude.
  if (magnitude > maxMagnitude) return false;
  if (magnitude >= minMagnitude) return true;

  if (digits.includes('.')) {
    const decimalCount = countDecimals(digits);
    const exclusiveBound = Number((magnitude + 10 ** -decimalCount).toFixed(decimalCount));
    return exclusiveBound > minMagnitude;
  }

  // Each appended integer digit makes [magnitude * scale, (magnitude + 1) * scale) reachable.
  for (let scale = 1; magnitude * scale <= maxMagnitude; scale *= 10) {
    if ((magnitude + 1) * scale > minMagnitude) return true;
  }
  return false;
}

function getViolatedLimit({ min, max }: Limits, reading: number): 'min' | 'max' | null {
  if (min !== null && reading < min) return 'min';
  if (max !== null && reading > max) return 'max';
  return null;
}
