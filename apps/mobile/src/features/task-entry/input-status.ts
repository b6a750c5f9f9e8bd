import { canReachLimits, isOutOfLimit, parseReading, type Task } from '@gaugewalk/domain';

/** `partial` is a number that is not in range yet and that further digits can bring into range. */
export type InputStatus = 'empty' | 'partial' | 'in_range' | 'out_of_limit';

/** `isFinal` is true once `text` has been saved, after which no further digit is expected. */
export function getInputStatus(task: Task, text: string, isFinal: boolean): InputStatus {
  if (text.trim() === '') return 'empty';
  if (task.input_type !== 'number') return isOutOfLimit(task, text) ? 'out_of_limit' : 'in_range';

  const reading = parseReading(text);
  if (!reading.isValid) return 'partial';
  if (!isOutOfLimit(task, reading.value)) return 'in_range';
  return isFinal || !canReachLimits(task, text) ? 'out_of_limit' : 'partial';
}

/** Returns null when `text` is a value that `task` accepts. */
export function getValidationMessage(task: Task, text: string): string | null {
  if (task.input_type !== 'number') return text.trim() === '' ? 'Enter an answer.' : null;
  const reading = parseReading(text);
  return reading.isValid ? null : reading.message;
}
