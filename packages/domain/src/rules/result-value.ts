import type { Task } from '../schemas/procedure';
import { isPlainDecimal, parseReading } from './reading';

/** Whether `value` is a valid stored value for a result of `task` that is not skipped. */
export function isValidResultValue(
  task: Pick<Task, 'input_type' | 'choices'>,
  value: string,
): boolean {
  switch (task.input_type) {
    case 'number':
      return isPlainDecimal(value) && parseReading(value).isValid;
    case 'boolean':
      return value === 'true' || value === 'false';
    case 'choice':
      return task.choices?.includes(value) ?? false;
    case 'text':
    case 'scan':
      return value.trim() !== '';
  }
}
