import { countDecimals, type Task } from '@gaugewalk/domain';

import { DEMO_PROCEDURES } from '../catalogue';
import { getDemoRandom } from '../demo-id';
import { DAY_MS, HISTORY_DAYS } from './context';

const OPTIONAL_ANSWER_PROBABILITY = 0.2;

const PROFILES_BY_TASK_ID = new Map(
  DEMO_PROCEDURES.flatMap(({ nodes }) => nodes.flatMap(({ tasks }) => tasks)).map((task) => [
    task.id,
    task.profile,
  ]),
);

/** Returns what an operator records at `timeMs` on a normal day, or undefined to pass the task. */
export function generateNormalValue(task: Task, timeMs: number, now: Date): string | undefined {
  const profile = PROFILES_BY_TASK_ID.get(task.id);
  if (!profile) throw new Error(`Task "${task.prompt}" has no value profile.`);
  if (!task.required && getDemoRandom(task.id, timeMs) > OPTIONAL_ANSWER_PROBABILITY)
    return undefined;
  if (task.input_type !== 'number') return profile.typical;

  const { typical, standardDeviation = 0, increasePerDay = 0 } = profile;
  const elapsedDays = HISTORY_DAYS - (now.getTime() - timeMs) / DAY_MS;
  // Triangular noise of unit variance. It is bounded, so it never crosses a limit.
  const noise =
    (getDemoRandom(task.id, timeMs, 1) - getDemoRandom(task.id, timeMs, 2)) * Math.sqrt(6);
  const value = Number(typical) + noise * standardDeviation + elapsedDays * increasePerDay;
  return value.toFixed(countDecimals(typical));
}
