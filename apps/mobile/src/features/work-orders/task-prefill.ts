import {
  capitalizeText,
  formatLimits,
  formatResultValue,
  getLimitViolation,
  MAX_TEXT_LENGTH,
  MAX_WORK_ORDER_TITLE_LENGTH,
} from '@gaugewalk/domain';

import type { DraftFieldsByType } from '../../state';
import type { TaskSubject } from '../drafts/task-subject';

const LEADING_VERB = /^(?:read|check|record|measure|enter|inspect|scan)\s+the\s+/i;

/** Turns the prompt `Read the suction pressure.` into `Suction pressure`. */
function getTopic(prompt: string): string {
  const topic = prompt.replace(LEADING_VERB, '').replace(/[.:]$/, '');
  return topic === prompt ? topic : capitalizeText(topic);
}

function suggestTitle({ task, result }: TaskSubject): string {
  const topic = getTopic(task.prompt);
  if (!result || result.skipped || task.input_type === 'text') return topic;

  const value = formatResultValue(task, result);
  if (topic.endsWith('?')) return `${topic} ${value}`;
  const violation = task.input_type === 'number' ? getLimitViolation(task, result.value) : null;
  if (violation) return `${topic} too ${violation.limit === 'max' ? 'high' : 'low'}`;
  return `${topic}: ${value}`;
}

function describeReading({ task, result }: TaskSubject): string {
  if (!result || result.skipped) return '';
  if (task.input_type === 'text') return result.value;
  if (task.input_type !== 'number') return '';

  const limits = formatLimits(task);
  return `Reads ${formatResultValue(task, result)}${limits === null ? '' : ` (limits ${limits})`}.`;
}

/** The initial fields of a request that is raised from a task. */
export function buildTaskPrefill(subject: TaskSubject): Partial<DraftFieldsByType['work_order']> {
  return {
    asset_id: subject.node.asset_id,
    task_id: subject.task.id,
    result_id: subject.result?.id ?? null,
    title: suggestTitle(subject).slice(0, MAX_WORK_ORDER_TITLE_LENGTH),
    description: describeReading(subject).slice(0, MAX_TEXT_LENGTH),
  };
}
