import { millisecondsInMinute } from 'date-fns/constants';

import { formatSchedule } from '../display/schedules';
import { formatDuration } from '../display/times';
import { formatResultValue } from '../display/values';
import type { DraftSchedule, DraftTask } from './procedure-draft';

/** Returns `Yes` or `No` for a yes/no task, and otherwise the choice itself. */
export function describeAnswer(task: DraftTask, value: string): string {
  return formatResultValue({ input_type: task.input_type, unit: null }, { value, skipped: false });
}

export function describeAnswers(task: DraftTask, values: readonly string[]): string {
  return values.map((value) => describeAnswer(task, value)).join(' or ');
}

/** Returns `“Pump running?” is Yes`, or an empty string for a task that always shows. */
export function describeCondition(task: DraftTask, nodeTasks: readonly DraftTask[]): string {
  const condition = task.visibility_condition;
  if (condition === null) return '';

  const source = nodeTasks.find(({ id }) => id === condition.task_id);
  if (source === undefined) return 'a deleted task is answered';
  const outcome =
    condition.type === 'answer' ? describeAnswers(source, condition.values) : 'out of limit';
  return `“${source.prompt}” is ${outcome || '…'}`;
}

/** Unlike `formatSchedule`, accepts an unfinished schedule and lists every time. */
export function describeSchedule(schedule: Pick<DraftSchedule, 'times' | 'weekdays'>): string {
  const { weekdays } = schedule;
  const times = schedule.times.filter((time) => time !== '');
  if (times.length === 0 || weekdays.length === 0) return 'Unfinished schedule';
  return formatSchedule({ times, weekdays }, times.length);
}

/** Returns `30 min before to 2 h after`. */
export function describeScheduleWindow(schedule: DraftSchedule): string {
  return `${describeMinutes(schedule.minutes_before)} before to ${describeMinutes(schedule.minutes_after)} after`;
}

/** `minutes` is typed text, which is shown unchanged unless it is a positive integer. */
function describeMinutes(minutes: string): string {
  return /^[1-9]\d*$/.test(minutes)
    ? formatDuration(Number(minutes) * millisecondsInMinute)
    : `${minutes} min`;
}
